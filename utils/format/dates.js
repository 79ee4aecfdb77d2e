import { countDaysBetween, getLocalDate, parseDate, roundToMinute } from '../localDate'
import { capitalizeText } from './text'
import { formatTime } from './times'

const MAX_TITLE_LENGTH = 16
const RELATIVE_DAY_KEYS = { '-1': 'date.yesterday', 0: 'date.today', 1: 'date.tomorrow' }

/** `style` is a key of `datePatterns`: for example "long" or "dayMonth". */
export function formatDate(date, style, locale) {
  const { year, month, day, weekday } = parseDate(date)
  const fields = {
    year,
    day: day === 1 ? locale.symbols.firstOfMonth : day,
    month: locale.monthNames[month - 1],
    shortMonth: locale.shortMonthNames[month - 1],
    weekday: locale.weekdayNames[weekday - 1],
    shortWeekday: locale.shortWeekdayNames[weekday - 1],
  }
  return locale.datePatterns[style].replace(/\{\{(\w+)\}\}/g, (_, name) => fields[name])
}

/** A date as a one-line heading: in full where that fits, and with the year in another year. */
export function formatDateTitle(date, today, locale) {
  const isThisYear = parseDate(date).year === parseDate(today).year
  const fitsInFull = formatDate(date, 'long', locale).length <= MAX_TITLE_LENGTH
  const thisYearStyle = fitsInFull ? 'long' : 'short'
  return capitalizeText(formatDate(date, isThisYear ? thisYearStyle : 'shortWithYear', locale))
}

export function formatWeekday(date, locale) {
  return locale.weekdayNames[parseDate(date).weekday - 1]
}

export function formatShortWeekday(date, locale) {
  return locale.shortWeekdayNames[parseDate(date).weekday - 1]
}

/** "yesterday", "today" or "tomorrow"; null for any other date. */
export function formatAdjacentDay(date, today, { t }) {
  const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)]
  return key ? t(key) : null
}

/** "today", "in 2 days" or "3 days ago". */
export function formatDayDistance(date, today, locale) {
  const dayCount = countDaysBetween(today, date)
  return (
    formatAdjacentDay(date, today, locale) ??
    locale.t(dayCount > 0 ? 'date.inDays' : 'date.daysAgo', { days: Math.abs(dayCount) })
  )
}

/** "today at 20:04" or "Sun 11 Apr at 06:14". */
export function formatDayAndTime(timeMs, nowMs, timeZone, locale) {
  const date = getLocalDate(roundToMinute(timeMs), timeZone)
  const today = getLocalDate(nowMs, timeZone)
  return locale.t('date.dayAtTime', {
    day: formatAdjacentDay(date, today, locale) ?? formatDate(date, 'short', locale),
    time: formatTime(timeMs, timeZone, locale),
  })
}
