import { computeDistanceKm } from './distance'

export const MAX_QUERY_LENGTH = 100
export const CURRENT_LOCATION_NAME = 'Current location'

const MAX_NAME_LENGTH = 60
const SHORT_NAME_LENGTH = 20
const DUPLICATE_RADIUS_KM = 0.1
const LOCATION_REFRESH_DISTANCE_KM = 5

export function normalizePlaceName(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim()
}

/** Returns "nameEmpty", "nameTooLong" or null. Length counts code points. */
export function validatePlaceName(text) {
  const length = [...normalizePlaceName(text)].length
  if (length === 0) return 'nameEmpty'
  return length > MAX_NAME_LENGTH ? 'nameTooLong' : null
}

/** The current location's default name follows the language until the user renames it. */
export function getPlaceName(place, t) {
  const hasDefaultName = place.isCurrentLocation && place.name === CURRENT_LOCATION_NAME
  return hasDefaultName ? t('places.currentLocation') : place.name
}

/** The name, shortened with an ellipsis for a line that it shares with other text. */
export function getShortPlaceName(place, t) {
  const letters = [...getPlaceName(place, t)]
  if (letters.length <= SHORT_NAME_LENGTH) return letters.join('')
  return `${letters
    .slice(0, SHORT_NAME_LENGTH - 1)
    .join('')
    .trimEnd()}…`
}

export function formatSubtitle({ name, region, country }) {
  return [region === name ? '' : region, country].filter(Boolean).join(', ')
}

/** The Place fields that come from a search result. */
export function convertResultToPlace(result) {
  return {
    name: [...result.name].slice(0, MAX_NAME_LENGTH).join(''),
    subtitle: formatSubtitle(result),
    latitude: result.latitude,
    longitude: result.longitude,
    timeZone: result.timeZone,
  }
}

/** Every place except the current location, which is exempt from limits and duplicate checks. */
export function listSavedPlaces(places) {
  return places.filter((place) => !place.isCurrentLocation)
}

export function findCurrentLocation(places) {
  return places.find((place) => place.isCurrentLocation) ?? null
}

/** Falls back to the first place when `activePlaceId` refers to none. */
export function findActivePlace(places, activePlaceId) {
  return places.find((place) => place.id === activePlaceId) ?? places[0] ?? null
}

/** The place that becomes active when `placeId` is deleted: the next one, else the previous. */
export function findSuccessor(places, placeId) {
  const index = places.findIndex((place) => place.id === placeId)
  return places[index + 1] ?? places[index - 1] ?? null
}

export function isDuplicatePlace(places, coordinates) {
  return listSavedPlaces(places).some(
    (place) => computeDistanceKm(place, coordinates) <= DUPLICATE_RADIUS_KM
  )
}

export function hasMoved(place, position) {
  return computeDistanceKm(place, position) > LOCATION_REFRESH_DISTANCE_KM
}
