import { RAD_PER_DEG } from '../../astronomy/angles'
import { computeDistanceKm, KM_PER_DEG } from '../distance'
import { decodeInteger, decodeTown, getBandIndex } from './townFormat'

// Searching outward in steps keeps the number of decoded towns small in dense regions.
const RADIUS_FRACTIONS = [0.04, 0.12, 0.35, 1]

/** The towns of one latitude band whose longitude is in [`westDeg`, `eastDeg`). */
function sliceBand(townData, band, westDeg, eastDeg) {
  const encodedIds = band.split(',')
  const getTown = (encodedId) => decodeTown(townData, decodeInteger(encodedId))
  const findLowerBound = (longitude) => {
    let low = 0
    let high = encodedIds.length
    while (low < high) {
      const middle = Math.floor((low + high) / 2)
      if (getTown(encodedIds[middle]).longitude < longitude) low = middle + 1
      else high = middle
    }
    return low
  }
  return encodedIds.slice(findLowerBound(westDeg), findLowerBound(eastDeg)).map(getTown)
}

function listCandidates(townData, { latitude, longitude }, radiusKm) {
  const radiusDeg = radiusKm / KM_PER_DEG
  const halfWidthDeg = Math.min(180, radiusDeg / Math.cos(latitude * RAD_PER_DEG))
  const bands = townData.latitudeBands
    .slice(Math.max(0, getBandIndex(latitude - radiusDeg)), getBandIndex(latitude + radiusDeg) + 1)
    .filter(Boolean)
  // The shifted centers cover the part of the range that lies across the date line.
  return [longitude - 360, longitude, longitude + 360]
    .filter((centerDeg) => Math.abs(centerDeg) - halfWidthDeg < 180)
    .flatMap((centerDeg) =>
      bands.flatMap((band) =>
        sliceBand(townData, band, centerDeg - halfWidthDeg, centerDeg + halfWidthDeg)
      )
    )
}

/** The towns within `radiusKm` of `center`, nearest first, each with its `distanceKm`. */
export function findNearbyTowns(townData, center, radiusKm) {
  return listCandidates(townData, center, radiusKm)
    .map((town) => ({ ...town, distanceKm: computeDistanceKm(center, town) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
}

export function findNearestTown(townData, center, radiusKm) {
  for (const fraction of RADIUS_FRACTIONS) {
    const [town] = findNearbyTowns(townData, center, radiusKm * fraction)
    if (town) return town
  }
  return null
}
