import { getDateInterval } from './localDate'
import { getMoonDay } from './moonDay'
import { getDayLengthChangeSec, getSunDay, listSurroundingEvents } from './sunDay'

/** One local date at one place: its interval, and the sun and moon data that the cards show. */
export function buildPlaceDay(place, date) {
  return {
    place,
    date,
    timeZone: place.timeZone,
    ...getDateInterval(date, place.timeZone),
    sunDay: getSunDay(place, date),
    dayLengthChangeSec: getDayLengthChangeSec(place, date),
    horizonEvents: listSurroundingEvents(place, date),
    moonDay: getMoonDay(place, date),
  }
}
