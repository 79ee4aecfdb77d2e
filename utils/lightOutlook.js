import { classifyConditions, listHoursWithin, listKnownValues } from './forecast'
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
