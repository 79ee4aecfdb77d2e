import { estimateSolarPower, estimateUvIndex } from '../astronomy/irradiance'
import { findIntervals } from '../astronomy/search'
import { computeSunPosition } from '../astronomy/sunPosition'
import { MINUTE_MS } from '../astronomy/time'
import { getWeatherHour, listHoursWithin } from './forecast'

const UV_PROTECTION_INDEX = 3
const UV_SEARCH_STEP_MS = 15 * MINUTE_MS

/** The World Health Organization's exposure categories. */
export const UV_CATEGORIES = [
  { name: 'low', maxIndex: 2 },
  { name: 'moderate', maxIndex: 5 },
  { name: 'high', maxIndex: 7 },
  { name: 'veryHigh', maxIndex: 10 },
  { name: 'extreme', maxIndex: Infinity },
]

export function getUvCategory(uvIndex) {
  return UV_CATEGORIES.find(({ maxIndex }) => uvIndex <= maxIndex).name
}

/** Solar power and UV at `timeMs`, from the forecast `hours` where they have a value. */
export function computeExposure(place, timeMs, hours) {
  const { elevationDeg } = computeSunPosition(place, timeMs)
  const { cloudCover, uvIndex } = getWeatherHour(hours, timeMs)
  return {
    solarPower: Math.round(estimateSolarPower(elevationDeg, (cloudCover ?? 0) / 100)),
    isPowerForecast: cloudCover !== null,
    uvIndex: uvIndex === null ? estimateUvIndex(elevationDeg) : Math.round(uvIndex),
    isUvForecast: uvIndex !== null,
  }
}

/** The highest solar power of `day`. Within a forecast hour, it peaks closest to solar noon. */
export function findPeakPower(day, hours) {
  const { solarNoon } = day.sunDay
  const hourPeaksMs = listHoursWithin(hours, day).map(({ startMs, endMs }) =>
    Math.min(endMs - MINUTE_MS, Math.max(startMs, solarNoon))
  )
  const getPower = (timeMs) => computeExposure(day.place, timeMs, hours).solarPower
  return Math.max(...[solarNoon, ...hourPeaksMs].map(getPower))
}

/** From the first to the last instant of `day` with a UV index of 3 or more; null if none. */
export function findUvProtectionInterval(day, hours) {
  const isProtectionNeeded = (timeMs) =>
    computeExposure(day.place, timeMs, hours).uvIndex >= UV_PROTECTION_INDEX
  const intervals = findIntervals(isProtectionNeeded, day, UV_SEARCH_STEP_MS)
  if (intervals.length === 0) return null
  return { startMs: intervals[0].startMs, endMs: intervals.at(-1).endMs }
}
