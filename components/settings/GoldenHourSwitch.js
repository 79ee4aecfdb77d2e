import { useLocale } from '../../contexts/LocaleContext'
import { useSettings } from '../../contexts/SettingsContext'
import { SwitchItem } from '../ListItem'

export function GoldenHourSwitch() {
  const { t } = useLocale()
  const { goldenHourEnabled, updateSettings } = useSettings()
  return (
    <SwitchItem
      icon='camera'
      iconColor='golden'
      title={t('phases.golden')}
      subtitle={t('settings.goldenHourSubtitle')}
      isOn={goldenHourEnabled}
      onChange={(isOn) => updateSettings({ goldenHourEnabled: isOn })}
    />
  )
}
