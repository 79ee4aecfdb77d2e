import { useEffect, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { usePlaces } from '../../contexts/PlacesContext'
import { useIsForeground } from '../../contexts/ServicesContext'
import { useTheme } from '../../contexts/ThemeContext'
import { useLinks } from '../../contexts/useLinks'
import { Banner } from '../Banner'
import { Icon } from '../Icon'
import { ListGroup } from '../ListGroup'
import { ListItem } from '../ListItem'
import { useSingleFlight } from '../useSingleFlight'
import { LocationRevokedBanner } from './PlaceNotices'

export function CurrentLocationItem({ onLocated }) {
  const { t } = useLocale()
  const { colors } = useTheme()
  const { openSystemSettings } = useLinks()
  const { activateCurrentLocation, isLocationRevoked } = usePlaces()
  const [isLocating, runOnce] = useSingleFlight()
  const [errorCode, setErrorCode] = useState(null)
  const isForeground = useIsForeground()

  // The user may have left to fix the cause in the system settings.
  useEffect(() => {
    if (!isForeground) setErrorCode(null)
  }, [isForeground])

  async function locateUser() {
    setErrorCode(null)
    const code = await activateCurrentLocation()
    setErrorCode(code)
    if (!code) onLocated()
  }

  const settingsAction = { label: t('common.openSettings'), onPress: openSystemSettings }
  return (
    <View className='gap-2.5'>
      <ListGroup>
        <ListItem
          icon='navigate'
          iconColor='positive'
          title={t(isLocating ? 'places.locating' : 'places.useCurrentLocation')}
          aria-busy={isLocating}
          onPress={() => runOnce(locateUser)}
        >
          {isLocating ? (
            <ActivityIndicator color={colors.muted} aria-hidden />
          ) : (
            <Icon name='chevron-forward' size={17} color='muted' />
          )}
        </ListItem>
      </ListGroup>
      {errorCode && (
        <Banner
          icon='navigate-circle'
          message={t(`errors.${errorCode}`)}
          action={errorCode === 'locationDenied' ? settingsAction : null}
        />
      )}
      {!errorCode && isLocationRevoked && <LocationRevokedBanner />}
    </View>
  )
}
