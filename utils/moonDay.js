import {
  computeMoonPhase,
  findNextMoonPhase,
  FULL_MOON_DEG,
  NEW_MOON_DEG,
} from '../astronomy/moonPhase'
import { isMoonUp } from '../astronomy/moonPosition'
import { findIntervals } from '../astronomy/search'
import { DAY_MS, MINUTE_MS } from '../astronomy/time'
import { memoizeByPlaceAndDate } from './boundedCache'
import { clipIntervals, getMidpointMs } from './intervals'
import { getPhasePeriods } from './lightPhases'
import { getDateInterval, getLocalDate } from './localDate'
import { getSunDay } from './sunDay'

const SEARCH_STEP_MS = 30 * MINUTE_MS
const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter']
const INTERMEDIATE_PHASES = ['waxingCrescent', 'waxingGibbous', 'waningGibbous', 'waningCrescent']

/** A principal phase names only the date on which its instant falls. */
function getPhaseName({ startMs, endMs }) {
  const getQuadrant = (timeMs) => Math.floor(computeMoonPhase(timeMs).phaseDeg / 90)
  const endQuadrant = getQuadrant(endMs)
  return (getQuadrant(startMs) === endQuadrant ? INTERMEDIATE_PHASES : PRINCIPAL_PHASES)[
    endQuadrant
  ]
}

/**
 * The moon on a local date. `moonrise` and `moonset` are the first of their kind within it, or
 * null. `phaseDeg` and `illumination` are those of the middle of the date.
 */
export const getMoonDay = memoizeByPlaceAndDate(64, (place, date) => {
  const day = getDateInterval(date, place.timeZone)
  const upIntervals = findIntervals((timeMs) => isMoonUp(place, timeMs), day, SEARCH_STEP_MS)
  const findNextDate = (phaseDeg) =>
    getLocalDate(findNextMoonPhase(day.endMs, phaseDeg), place.timeZone)
  return {
    moonrise: upIntervals.find(({ startMs }) => startMs > day.startMs)?.startMs ?? null,
    moonset: upIntervals.find(({ endMs }) => endMs < day.endMs)?.endMs ?? null,
    isEverUp: upIntervals.length > 0,
    ...computeMoonPhase(getMidpointMs(day)),
    phaseName: getPhaseName(day),
    nextFullMoonDate: findNextDate(FULL_MOON_DEG),
    nextNewMoonDate: findNextDate(NEW_MOON_DEG),
  }
})

/**
 * The night that follows solar noon on `date`: whether it reaches astronomical night, and the
 * intervals of astronomical night in which the moon is down.
 */
export function findDarkSky(place, date) {
  const { solarNoon } = getSunDay(place, date)
  const noonToNoon = { startMs: solarNoon, endMs: solarNoon + DAY_MS }
  const nights = clipIntervals(getPhasePeriods(place, date, 'night'), noonToNoon)
  const isMoonDown = (timeMs) => !isMoonUp(place, timeMs)
  return {
    hasNight: nights.length > 0,
    intervals: nights.flatMap((night) => findIntervals(isMoonDown, night, SEARCH_STEP_MS)),
  }
}
