import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useSettings } from '../../contexts/SettingsContext'
import { ListGroup } from '../ListGroup'
import { ListItem } from '../ListItem'
import { SegmentedControl } from '../SegmentedControl'
import { useScreenMetrics } from '../useScreenMetrics'
import { GoldenHourSwitch } from './GoldenHourSwitch'

export function DisplayGroup() {
  const { t } = useLocale()
  const { units, updateSettings } = useSettings()
  const { isNarrow, isLargeText } = useScreenMetrics()
  const isStacked = isNarrow || isLargeText
  const unitsControl = (
    <SegmentedControl
      label={t('settings.units')}
      options={['metric', 'imperial'].map((value) => ({ value, label: t(`settings.${value}`) }))}
      value={units}
      isInline={!isStacked}
      onChange={(value) => updateSettings({ units: value })}
    />
  )
  return (
    <ListGroup title={t('settings.display')}>
      <GoldenHourSwitch />
      <View className={isStacked ? 'pb-3' : ''}>
        <ListItem icon='thermometer' iconColor='precipitation' title={t('settings.units')}>
          {!isStacked && unitsControl}
        </ListItem>
        {isStacked && unitsControl}
      </View>
    </ListGroup>
  )
}
