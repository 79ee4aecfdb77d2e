import { classifyConditions, listHoursWithin, listKnownValues } from './forecast'
import { formatAdjacentDay, formatWeekday } from './format/dates'
import { capitalizeText, joinDetails } from './format/text'
import { formatInterval } from './format/times'
import { formatPercentage } from './format/weather'
import { clipIntervals } from './intervals'
import { listGoldenHours } from './lightPhases'
import { addDays } from './localDate'

function computeMeanCloudCover(hours) {
  const knownHours = hours.filter(({ cloudCover }) => cloudCover !== null)
  if (knownHours.length === 0) return null
  const sumWeighted = (getValue) =>
    knownHours.reduce((sum, hour) => sum + getValue(hour) * (hour.endMs - hour.startMs), 0)
  return Math.round(sumWeighted((hour) => hour.cloudCover) / sumWeighted(() => 1))
}

function findHighestValue(hours, field) {
  const values = listKnownValues(hours, field)
  return values.length > 0 ? Math.max(...values) : null
}

function summarizeWeather(hours) {
  const weather = {
    cloudCover: computeMeanCloudCover(hours),
    precipitationProbability: findHighestValue(hours, 'precipitationProbability'),
    precipitationMm: findHighestValue(hours, 'precipitationMm'),
  }
  return { ...weather, conditions: classifyConditions(weather) }
}

/**
 * The golden hours of `days` that overlap `range`, each with its time-weighted cloud cover and
 * highest chance of rain. `visible` is the part of the golden hour within `range`.
 */
export function buildLightOutlook(days, range, hours) {
  const [{ place, date: today }] = days
  // Yesterday evening's golden hour can run past midnight.
  const dates = [addDays(today, -1), ...days.map(({ date }) => date)]
  return listGoldenHours(place, dates).flatMap((goldenHour) =>
    clipIntervals([goldenHour], range).map((visible) => ({
      ...goldenHour,
      visible,
      ...summarizeWeather(listHoursWithin(hours, visible)),
    }))
  )
}

/** The text of one entry. `conditions` and `figures` are empty without a forecast. */
export function describeOutlookEntry(entry, today, locale) {
  const { t } = locale
  const { date, period, cloudCover, precipitationProbability } = entry
  const day = formatAdjacentDay(date, today.date, locale) ?? formatWeekday(date, locale)
  const titleKey = date === today.date ? 'outlook.today' : 'outlook.otherDay'
  return {
    title: capitalizeText(t(`${titleKey}.${period}`, { day })),
    times: formatInterval(entry, { date, timeZone: today.timeZone }, locale),
    conditions: entry.conditions ? t(`weather.conditions.${entry.conditions}`) : '',
    figures: joinDetails(
      cloudCover !== null && formatPercentage('weather.cloud', cloudCover, locale),
      precipitationProbability !== null &&
        formatPercentage('weather.rain', precipitationProbability, locale)
    ),
  }
}
