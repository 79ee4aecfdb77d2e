import { memo, useMemo } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useSelectedDay, useSelectedMs } from '../../contexts/SelectionContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useTheme } from '../../contexts/ThemeContext'
import { useWeather } from '../../contexts/WeatherContext'
import { getWeatherHour } from '../../utils/forecast'
import { describeWeatherStats, formatTemperatureRange } from '../../utils/weatherStats'
import { Banner } from '../Banner'
import { InfoCard } from '../InfoCard'
import { StatStrip } from '../StatStrip'
import { Text } from '../Text'
import { WeatherCredit } from './WeatherCredit'

const HourValues = memo(function HourValues({ hour, hours, children }) {
  const day = useSelectedDay()
  const locale = useLocale()
  const { units } = useSettings()
  const range = useMemo(
    () => formatTemperatureRange(day, hours, units, locale),
    [day, hours, locale, units]
  )
  return <StatStrip stats={describeWeatherStats(hour, range, units, locale)}>{children}</StatStrip>
})

/** Renders on every drag frame, so that HourValues renders only when the hour changes. */
function SelectedHourValues(props) {
  return <HourValues hour={getWeatherHour(props.hours, useSelectedMs())} {...props} />
}

export function WeatherValuesCard({ timeZone }) {
  const { t } = useLocale()
  const { colors } = useTheme()
  const { status, hours, retryForecast } = useWeather()

  if (status === 'loading') {
    return (
      <InfoCard className='min-h-[90px] flex-row items-center justify-center gap-3' aria-busy>
        <ActivityIndicator color={colors.muted} aria-hidden />
        <Text color='muted' className='shrink'>
          {t('weather.loading')}
        </Text>
      </InfoCard>
    )
  }
  if (status === 'unavailable') {
    const action = { label: t('common.retry'), onPress: retryForecast }
    return <Banner icon='cloud-offline' message={t('weather.unavailableMessage')} action={action} />
  }
  return (
    <SelectedHourValues hours={hours}>
      <View className='-mb-1 -mt-4'>
        <WeatherCredit timeZone={timeZone} />
      </View>
    </SelectedHourValues>
  )
}
