import { findMaximum, findMinimum } from './collections'
import { BAND_THRESHOLDS, getBand, getNoonHours } from './daylightBands'
import { formatDate } from './format/dates'
import { formatDayLength } from './format/durations'
import { formatEventTime } from './format/times'
import { countDaysBetween, getClockHours, listDates } from './localDate'
import { getSunDay } from './sunDay'

// A band that fills the solar day overlaps its copy by this much, which hides their seam.
const SEAM_OVERLAP_MINUTES = 10

/** A closed outline with x in days and y in clock minutes. */
function buildBandPath(sunDays, noonHours, threshold) {
  const upperEdge = []
  const lowerEdge = []
  sunDays.forEach((sunDay, dayIndex) => {
    const { startHours, endHours } = getBand(sunDay, noonHours[dayIndex], threshold)
    const isOpenEnded = endHours > startHours && sunDay[threshold.setting] === null
    const endMinutes = Math.round(endHours * 60) + (isOpenEnded ? SEAM_OVERLAP_MINUTES : 0)
    upperEdge.push(`${dayIndex} ${Math.round(startHours * 60)}`)
    lowerEdge.push(`${dayIndex} ${endMinutes}`)
  })
  return `M${upperEdge.join('L')}L${lowerEdge.reverse().join('L')}Z`
}

/** In polar regions the extreme lasts for a run of dates, which can wrap around the new year. */
function formatExtremeDates(sunDays, extreme, locale) {
  const formatDay = ({ date }) => formatDate(date, 'dayMonth', locale)
  if (extreme.polarState === 'normal') return formatDay(extreme)
  const isInRun = (index) => sunDays.at(index % sunDays.length).polarState === extreme.polarState
  const first = sunDays.find((_, index) => isInRun(index) && !isInRun(index - 1))
  const last = sunDays.find((_, index) => isInRun(index) && !isInRun(index + 1))
  return first === last ? formatDay(first) : `${formatDay(first)} – ${formatDay(last)}`
}

/** Near the equator, several dates have the same length in whole seconds. */
function getDayLengthMs({ sunrise, sunset, dayLengthSec }) {
  return sunrise === null || sunset === null ? dayLengthSec * 1000 : sunset - sunrise
}

function describeExtremes(sunDays, timeZone, locale) {
  const describeLength = (name, polarState, findExtreme) => {
    const sunDay =
      sunDays.find((day) => day.polarState === polarState) ?? findExtreme(sunDays, getDayLengthMs)
    const value = formatDayLength(sunDay.dayLengthSec, locale)
    return { name, date: sunDay.date, value, dates: formatExtremeDates(sunDays, sunDay, locale) }
  }
  const describeEvent = (name, kind, findExtreme) => {
    const sunDay = findExtreme(
      sunDays.filter((day) => day[kind] !== null),
      (day) => getClockHours(day[kind], day.date, timeZone)
    )
    const value = formatEventTime(sunDay[kind], { date: sunDay.date, timeZone }, locale)
    return { name, date: sunDay.date, value, dates: formatExtremeDates(sunDays, sunDay, locale) }
  }
  return [
    describeLength('longestDay', 'polarDay', findMaximum),
    describeLength('shortestDay', 'polarNight', findMinimum),
    describeEvent('earliestSunrise', 'sunrise', findMinimum),
    describeEvent('latestSunset', 'sunset', findMaximum),
  ]
}

/** The daylight and twilight bands of `year`, and the text for its four extremes. */
export function buildYearChart(place, year, locale) {
  const firstDate = `${year}-01-01`
  const dates = listDates(firstDate, countDaysBetween(firstDate, `${year + 1}-01-01`))
  const sunDays = dates.map((date) => getSunDay(place, date))
  const noonHours = sunDays.map((sunDay) => getNoonHours(sunDay, place.timeZone))
  return {
    dates,
    bands: Object.entries(BAND_THRESHOLDS).map(([phase, threshold]) => ({
      phase,
      path: buildBandPath(sunDays, noonHours, threshold),
    })),
    extremes: describeExtremes(sunDays, place.timeZone, locale),
  }
}
