import { wrapDegrees, wrapSignedDegrees } from '../astronomy/angles'
import { computeSunPosition } from '../astronomy/sunPosition'
import { findMaximum } from './collections'
import { getLocalDate, listDates } from './localDate'
import { getSunDay } from './sunDay'

// At a pole, consecutive sunrises can be 366 dates apart.
const SEARCH_DAY_COUNT = 367
// About the width of the sun's disk.
const MATCH_TOLERANCE_DEG = 0.5

/** Every `kind` ("sunrise" or "sunset") of the next twelve months, with its azimuth. */
export function listEventBearings(place, kind, nowMs) {
  return listDates(getLocalDate(nowMs, place.timeZone), SEARCH_DAY_COUNT)
    .map((date, dayIndex) => ({ date, dayIndex, timeMs: getSunDay(place, date)[kind] }))
    .filter(({ timeMs }) => timeMs !== null && timeMs > nowMs)
    .map((event) => ({ ...event, azimuthDeg: computeSunPosition(place, event.timeMs).azimuthDeg }))
}

/** The smallest clockwise arc, in whole degrees, that holds every azimuth of `events`. */
export function findBearingRange(events) {
  const bearingsDeg = events
    .map(({ azimuthDeg }) => Math.round(azimuthDeg) % 360)
    .sort((first, second) => first - second)
  const gaps = bearingsDeg.map((startDeg, index) => {
    const endDeg = bearingsDeg.at(index - 1)
    return { startDeg, endDeg, gapDeg: wrapDegrees(startDeg - endDeg) }
  })
  const { startDeg, endDeg } = findMaximum(gaps, ({ gapDeg }) => gapDeg)
  return { startDeg, endDeg }
}

/**
 * The events within half a degree of `bearingDeg`. Where the azimuth steps over the bearing from
 * one date to the next, the closer date matches too. `isBest` marks the closest date of each pass.
 */
export function findAlignments(events, bearingDeg) {
  const errorsDeg = events.map(({ azimuthDeg }) => wrapSignedDegrees(azimuthDeg - bearingDeg))
  const getNeighborErrorDeg = (index, step) => {
    const isAdjacent = events[index + step]?.dayIndex === events[index].dayIndex + step
    return errorsDeg[isAdjacent ? index + step : index]
  }
  return events.flatMap((event, index) => {
    const errorDeg = errorsDeg[index]
    const neighborsDeg = [getNeighborErrorDeg(index, -1), getNeighborErrorDeg(index, 1)]
    const isBest = neighborsDeg.every((otherDeg) => Math.abs(errorDeg) <= Math.abs(otherDeg))
    const isCrossing = neighborsDeg.some(
      (otherDeg) => otherDeg * errorDeg < 0 && Math.abs(otherDeg - errorDeg) < 180
    )
    const isMatch = Math.abs(errorDeg) <= MATCH_TOLERANCE_DEG || (isBest && isCrossing)
    return isMatch ? [{ ...event, isBest }] : []
  })
}
