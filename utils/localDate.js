// A date is "YYYY-MM-DD". A wall time is a local clock reading encoded as if it were UTC.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../astronomy/time'
import { createRange } from './collections'
import { getZoneOffsetMs } from './zoneOffset'

export function getEpochDay(date) {
  return Date.parse(date) / DAY_MS
}

function formatEpochDay(epochDay) {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10)
}

export function addDays(date, dayCount) {
  return formatEpochDay(getEpochDay(date) + dayCount)
}

export function countDaysBetween(startDate, endDate) {
  return getEpochDay(endDate) - getEpochDay(startDate)
}

export function listDates(firstDate, dayCount) {
  const firstEpochDay = getEpochDay(firstDate)
  return createRange(dayCount).map((index) => formatEpochDay(firstEpochDay + index))
}

/** `month` is 1 to 12, and `weekday` is 1 (Monday) to 7 (Sunday). */
export function parseDate(date) {
  const midnight = new Date(date)
  return {
    year: midnight.getUTCFullYear(),
    month: midnight.getUTCMonth() + 1,
    day: midnight.getUTCDate(),
    weekday: midnight.getUTCDay() || 7,
  }
}

export function roundToMinute(timeMs) {
  'worklet'
  return Math.round(timeMs / MINUTE_MS) * MINUTE_MS
}

function getWallTimeMs(timeMs, timeZone) {
  return timeMs + getZoneOffsetMs(timeZone, timeMs)
}

export function getLocalDate(timeMs, timeZone) {
  return formatEpochDay(Math.floor(getWallTimeMs(timeMs, timeZone) / DAY_MS))
}

/** The clock reading at `timeMs` in whole minutes, 0 to 1439. */
export function getMinuteOfDay(timeMs, timeZone) {
  return Math.floor((getWallTimeMs(timeMs, timeZone) % DAY_MS) / MINUTE_MS)
}

/** The clock reading in hours from 00:00 on `date`: negative before it, 24 or more after it. */
export function getClockHours(timeMs, date, timeZone) {
  return (getWallTimeMs(timeMs, timeZone) - Date.parse(date)) / HOUR_MS
}

/**
 * The instant at which the clock reads `minuteOfDay` on `date`. A repeated reading resolves to its
 * first occurrence, and a skipped one moves forward by the length of the gap.
 */
export function getInstantMs(date, minuteOfDay, timeZone) {
  const wallTimeMs = Date.parse(date) + minuteOfDay * MINUTE_MS
  const beforeMs = wallTimeMs - getZoneOffsetMs(timeZone, wallTimeMs - DAY_MS)
  if (getWallTimeMs(beforeMs, timeZone) === wallTimeMs) return beforeMs
  const afterMs = wallTimeMs - getZoneOffsetMs(timeZone, wallTimeMs + DAY_MS)
  return getWallTimeMs(afterMs, timeZone) === wallTimeMs ? afterMs : beforeMs
}

/** The interval of a local date, which is shorter or longer than 24 h on a clock change. */
export function getDateInterval(date, timeZone) {
  return {
    startMs: getInstantMs(date, 0, timeZone),
    endMs: getInstantMs(date, 24 * 60, timeZone),
  }
}

/** How far the clocks move on `date`: positive forward, negative back, otherwise 0. */
export function getClockChangeMs(date, timeZone) {
  const { startMs, endMs } = getDateInterval(date, timeZone)
  return DAY_MS - (endMs - startMs)
}

/** Each instant of `date` at which the clock shows a whole hour, as { timeMs, hour }. */
export function listClockHours(date, timeZone) {
  const { startMs, endMs } = getDateInterval(date, timeZone)
  // Lord Howe Island moves its clocks by half an hour.
  const stepMs = HOUR_MS / 2
  return createRange((endMs - startMs) / stepMs)
    .map((index) => startMs + index * stepMs)
    .map((timeMs) => ({ timeMs, hour: getMinuteOfDay(timeMs, timeZone) / 60 }))
    .filter(({ hour }) => Number.isInteger(hour))
}
