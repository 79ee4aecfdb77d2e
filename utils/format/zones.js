import { MINUTE_MS } from '../../astronomy/time'
import { getClockChangeMs } from '../localDate'
import { getZoneOffsetMs } from '../zoneOffset'
import { formatDuration } from './durations'
import { formatSign, padTwoDigits } from './numbers'
import { joinDetails } from './text'

function formatUtcOffset(offsetMs) {
  if (offsetMs === 0) return 'UTC'
  const minuteCount = Math.abs(offsetMs) / MINUTE_MS
  const minutes = minuteCount % 60 === 0 ? '' : `:${padTwoDigits(minuteCount % 60)}`
  return `UTC${formatSign(offsetMs)}${Math.floor(minuteCount / 60)}${minutes}`
}

/** "7h ahead" or "9h behind"; null when the device's clock shows the same time. */
export function formatZoneDifference(timeZone, timeMs, locale) {
  const differenceMs =
    getZoneOffsetMs(timeZone, timeMs) - getZoneOffsetMs(locale.deviceTimeZone, timeMs)
  if (differenceMs === 0) return null
  const duration = formatDuration(Math.abs(differenceMs) / 1000, locale)
  return locale.t(differenceMs > 0 ? 'zone.ahead' : 'zone.behind', { duration })
}

/** "UTC+9 · 7h ahead"; null when the device's clock shows the same time. */
export function formatZoneLabel(timeZone, timeMs, locale) {
  const difference = formatZoneDifference(timeZone, timeMs, locale)
  return difference && joinDetails(formatUtcOffset(getZoneOffsetMs(timeZone, timeMs)), difference)
}

/** "Clocks go forward 1h"; null on a date without a clock change. */
export function formatClockChange({ date, timeZone }, locale) {
  const changeMs = getClockChangeMs(date, timeZone)
  if (changeMs === 0) return null
  const duration = formatDuration(Math.abs(changeMs) / 1000, locale)
  return locale.t(changeMs > 0 ? 'zone.clocksForward' : 'zone.clocksBack', { duration })
}
