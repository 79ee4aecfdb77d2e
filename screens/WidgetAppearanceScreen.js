import { View } from 'react-native'
import { DetailLayout } from '../components/DetailLayout'
import { ListGroup } from '../components/ListGroup'
import { SwitchItem } from '../components/ListItem'
import { ThemePicker } from '../components/settings/ThemePicker'
import { Text } from '../components/Text'
import { WidgetPreview } from '../components/widget/WidgetPreview'
import { WidgetWeatherCredit } from '../components/widget/WidgetWeatherCredit'
import { useLocale } from '../contexts/LocaleContext'
import { useSettings } from '../contexts/SettingsContext'

export function WidgetAppearanceScreen() {
  const { t } = useLocale()
  const { widgetThemeId, widgetShowWeather, widgetShowGoldenHour, updateSettings } = useSettings()
  return (
    <DetailLayout title={t('widget.appearance')}>
      <WidgetPreview />
      <ListGroup>
        <SwitchItem
          icon='partly-sunny'
          iconColor='precipitation'
          title={t('widget.showWeather')}
          isOn={widgetShowWeather}
          onChange={(isOn) => updateSettings({ widgetShowWeather: isOn })}
        />
        <SwitchItem
          icon='camera'
          iconColor='golden'
          title={t('widget.showGoldenHour')}
          isOn={widgetShowGoldenHour}
          onChange={(isOn) => updateSettings({ widgetShowGoldenHour: isOn })}
        />
      </ListGroup>
      <ThemePicker
        themeId={widgetThemeId}
        onSelect={({ id }) => updateSettings({ widgetThemeId: id })}
      />
      <View className='mt-2.5 flex-row items-center gap-4'>
        <WidgetPreview isSmall />
        <Text variant='secondary' className='flex-1'>
          {t('widget.instructions')}
        </Text>
      </View>
      <WidgetWeatherCredit />
    </DetailLayout>
  )
}
