import { useMemo } from 'react'
import { estimateSolarPower } from '../../astronomy/irradiance'
import { useLocale } from '../../contexts/LocaleContext'
import { useWeather } from '../../contexts/WeatherContext'
import { formatInterval } from '../../utils/format/times'
import {
  computeExposure,
  findPeakPower,
  findUvProtectionInterval,
  getUvCategory,
} from '../../utils/sunExposure'
import { POWER_BAR_COUNT, PowerGraphic, UvGraphic } from './ExposureGraphics'
import { ReadingRow } from './ReadingRow'

const ZENITH_POWER = estimateSolarPower(90)

function describeDay(day, hours, locale) {
  const { t } = locale
  const uvInterval = findUvProtectionInterval(day, hours)
  return {
    peakPower: t('sun.peakPower', { power: findPeakPower(day, hours) }),
    uvHours: uvInterval
      ? t('sun.uv.interval', { interval: formatInterval(uvInterval, day, locale) })
      : t('sun.uv.lowAllDay'),
  }
}

/** Solar power and UV at `timeMs`, each with its source. */
export function ExposureReadings({ day, timeMs }) {
  const locale = useLocale()
  const { t } = locale
  const { hours } = useWeather()
  const { peakPower, uvHours } = useMemo(
    () => describeDay(day, hours, locale),
    [day, hours, locale]
  )
  const { solarPower, isPowerForecast, uvIndex, isUvForecast } = computeExposure(
    day.place,
    timeMs,
    hours
  )
  const uvCategory = getUvCategory(uvIndex)
  const readings = [
    {
      label: t('sun.readings.solarPower'),
      value: String(solarPower),
      unit: t('units.power'),
      detail: peakPower,
      source: t(isPowerForecast ? 'sun.readings.withCloud' : 'sun.readings.clearSky'),
      Graphic: PowerGraphic,
      graphicValue: Math.ceil((solarPower / ZENITH_POWER) * POWER_BAR_COUNT),
    },
    {
      label: t('sun.readings.uvIndex'),
      value: String(uvIndex),
      unit: t(`sun.uv.categories.${uvCategory}`),
      detail: uvHours,
      source: t(isUvForecast ? 'sun.readings.forecast' : 'sun.readings.clearSky'),
      Graphic: UvGraphic,
      graphicValue: uvCategory,
    },
  ]
  return <ReadingRow readings={readings} />
}
