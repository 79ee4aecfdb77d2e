import { useNavigation } from '@react-navigation/native'
import Constants from 'expo-constants'
import { ActivityIndicator, View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useTheme } from '../../contexts/ThemeContext'
import { ListGroup } from '../ListGroup'
import { ListItem, NavigationItem } from '../ListItem'
import { useRestore } from '../paywall/useRestore'
import { Text } from '../Text'
import { useSingleFlight } from '../useSingleFlight'

const PAGE_ICONS = { privacy: 'shield-checkmark', terms: 'document-text', sources: 'library' }

export function AboutGroup() {
  const { t } = useLocale()
  const { colors } = useTheme()
  const navigation = useNavigation()
  const restorePurchases = useRestore()
  const [isRestoring, runOnce] = useSingleFlight()
  return (
    <View>
      <ListGroup title={t('settings.about')}>
        <ListItem
          icon='refresh'
          title={t('subscription.restore')}
          aria-busy={isRestoring}
          onPress={() => runOnce(restorePurchases)}
        >
          {isRestoring && <ActivityIndicator color={colors.muted} aria-hidden />}
        </ListItem>
        {Object.entries(PAGE_ICONS).map(([page, icon]) => (
          <NavigationItem
            key={page}
            icon={icon}
            title={t(`legal.${page}.title`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </ListGroup>
      <Text variant='secondary' className='mt-4 text-center'>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </Text>
    </View>
  )
}
