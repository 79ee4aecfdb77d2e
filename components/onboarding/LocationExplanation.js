import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { LogoDial } from '../dial/LogoDial'
import { IconTile } from '../IconTile'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

const POINT_ICONS = {
  location: { name: 'navigate', color: 'sunrise' },
  privacy: { name: 'shield-checkmark', color: 'positive' },
  offline: { name: 'airplane', color: 'precipitation' },
}
const TEXT_AND_FOOTER_HEIGHT = 440

export function LocationExplanation() {
  const { t } = useLocale()
  const { height, isNarrow } = useScreenMetrics()
  const size = Math.max(128, Math.min(330, (height - TEXT_AND_FOOTER_HEIGHT) * 0.85))
  return (
    <View className={isNarrow ? 'gap-2.5' : 'gap-3.5'}>
      <LogoDial scene='morning' size={size}>
        <Text variant='value' allowFontScaling={false} size={size / 10}>
          {t('common.appName')}
        </Text>
      </LogoDial>
      <Text
        variant={isNarrow ? 'heading' : 'title'}
        role='heading'
        className={`text-center ${isNarrow ? '' : 'my-2'}`}
      >
        {t('onboarding.title')}
      </Text>
      {Object.entries(POINT_ICONS).map(([point, icon]) => (
        <View key={point} accessible className='flex-row items-center gap-3.5'>
          <IconTile {...icon} />
          <View className='flex-1'>
            <Text>{t(`onboarding.${point}.title`)}</Text>
            <Text variant='secondary' color='skyMuted'>
              {t(`onboarding.${point}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}
