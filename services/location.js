import * as Location from 'expo-location'
import { CodedError } from '../utils/errors'

const MAX_CACHED_POSITION_AGE_MS = 5 * 60_000

async function getCachedPosition() {
  const position = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })
  if (!position) throw new Error(`no position newer than maxAge ${MAX_CACHED_POSITION_AGE_MS}`)
  return position
}

export function createLocation() {
  return {
    /** Both resolve to { granted, canAskAgain }. */
    getPermission: () => Location.getForegroundPermissionsAsync(),
    requestPermission: () => Location.requestForegroundPermissionsAsync(),

    /** Either native call can hang, so the first answer wins and the caller sets a timeout. */
    async getPosition() {
      if (!(await Location.hasServicesEnabledAsync())) {
        throw new CodedError('locationOff', 'location services are disabled')
      }
      const { coords } = await Promise.any([
        getCachedPosition(),
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: false,
        }),
      ])
      return { latitude: coords.latitude, longitude: coords.longitude }
    },
  }
}
