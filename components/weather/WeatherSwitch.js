import { memo } from 'react'
import { useLocale } from '../../contexts/LocaleContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useWeather } from '../../contexts/WeatherContext'
import { Icon } from '../Icon'
import { SpringPressable } from '../SpringPressable'
import { SwitchIndicator } from '../SwitchIndicator'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

const TWO_LINE_LABEL = { fontSize: 12, maxWidth: 78 }

export const WeatherSwitch = memo(function WeatherSwitch() {
  const { t } = useLocale()
  const { weatherEnabled, updateSettings } = useSettings()
  const isUnavailable = useWeather().status === 'unavailable'
  const { isNarrow, isLargeText } = useScreenMetrics()
  const label = t(isUnavailable ? 'weather.unavailable' : 'weather.title')
  const isCompact = isNarrow || isLargeText
  return (
    <SpringPressable
      role='switch'
      aria-label={label}
      aria-checked={weatherEnabled}
      onPress={() => updateSettings({ weatherEnabled: !weatherEnabled })}
      className='h-11 flex-row items-center gap-2 rounded-full bg-sky-shade pl-3 pr-2'
    >
      {!(isCompact && isUnavailable) && (
        <Icon name={isUnavailable ? 'cloud-offline' : 'partly-sunny'} size={18} />
      )}
      {(!isCompact || isUnavailable) && (
        <Text variant='control' allowFontScaling={false} style={isUnavailable && TWO_LINE_LABEL}>
          {label}
        </Text>
      )}
      <SwitchIndicator isOn={weatherEnabled} />
    </SpringPressable>
  )
})
