import { DateTime } from 'luxon'
import { HOUR_MS } from '../astronomy/time'
import { createRange } from './collections'
import { getDaylightBand } from './daylightBands'
import { formatDate } from './format/dates'
import { MISSING_VALUE } from './format/numbers'
import { joinLabel } from './format/text'
import { formatCompactTime, formatDayOffset, formatEventTime } from './format/times'
import { formatClockChange } from './format/zones'
import { addDays, listDates, parseDate } from './localDate'
import { listSeasonDates } from './seasonDates'
import { getSunDay } from './sunDay'

/** The calendar pages through the previous, current and next year. */
export const MONTH_COUNT = 36

/** A month index counts from January of the year before `currentYear`. */
export function getMonthIndex({ year, month }, currentYear) {
  return (year - currentYear + 1) * 12 + month - 1
}

export function getMonthAtIndex(monthIndex, currentYear) {
  return { year: currentYear - 1 + Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 }
}

function listMonthDates({ year, month }) {
  const firstDay = DateTime.utc(year, month, { locale: 'en' })
  return listDates(firstDay.toISODate(), firstDay.daysInMonth)
}

/** The day length on the month's last date minus that on the previous month's last date. */
export function computeMonthChangeSec(place, yearMonth) {
  const dates = listMonthDates(yearMonth)
  const getLengthSec = (date) => getSunDay(place, date).dayLengthSec
  return getLengthSec(dates.at(-1)) - getLengthSec(addDays(dates[0], -1))
}

function describeCellEvent(timeMs, day, locale) {
  if (timeMs === null) return { time: MISSING_VALUE, dayOffset: '' }
  return {
    time: formatCompactTime(timeMs, day.timeZone, locale),
    dayOffset: formatDayOffset(timeMs, day),
  }
}

/** The day-length bar as fractions of the track, moved inward where daylight passes midnight. */
function measureBar(sunDay, timeZone) {
  const length = (sunDay.dayLengthSec * 1000) / (24 * HOUR_MS)
  const start = getDaylightBand(sunDay, timeZone).startHours / 24
  return { length, start: Math.min(1 - length, Math.max(0, start)) }
}

function buildCell({ place, date, season, eventNames, locale }) {
  const { t } = locale
  const day = { date, timeZone: place.timeZone }
  const sunDay = getSunDay(place, date)
  const seasonName = season ? t(`seasons.${season.name}`) : null
  const clockChange = formatClockChange(day, locale)
  const spokenEvents = Object.entries(eventNames)
    .filter(([kind]) => sunDay[kind] !== null)
    .map(([kind, name]) => `${name} ${formatEventTime(sunDay[kind], day, locale)}`)
  return {
    date,
    dayOfMonth: parseDate(date).day,
    polarState: sunDay.polarState,
    sunrise: describeCellEvent(sunDay.sunrise, day, locale),
    sunset: describeCellEvent(sunDay.sunset, day, locale),
    bar: measureBar(sunDay, place.timeZone),
    seasonName,
    clockChange,
    accessibilityLabel: joinLabel(
      formatDate(date, 'long', locale),
      sunDay.polarState !== 'normal' && t(`sun.${sunDay.polarState}`),
      ...spokenEvents,
      seasonName,
      clockChange
    ),
  }
}

/** The month's cells in rows of seven, from the locale's first weekday. A blank slot is null. */
export function buildMonthWeeks(place, yearMonth, locale) {
  const dates = listMonthDates(yearMonth)
  const seasons = listSeasonDates(yearMonth.year, place.timeZone)
  const eventNames = { sunrise: locale.t('events.sunrise'), sunset: locale.t('events.sunset') }
  const cells = dates.map((date) => {
    const season = seasons.find((event) => event.date === date)
    return buildCell({ place, date, season, eventNames, locale })
  })
  const blankCount = (parseDate(dates[0]).weekday - locale.firstWeekday + 7) % 7
  return createRange(Math.ceil((blankCount + cells.length) / 7)).map((weekIndex) =>
    createRange(7).map((columnIndex) => cells[weekIndex * 7 + columnIndex - blankCount] ?? null)
  )
}

export function listWeekdayHeadings({ firstWeekday, shortWeekdayNames }) {
  return createRange(7).map((index) => shortWeekdayNames[(firstWeekday - 1 + index) % 7])
}
