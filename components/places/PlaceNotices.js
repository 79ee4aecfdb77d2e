import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { usePlaces } from '../../contexts/PlacesContext'
import { useLinks } from '../../contexts/useLinks'
import { isZoneSupported } from '../../utils/zoneOffset'
import { Banner } from '../Banner'

export function LocationRevokedBanner({ isOnSky }) {
  const { t } = useLocale()
  const { openSystemSettings } = useLinks()
  return (
    <Banner
      isOnSky={isOnSky}
      icon='navigate-circle'
      message={t('places.locationRevoked')}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  )
}

/** Says on the Sun screen why the active place's position or times may be unexpected. */
export function PlaceNotices() {
  const { t } = useLocale()
  const { activePlace, isLocationRevoked } = usePlaces()
  const isOutdated = activePlace.isCurrentLocation && isLocationRevoked
  const isZoneUnknown = !isZoneSupported(activePlace.timeZone)
  if (!isOutdated && !isZoneUnknown) return null
  return (
    <View className='gap-2 px-4 pb-1 pt-2'>
      {isOutdated && <LocationRevokedBanner isOnSky />}
      {isZoneUnknown && <Banner isOnSky icon='time' message={t('zone.unsupported')} />}
    </View>
  )
}
