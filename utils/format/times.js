// `day` is { date, timeZone }: the local date that a time is shown under.
import { getClockHours, getMinuteOfDay, roundToMinute } from '../localDate'
import { formatQuantity, formatSign, MISSING_VALUE, NO_BREAK_SPACE, padTwoDigits } from './numbers'

/** A clock reading as { value, unit }, where `unit` is AM or PM on a 12-hour clock. */
export function describeClockReading(minuteOfDay, { hourCycle, symbols }) {
  const hour = Math.floor(minuteOfDay / 60)
  const minutes = padTwoDigits(minuteOfDay % 60)
  if (hourCycle === 'h23') return { value: `${padTwoDigits(hour)}:${minutes}`, unit: '' }
  return { value: `${hour % 12 || 12}:${minutes}`, unit: hour < 12 ? symbols.am : symbols.pm }
}

export function describeTime(timeMs, timeZone, locale) {
  return describeClockReading(getMinuteOfDay(roundToMinute(timeMs), timeZone), locale)
}

export function formatTime(timeMs, timeZone, locale) {
  return formatQuantity(describeTime(timeMs, timeZone, locale))
}

/** "+1" or "−1" for an instant outside the date, otherwise an empty string. */
export function formatDayOffset(timeMs, { date, timeZone }) {
  const dayOffset = Math.floor(getClockHours(roundToMinute(timeMs), date, timeZone) / 24)
  return dayOffset === 0 ? '' : `${formatSign(dayOffset)}${Math.abs(dayOffset)}`
}

/** Like describeTime, with the day offset in `unit`. An absent event gives a dash. */
export function describeEventTime(timeMs, day, locale) {
  if (timeMs === null) return { value: MISSING_VALUE, unit: '' }
  const { value, unit } = describeTime(timeMs, day.timeZone, locale)
  return { value, unit: [unit, formatDayOffset(timeMs, day)].filter(Boolean).join(NO_BREAK_SPACE) }
}

export function formatEventTime(timeMs, day, locale) {
  return formatQuantity(describeEventTime(timeMs, day, locale))
}

/** For example "05:53–07:15" or "5:53–7:15 AM". Either bound may be infinite. */
export function formatInterval({ startMs, endMs }, day, locale) {
  const { t } = locale
  if (startMs === -Infinity && endMs === Infinity) return t('time.allDay')
  if (startMs === -Infinity) return t('time.until', { time: formatEventTime(endMs, day, locale) })
  if (endMs === Infinity) return t('time.from', { time: formatEventTime(startMs, day, locale) })
  const start = describeEventTime(startMs, day, locale)
  const end = describeEventTime(endMs, day, locale)
  // Beside "−1", a dash would read as a subtraction.
  if (formatDayOffset(startMs, day) || formatDayOffset(endMs, day)) {
    return t('time.range', { start: formatQuantity(start), end: formatQuantity(end) })
  }
  return `${start.unit === end.unit ? start.value : formatQuantity(start)}–${formatQuantity(end)}`
}

function getNarrowPeriod(hour, { hourCycle, symbols }) {
  if (hourCycle === 'h23') return ''
  return hour < 12 ? symbols.narrowAm : symbols.narrowPm
}

/** "06:19" or "6:19a", for calendar cells. */
export function formatCompactTime(timeMs, timeZone, locale) {
  const minuteOfDay = getMinuteOfDay(roundToMinute(timeMs), timeZone)
  return describeClockReading(minuteOfDay, locale).value + getNarrowPeriod(minuteOfDay / 60, locale)
}

/** "06" or "6a", for the dial and chart axes. */
export function formatHour(hour, locale) {
  if (locale.hourCycle === 'h23') return padTwoDigits(hour)
  return `${hour % 12 || 12}${getNarrowPeriod(hour, locale)}`
}
