import { computeSeasonEvents } from '../astronomy/seasons'
import { getLocalDate, parseDate, roundToMinute } from './localDate'

/** The equinoxes and solstices of `year`, each with its local `date`. */
export function listSeasonDates(year, timeZone) {
  return computeSeasonEvents(year).map((event) => ({
    ...event,
    date: getLocalDate(roundToMinute(event.timeMs), timeZone),
  }))
}

/** The first equinox or solstice on or after `date`. */
export function findNextSeason(date, timeZone) {
  const { year } = parseDate(date)
  return (
    listSeasonDates(year, timeZone).find((event) => event.date >= date) ??
    listSeasonDates(year + 1, timeZone)[0]
  )
}
