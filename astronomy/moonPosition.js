import { RAD_PER_DEG } from './angles'
import { convertToHorizontal } from './horizon'
import { computeMoonCoordinates } from './moonCoordinates'

const EQUATORIAL_RADIUS_KM = 6378.14
const EARTH_FLATTENING = 1 / 298.257
const MOON_RADIUS_KM = 1737.4
const HORIZON_REFRACTION_DEG = 34 / 60

/** Topocentric `elevationDeg` without refraction, `azimuthDeg` and angular `radiusDeg`. */
export function computeMoonPosition(observer, timeMs) {
  const coordinates = computeMoonCoordinates(timeMs)
  const { elevationDeg, azimuthDeg } = convertToHorizontal(observer, coordinates)
  const observerRadiusKm =
    EQUATORIAL_RADIUS_KM * (1 - EARTH_FLATTENING * Math.sin(observer.latitude * RAD_PER_DEG) ** 2)
  const verticalKm = coordinates.distanceKm * Math.sin(elevationDeg * RAD_PER_DEG)
  const horizontalKm = coordinates.distanceKm * Math.cos(elevationDeg * RAD_PER_DEG)
  return {
    elevationDeg: Math.atan2(verticalKm - observerRadiusKm, horizontalKm) / RAD_PER_DEG,
    azimuthDeg,
    radiusDeg: MOON_RADIUS_KM / coordinates.distanceKm / RAD_PER_DEG,
  }
}

/** Whether the refracted upper limb is above the horizon, as the US Naval Observatory defines. */
export function isMoonUp(observer, timeMs) {
  const { elevationDeg, radiusDeg } = computeMoonPosition(observer, timeMs)
  return elevationDeg + radiusDeg + HORIZON_REFRACTION_DEG > 0
}
