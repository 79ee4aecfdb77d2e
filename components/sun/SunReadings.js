import { useMemo } from 'react'
import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useSelectedDay, useSelectedMs } from '../../contexts/SelectionContext'
import { useWeather } from '../../contexts/WeatherContext'
import { formatAzimuth, formatDirection, formatElevation } from '../../utils/format/angles'
import { formatInterval } from '../../utils/format/times'
import {
  computeSunReadings,
  findPeakPower,
  findUvProtectionInterval,
  getUvCategory,
} from '../../utils/sunReadings'
import { formatShadow } from '../../utils/sunStats'
import { useScreenMetrics } from '../useScreenMetrics'
import { ReadingCard } from './ReadingCard'
import {
  AzimuthGraphic,
  ElevationGraphic,
  POWER_BAR_COUNT,
  PowerGraphic,
  UvGraphic,
} from './ReadingGraphics'

// Clear-sky power with the sun at the zenith, in W/m².
const FULL_SCALE_POWER = 953

/** The text that stays the same for a whole date. */
function describeDay(day, hours, locale) {
  const { t } = locale
  const uvInterval = findUvProtectionInterval(day, hours)
  return {
    ...t('sun.readings', { returnObjects: true }),
    powerUnit: t('units.power'),
    peakPower: t('sun.peakPower', { power: findPeakPower(day, hours) }),
    uvHours: uvInterval
      ? t('sun.uv.interval', { interval: formatInterval(uvInterval, day, locale) })
      : t('sun.uv.lowAllDay'),
  }
}

/** Elevation, azimuth, solar power and UV at the selected time. */
export function SunReadings() {
  const day = useSelectedDay()
  const locale = useLocale()
  const { hours } = useWeather()
  const { isNarrow, isLargeText, contentWidth } = useScreenMetrics()
  const text = useMemo(() => describeDay(day, hours, locale), [day, hours, locale])
  const readings = computeSunReadings(day.place, useSelectedMs(), hours)
  const uvCategory = getUvCategory(readings.uvIndex)

  const cards = [
    {
      label: text.elevation,
      value: formatElevation(readings.apparentElevationDeg, locale),
      detail: formatShadow(readings.apparentElevationDeg, locale),
      Graphic: ElevationGraphic,
      graphicValue: Math.round(readings.apparentElevationDeg),
    },
    {
      label: text.azimuth,
      value: formatAzimuth(readings.azimuthDeg),
      detail: formatDirection(readings.azimuthDeg, locale),
      Graphic: AzimuthGraphic,
      graphicValue: Math.round(readings.azimuthDeg),
    },
    {
      label: text.solarPower,
      value: String(readings.solarPower),
      unit: text.powerUnit,
      detail: text.peakPower,
      source: readings.isPowerForecast ? text.withCloud : text.clearSky,
      Graphic: PowerGraphic,
      graphicValue: Math.ceil((readings.solarPower / FULL_SCALE_POWER) * POWER_BAR_COUNT),
    },
    {
      label: text.uvIndex,
      value: String(readings.uvIndex),
      unit: locale.t(`sun.uv.categories.${uvCategory}`),
      detail: text.uvHours,
      source: readings.isUvForecast ? text.forecast : text.clearSky,
      Graphic: UvGraphic,
      graphicValue: uvCategory,
    },
  ]
  const width = isLargeText ? contentWidth : Math.floor((contentWidth - 10) / 2)
  return (
    <View className='flex-row flex-wrap justify-between gap-y-2.5'>
      {cards.map((card) => (
        <ReadingCard key={card.label} {...card} width={width} isNarrow={isNarrow} />
      ))}
    </View>
  )
}
