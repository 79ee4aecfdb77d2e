import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { PAID_FEATURES } from '../../utils/access'
import { IconTile } from '../IconTile'
import { Text } from '../Text'

const ICONS = {
  futureDays: { name: 'sync', color: 'sunrise' },
  dateDetail: { name: 'calendar', color: 'temperature' },
  places: { name: 'location', color: 'positive' },
  lightOutlook: { name: 'camera', color: 'golden' },
  alignment: { name: 'compass', color: 'wind' },
  goldenHourAlert: { name: 'notifications', color: 'sunrise' },
  summary: { name: 'newspaper', color: 'danger' },
  themes: { name: 'color-palette', color: 'humidity' },
  widgetStyle: { name: 'apps', color: 'precipitation' },
}

/** Every paid feature, starting with `leadingFeature` when the user asked for one. */
export function BenefitList({ leadingFeature }) {
  const { t } = useLocale()
  const features = [...new Set([leadingFeature ?? PAID_FEATURES[0], ...PAID_FEATURES])]
  return (
    <View role='list' className='gap-[7px]'>
      {features.map((feature) => (
        <View key={feature} accessible role='listitem' className='flex-row items-center gap-3.5'>
          <IconTile {...ICONS[feature]} size={30} />
          <Text
            variant={feature === leadingFeature ? 'strong' : 'body'}
            color={feature === leadingFeature ? 'sunrise' : 'text'}
            className='flex-1'
          >
            {t(`paywall.benefits.${feature}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}
