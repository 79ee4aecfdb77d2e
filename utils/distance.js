import { RAD_PER_DEG } from '../astronomy/angles'

const EARTH_RADIUS_KM = 6371
export const KM_PER_DEG = EARTH_RADIUS_KM * RAD_PER_DEG

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(first, second) {
  const computeHaversine = (angleDeg) => Math.sin((angleDeg * RAD_PER_DEG) / 2) ** 2
  const cosProduct =
    Math.cos(first.latitude * RAD_PER_DEG) * Math.cos(second.latitude * RAD_PER_DEG)
  const halfChordSquared =
    computeHaversine(second.latitude - first.latitude) +
    cosProduct * computeHaversine(second.longitude - first.longitude)
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)))
}
