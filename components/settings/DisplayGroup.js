import { useLocale } from '../../contexts/LocaleContext'
import { useSettings } from '../../contexts/SettingsContext'
import { ListGroup } from '../ListGroup'
import { ListItem } from '../ListItem'
import { SegmentedControl } from '../SegmentedControl'
import { GoldenHourSwitch } from './GoldenHourSwitch'

export function DisplayGroup() {
  const { t } = useLocale()
  const { units, updateSettings } = useSettings()
  return (
    <ListGroup title={t('settings.display')}>
      <GoldenHourSwitch />
      <ListItem icon='thermometer' iconColor='precipitation' title={t('settings.units')}>
        <SegmentedControl
          label={t('settings.units')}
          options={['metric', 'imperial'].map((value) => ({
            value,
            label: t(`settings.${value}`),
          }))}
          value={units}
          onChange={(value) => updateSettings({ units: value })}
        />
      </ListItem>
    </ListGroup>
  )
}
