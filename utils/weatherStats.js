import { isAboveHorizon } from '../astronomy/sunEvents'
import { computeSunPosition } from '../astronomy/sunPosition'
import { classifyConditions, getConditionsIcon, listHoursWithin, listKnownValues } from './forecast'
import { formatAdjacentDay, formatDate } from './format/dates'
import { formatQuantity } from './format/numbers'
import { joinLabel } from './format/text'
import { describeClockReading, formatCompactTime, formatInterval, formatTime } from './format/times'
import {
  describePercentage,
  describePrecipitation,
  describeWindSpeed,
  formatPercentage,
  formatTemperature,
  formatWindClass,
} from './format/weather'
import { getMidpointMs } from './intervals'
import { getLocalDate, getMinuteOfDay } from './localDate'

/** "Updated 14:05", with the day when it is not today. */
export function formatUpdateTime(fetchedAt, nowMs, timeZone, locale) {
  const time = formatQuantity(describeClockReading(getMinuteOfDay(fetchedAt, timeZone), locale))
  const date = getLocalDate(fetchedAt, timeZone)
  const today = getLocalDate(nowMs, timeZone)
  if (date === today) return locale.t('weather.updated', { time })
  const day = formatAdjacentDay(date, today, locale) ?? formatDate(date, 'short', locale)
  return locale.t('weather.updatedOnDay', { day, time })
}

/** "2° to 13°" over the hours of `day`; empty when none has a temperature. */
export function formatTemperatureRange(day, hours, units, locale) {
  const temperaturesC = listKnownValues(listHoursWithin(hours, day), 'temperatureC')
  if (temperaturesC.length === 0) return ''
  return locale.t('weather.range', {
    low: formatTemperature(Math.min(...temperaturesC), units, locale),
    high: formatTemperature(Math.max(...temperaturesC), units, locale),
  })
}

/** The four StatStrip entries of one hour. Their label colors are the legend of the rings. */
export function describeWeatherStats(hour, temperatureRange, units, locale) {
  const describeStat = (name, quantity, detail) => ({
    label: locale.t(`weather.${name}`),
    labelColor: name,
    ...quantity,
    detail,
  })
  return [
    describeStat(
      'temperature',
      { value: formatTemperature(hour.temperatureC, units, locale) },
      temperatureRange
    ),
    describeStat(
      'precipitation',
      describePrecipitation(hour.precipitationMm, units, locale),
      formatPercentage('weather.chance', hour.precipitationProbability, locale)
    ),
    describeStat(
      'wind',
      describeWindSpeed(hour.windSpeedMs, units, locale),
      formatWindClass(hour.windSpeedMs, locale)
    ),
    describeStat(
      'humidity',
      describePercentage(hour.humidity),
      formatPercentage('weather.cloud', hour.cloudCover, locale)
    ),
  ]
}

function describeHourColumn(hour, day, units, locale) {
  const conditions = classifyConditions(hour)
  const { elevationDeg } = computeSunPosition(day.place, getMidpointMs(hour))
  const temperature = formatTemperature(hour.temperatureC, units, locale)
  const wind = formatQuantity(describeWindSpeed(hour.windSpeedMs, units, locale))
  return {
    startMs: hour.startMs,
    time: formatCompactTime(hour.startMs, day.timeZone, locale),
    conditions,
    icon: getConditionsIcon(conditions, isAboveHorizon(elevationDeg)),
    temperature,
    rainChance: formatPercentage('units.percent', hour.precipitationProbability, locale),
    wind,
    accessibilityLabel: joinLabel(
      formatTime(hour.startMs, day.timeZone, locale),
      conditions && locale.t(`weather.conditions.${conditions}`),
      temperature,
      formatPercentage('weather.rain', hour.precipitationProbability, locale),
      wind
    ),
  }
}

/** The hours of `day` that have a forecast; null when there is none. */
export function describeHourlyWeather(day, hours, units, locale) {
  const knownHours = listHoursWithin(hours, day).filter((hour) => hour.temperatureC !== null)
  if (knownHours.length === 0) return null
  const covered = { startMs: knownHours[0].startMs, endMs: knownHours.at(-1).endMs }
  const coveredMs = knownHours.reduce((sum, hour) => sum + hour.endMs - hour.startMs, 0)
  return {
    range: formatTemperatureRange(day, hours, units, locale),
    columns: knownHours.map((hour) => describeHourColumn(hour, day, units, locale)),
    firstLightIndex: Math.max(
      0,
      knownHours.findIndex(({ endMs }) => endMs > day.sunDay.civilDawn)
    ),
    coverageNote:
      coveredMs < day.endMs - day.startMs
        ? locale.t('weather.partial', { interval: formatInterval(covered, day, locale) })
        : null,
  }
}
