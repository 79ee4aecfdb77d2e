import { MINUTES_PER_DAY } from '../../astronomy/time'
import { formatSign, padTwoDigits } from './numbers'

function splitMinutes(minuteCount) {
  const minutes = minuteCount % 60
  return { hours: Math.floor(minuteCount / 60), minutes, paddedMinutes: padTwoDigits(minutes) }
}

/** The length of a day or night: "14h 0m", and "24h" or "0h" at the extremes. */
export function formatDayLength(lengthSec, { t }) {
  const minuteCount = Math.round(lengthSec / 60)
  const isExtreme = minuteCount % MINUTES_PER_DAY === 0
  return t(isExtreme ? 'duration.hours' : 'duration.hoursMinutes', splitMinutes(minuteCount))
}

/** Omits a part that is zero: "4h 59m", "34m" or "7h". */
export function formatDuration(durationSec, { t }) {
  const parts = splitMinutes(Math.round(durationSec / 60))
  if (parts.hours === 0) return t('duration.minutes', parts)
  return t(parts.minutes === 0 ? 'duration.hours' : 'duration.hoursMinutes', parts)
}

/** "+2m 14s" or "−1m 5s", and "+1h 12m" from one hour up. */
export function formatDayLengthChange(changeSec, locale) {
  const magnitudeSec = Math.abs(changeSec)
  const parts = { minutes: Math.floor(magnitudeSec / 60), seconds: magnitudeSec % 60 }
  const magnitude =
    parts.minutes < 60
      ? locale.t('duration.minutesSeconds', parts)
      : formatDuration(magnitudeSec, locale)
  return formatSign(changeSec) + magnitude
}
