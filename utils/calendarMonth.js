import { DAY_MS } from '../astronomy/time'
import { createRange } from './collections'
import { getDaylightBand } from './daylightBands'
import { formatDate } from './format/dates'
import { formatDuration } from './format/durations'
import { MISSING_VALUE, padTwoDigits } from './format/numbers'
import { capitalizeText, joinDetails, joinLabel } from './format/text'
import { formatCompactTime, formatDayOffset, formatEventTime } from './format/times'
import { formatClockChange, formatZoneLabel } from './format/zones'
import { addDays, listDates, parseDate } from './localDate'
import { listSeasonDates } from './seasonDates'
import { getSunDay } from './sunDay'

/** A month index counts the months since January of year 0. */
export function getMonthIndex(date) {
  const { year, month } = parseDate(date)
  return year * 12 + month - 1
}

export function getMonthAtIndex(monthIndex) {
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 }
}

/** The calendar pages through the previous, current and next year. */
export function getMonthRange(today) {
  const { year } = parseDate(today)
  return { firstIndex: (year - 1) * 12, lastIndex: (year + 2) * 12 - 1 }
}

export function isDateInCalendar(date, today) {
  const { firstIndex, lastIndex } = getMonthRange(today)
  return getMonthIndex(date) >= firstIndex && getMonthIndex(date) <= lastIndex
}

function listMonthDates({ year, month }) {
  const dayCount = (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY_MS
  return listDates(`${year}-${padTwoDigits(month)}-01`, dayCount)
}

function formatMonthChange(changeSec, polarState, locale) {
  const { t } = locale
  if (Math.abs(changeSec) < 30) return t(`calendar.unchanged.${polarState}`)
  const duration = formatDuration(Math.abs(changeSec), locale)
  return t(changeSec > 0 ? 'calendar.gains' : 'calendar.loses', { duration })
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
  const length = (sunDay.dayLengthSec * 1000) / DAY_MS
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

/** The legend of the marks that `weeks` contain, as { mark, text }[]. */
export function listMonthNotes(weeks, locale) {
  const { t } = locale
  const cells = weeks.flat().filter(Boolean)
  const dateNotes = cells.flatMap((cell) =>
    ['seasonName', 'clockChange']
      .filter((mark) => cell[mark])
      .map((mark) => ({
        mark,
        text: joinDetails(formatDate(cell.date, 'dayMonth', locale), cell[mark]),
      }))
  )
  const polarNotes = ['polarDay', 'polarNight']
    .filter((mark) => cells.some(({ polarState }) => polarState === mark))
    .map((mark) => ({ mark, text: t(`sun.${mark}`) }))
  const dayOffsets = new Set(
    cells.flatMap((cell) => [cell.sunrise.dayOffset, cell.sunset.dayOffset])
  )
  const offsetNotes = [...dayOffsets].filter(Boolean).map((offset) => ({
    text: t(offset.startsWith('+') ? 'calendar.nextDay' : 'calendar.previousDay', { offset }),
  }))
  return [...dateNotes, ...polarNotes, ...offsetNotes]
}

export function listWeekdayHeadings({ firstWeekday, shortWeekdayNames }) {
  return createRange(7).map((index) => shortWeekdayNames[(firstWeekday - 1 + index) % 7])
}

/** The month's title, its gain or loss of daylight, and the zone label in the middle of it. */
export function describeMonth(place, yearMonth, locale) {
  const dates = listMonthDates(yearMonth)
  const [before, middle, last] = [addDays(dates[0], -1), dates[14], dates.at(-1)].map((date) =>
    getSunDay(place, date)
  )
  return {
    name: capitalizeText(locale.monthNames[yearMonth.month - 1]),
    change: formatMonthChange(last.dayLengthSec - before.dayLengthSec, last.polarState, locale),
    zoneLabel: formatZoneLabel(place.timeZone, middle.solarNoon, locale),
  }
}
