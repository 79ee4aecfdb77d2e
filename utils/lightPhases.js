import { computeSunEvents, SUN_THRESHOLDS } from '../astronomy/sunEvents'
import { DAY_MS } from '../astronomy/time'
import { memoizeByPlaceAndDate } from './boundedCache'
import { splitIntoRuns } from './collections'
import { clipIntervals, containsTime, isOverlapping } from './intervals'
import { getDateInterval } from './localDate'
import { getSunDay } from './sunDay'

// A level is the number of SUN_THRESHOLDS below the sun: 0 under -18°, 6 over +6°.
const PLAIN_PHASES = ['night', 'astronomical', 'nautical', 'civil', 'civil', 'day', 'day']
const GOLDEN_PHASES = ['night', 'astronomical', 'nautical', 'blue', 'golden', 'golden', 'day']

function getLevel(elevationDeg) {
  return SUN_THRESHOLDS.filter((threshold) => elevationDeg > threshold.elevationDeg).length
}

/** The threshold crossings of one solar day in order, each with the level that it leads to. */
export function listCrossings(events) {
  return SUN_THRESHOLDS.flatMap(({ rising, setting }, index) => [
    { name: rising, timeMs: events[rising], level: index + 1 },
    { name: setting, timeMs: events[setting], level: index },
  ])
    .filter(({ timeMs }) => timeMs !== null)
    .sort((first, second) => first.timeMs - second.timeMs)
}

/**
 * Constant-level intervals over the solar day of `date` and its two neighbours. The first starts
 * at -Infinity and the last ends at Infinity.
 */
const getLevelIntervals = memoizeByPlaceAndDate(256, (place, date) => {
  const sunDay = getSunDay(place, date)
  const crossings = [
    computeSunEvents(place, sunDay.solarNoon - DAY_MS),
    sunDay,
    computeSunEvents(place, sunDay.solarNoon + DAY_MS),
  ].flatMap(listCrossings)
  const initial = { timeMs: -Infinity, level: getInitialLevel(crossings, sunDay) }
  return [initial, ...crossings].map(({ timeMs, level }, index) => ({
    level,
    startMs: timeMs,
    endMs: crossings[index]?.timeMs ?? Infinity,
  }))
})

function getInitialLevel([firstCrossing], sunDay) {
  if (!firstCrossing) return getLevel(sunDay.noonElevationDeg)
  const isRising = SUN_THRESHOLDS.some(({ rising }) => rising === firstCrossing.name)
  return firstCrossing.level + (isRising ? -1 : 1)
}

function mergeIntoPhases(levelIntervals, phases) {
  const isSamePhase = (first, second) => phases[first.level] === phases[second.level]
  return splitIntoRuns(levelIntervals, isSamePhase).map((run) => ({
    phase: phases[run[0].level],
    startMs: run[0].startMs,
    endMs: run.at(-1).endMs,
  }))
}

function selectPhases(goldenHourEnabled) {
  return goldenHourEnabled ? GOLDEN_PHASES : PLAIN_PHASES
}

/** Contiguous { phase, startMs, endMs } intervals that cover the local date exactly. */
export function getPhaseIntervals(place, date, goldenHourEnabled) {
  const intervals = mergeIntoPhases(getLevelIntervals(place, date), selectPhases(goldenHourEnabled))
  return clipIntervals(intervals, getDateInterval(date, place.timeZone))
}

export function getPhaseAt(place, date, timeMs, goldenHourEnabled) {
  const { level } = getLevelIntervals(place, date).find((item) => containsTime(item, timeMs))
  return selectPhases(goldenHourEnabled)[level]
}

function classifyPeriod(interval, solarNoonMs) {
  if (interval.endMs <= solarNoonMs) return 'morning'
  return interval.startMs >= solarNoonMs ? 'evening' : 'midday'
}

/**
 * The whole intervals of `phase` that overlap the solar day of `date`. `period` is "morning",
 * "evening", or "midday" for an interval that spans solar noon. A bound is infinite when it lies
 * beyond the adjacent solar day, which happens only near the poles.
 */
export function getPhasePeriods(place, date, phase) {
  const { solarNoon } = getSunDay(place, date)
  const solarDay = { startMs: solarNoon - DAY_MS / 2, endMs: solarNoon + DAY_MS / 2 }
  const phases = selectPhases(!PLAIN_PHASES.includes(phase))
  return mergeIntoPhases(getLevelIntervals(place, date), phases)
    .filter((interval) => interval.phase === phase && isOverlapping(interval, solarDay))
    .map((interval) => ({ ...interval, period: classifyPeriod(interval, solarNoon) }))
}

/** The golden hours of consecutive `dates`. One that spans solar midnight is listed once. */
export function listGoldenHours(place, dates) {
  const periods = dates.flatMap((date) =>
    getPhasePeriods(place, date, 'golden').map((interval) => ({ ...interval, date }))
  )
  return splitIntoRuns(periods, isOverlapping).map((run) => ({
    ...run[0],
    endMs: run.at(-1).endMs,
  }))
}
