import { MINUTES_PER_DAY } from '../astronomy/time'
import { padTwoDigits } from './format/numbers'

export const NOTIFICATION_KINDS = ['sunrise', 'sunset', 'goldenHour', 'summary']
export const MAX_OFFSET_MINUTES = 120

const FINE_OFFSET_RANGE_MINUTES = 60

/** The adjacent offset in `direction` (-1 or 1): steps of 5 minutes up to an hour, then of 15. */
export function stepOffset(offsetMinutes, direction) {
  const isFine = Math.abs(offsetMinutes + direction) < FINE_OFFSET_RANGE_MINUTES
  const nextMinutes = offsetMinutes + direction * (isFine ? 5 : 15)
  return Math.min(MAX_OFFSET_MINUTES, Math.max(-MAX_OFFSET_MINUTES, nextMinutes))
}

/** Converts "HH:mm" to a minute of the day. */
export function parseSummaryTime(summaryTime) {
  const [hour, minute] = summaryTime.split(':').map(Number)
  return hour * 60 + minute
}

/** Moves "HH:mm" by `deltaMinutes`, wrapping at midnight. */
export function shiftSummaryTime(summaryTime, deltaMinutes) {
  const minuteOfDay =
    (parseSummaryTime(summaryTime) + deltaMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`
}
