import { CodedError } from '../utils/errors'
import { findCurrentLocation, formatSubtitle, hasMoved } from '../utils/placeRules'
import { applyTimeout } from '../utils/promises'
import { getZoneOffsetMs } from '../utils/zoneOffset'

export const LOCATION_ERROR_CODES = ['locationDenied', 'locationOff', 'noPosition']

const POSITION_TIMEOUT_MS = 15_000

async function readPosition({ location }) {
  try {
    return await applyTimeout(location.getPosition(), POSITION_TIMEOUT_MS)
  } catch (cause) {
    if (cause.code === 'locationOff') throw cause
    throw new CodedError('noPosition', 'getPosition failed or timed out', { cause })
  }
}

async function describePosition({ placeSearch, device }, position) {
  const { deviceTimeZone, language } = device.getPreferences()
  const result = await placeSearch.describePosition(position, deviceTimeZone, language)
  return { ...position, timeZone: result.timeZone, subtitle: formatSubtitle(result) }
}

/**
 * Asks for permission and resolves to { latitude, longitude, timeZone, subtitle }. Rejects with
 * one of LOCATION_ERROR_CODES.
 */
export async function locateDevice(services) {
  const { granted } = await services.location.requestPermission()
  if (!granted) throw new CodedError('locationDenied', 'location permission is not granted')
  return describePosition(services, await readPosition(services))
}

/** Updates the current-location place after a move of over 5 km, or across a zone border. */
export async function refreshCurrentLocation(services) {
  const { storage, device, clock } = services
  const position = await readPosition(services)
  const place = findCurrentLocation(storage.getState().places)
  if (!place) return
  const getOffsetMs = (timeZone) => getZoneOffsetMs(timeZone, clock.getNowMs())
  const isMoved = hasMoved(place, position)
  const isSameOffset =
    getOffsetMs(place.timeZone) === getOffsetMs(device.getPreferences().deviceTimeZone)
  if (!isMoved && isSameOffset) return
  const changes = await describePosition(services, position)
  if (isMoved || changes.timeZone !== place.timeZone) await storage.updatePlace(place.id, changes)
}
