import { findNextAngleTime } from './search'
import { computeSunCoordinates } from './sunCoordinates'
import { DAY_MS } from './time'

const TROPICAL_YEAR_MS = 365.2422 * DAY_MS

const SEASON_EVENTS = [
  { name: 'marchEquinox', type: 'equinox', longitudeDeg: 0 },
  { name: 'juneSolstice', type: 'solstice', longitudeDeg: 90 },
  { name: 'septemberEquinox', type: 'equinox', longitudeDeg: 180 },
  { name: 'decemberSolstice', type: 'solstice', longitudeDeg: 270 },
]

/** The equinoxes and solstices of `year` in order, from the sun's apparent longitude. */
export function computeSeasonEvents(year) {
  return SEASON_EVENTS.map(({ name, type, longitudeDeg }) => ({
    name,
    type,
    timeMs: findNextAngleTime({
      getAngleDeg: (timeMs) => computeSunCoordinates(timeMs).eclipticLongitudeDeg,
      periodMs: TROPICAL_YEAR_MS,
      targetDeg: longitudeDeg,
      startMs: Date.UTC(year, 0, 1),
    }),
  }))
}
