import { createContext, use, useEffect, useMemo, useState } from 'react'
import {
  locateDevice,
  LOCATION_ERROR_CODES,
  refreshCurrentLocation,
} from '../services/currentLocation'
import { findActivePlace, findCurrentLocation } from '../utils/placeRules'
import { useLocale } from './LocaleContext'
import { useIsForeground, useServices, useStoredState } from './ServicesContext'

const PlacesContext = createContext(null)

/** Follows the device on each app open, and returns whether permission has been revoked. */
function useLocationRefresh(hasCurrentLocation) {
  const services = useServices()
  const isForeground = useIsForeground()
  const { deviceTimeZone } = useLocale()
  const [isRevoked, setIsRevoked] = useState(false)

  useEffect(() => {
    async function refreshLocation() {
      const { granted } = await services.location.getPermission()
      setIsRevoked(!granted)
      if (granted) await refreshCurrentLocation(services)
    }
    if (isForeground && hasCurrentLocation) refreshLocation().catch(services.logger.warn)
  }, [deviceTimeZone, hasCurrentLocation, isForeground, services])

  return [hasCurrentLocation && isRevoked, setIsRevoked]
}

export function PlacesProvider({ children }) {
  const services = useServices()
  const places = useStoredState('places')
  const { activePlaceId } = useStoredState('settings')
  const [isLocationRevoked, setIsRevoked] = useLocationRefresh(findCurrentLocation(places) !== null)

  const value = useMemo(
    () => ({
      places,
      activePlace: findActivePlace(places, activePlaceId),
      isLocationRevoked,

      /** Resolves to null, or to the code of the failure. */
      async activateCurrentLocation() {
        try {
          await services.storage.activateCurrentLocation(await locateDevice(services))
          setIsRevoked(false)
          return null
        } catch (error) {
          services.logger.warn(error)
          return LOCATION_ERROR_CODES.includes(error.code) ? error.code : 'saveFailed'
        }
      },
    }),
    [activePlaceId, isLocationRevoked, places, services, setIsRevoked]
  )
  return <PlacesContext value={value}>{children}</PlacesContext>
}

export function usePlaces() {
  return use(PlacesContext)
}
