import { computeSunEvents } from '../astronomy/sunEvents'
import { memoizeByPlaceAndDate } from './boundedCache'
import { addDays, getInstantMs, listDates, roundToMinute } from './localDate'

// The calendar's three years for one place, with room for the other places' current days.
const CACHE_CAPACITY = 2000
const MAX_POLAR_PERIOD_DAYS = 200
const HORIZON_EVENT_KINDS = ['sunrise', 'sunset']

const getCachedEvents = memoizeByPlaceAndDate(CACHE_CAPACITY, (place, date) =>
  computeSunEvents(place, getInstantMs(date, 12 * 60, place.timeZone))
)

/** The events of the solar day whose solar noon is nearest 12:00 on `date`. */
export function getSunDay(place, date) {
  return { ...getCachedEvents(place, date), placeId: place.id, date }
}

export function getDayLengthChangeSec(place, date) {
  return getSunDay(place, date).dayLengthSec - getSunDay(place, addDays(date, -1)).dayLengthSec
}

/** The sunrise and sunset of `date` that exist, as { kind, timeMs } in chronological order. */
function listHorizonEvents(place, date) {
  const events = getCachedEvents(place, date)
  return HORIZON_EVENT_KINDS.filter((kind) => events[kind] !== null)
    .map((kind) => ({ kind, timeMs: events[kind] }))
    .sort((first, second) => first.timeMs - second.timeMs)
}

/**
 * The sunrises and sunsets of `date` and its two neighbours, followed by the next ones after that,
 * so every instant of `date` has a later event, also in polar day and polar night.
 */
export const listSurroundingEvents = memoizeByPlaceAndDate(64, (place, date) => {
  const events = listDates(addDays(date, -1), 3).flatMap((day) => listHorizonEvents(place, day))
  for (let dayOffset = 2; dayOffset < MAX_POLAR_PERIOD_DAYS; dayOffset += 1) {
    const laterEvents = listHorizonEvents(place, addDays(date, dayOffset))
    if (laterEvents.length > 0) return [...events, ...laterEvents]
  }
  throw new Error(`no horizon crossing within ${MAX_POLAR_PERIOD_DAYS} days of date ${date}`)
})

/** The first of `events` whose displayed minute is later than `timeMs`. */
export function findNextEvent(events, timeMs) {
  return events.find((event) => roundToMinute(event.timeMs) > timeMs)
}
