// A forecast is { placeId, latitude, longitude, fetchedAt, hours }. Its hours are consecutive.
import { HOUR_MS, MINUTE_MS } from '../astronomy/time'
import { computeDistanceKm } from './distance'
import { clipIntervals } from './intervals'

export const FORECAST_TTL_MS = 30 * MINUTE_MS

const MAX_FORECAST_DISTANCE_KM = 25
const RAIN_PROBABILITY_PERCENT = 50
const RAIN_AMOUNT_MM = 0.3
const OVERCAST_PERCENT = 80
const PARTLY_CLOUDY_PERCENT = 25

const MISSING_HOUR = Object.freeze({
  temperatureC: null,
  precipitationMm: null,
  precipitationProbability: null,
  windSpeedMs: null,
  humidity: null,
  uvIndex: null,
  cloudCover: null,
})

/** Whether `forecast` may be shown for `place`, however old it is. */
export function isForecastUsable(forecast, place, nowMs) {
  return (
    forecast !== null &&
    forecast.placeId === place?.id &&
    computeDistanceKm(forecast, place) <= MAX_FORECAST_DISTANCE_KM &&
    forecast.hours.at(-1).time + HOUR_MS > nowMs
  )
}

/** The time until `forecast` must be fetched again; 0 when it is absent, old or for elsewhere. */
export function getRemainingTtlMs(forecast, place, nowMs) {
  const isSamePoint =
    forecast?.latitude === place.latitude && forecast.longitude === place.longitude
  if (!isSamePoint || forecast.fetchedAt > nowMs) return 0
  return Math.max(0, forecast.fetchedAt + FORECAST_TTL_MS - nowMs)
}

/** The hour that contains `timeMs`. Outside the forecast, every value is null. */
export function getWeatherHour(hours, timeMs) {
  return hours[Math.floor((timeMs - hours[0]?.time) / HOUR_MS)] ?? MISSING_HOUR
}

/** The hours that overlap `range`, each with `startMs` and `endMs` clipped to it. */
export function listHoursWithin(hours, range) {
  const intervals = hours
    .filter(({ time }) => time > range.startMs - HOUR_MS && time < range.endMs)
    .map((hour) => ({ ...hour, startMs: hour.time, endMs: hour.time + HOUR_MS }))
  return clipIntervals(intervals, range)
}

export function listKnownValues(hours, field) {
  return hours.map((hour) => hour[field]).filter((value) => value !== null)
}

/** Returns "rainLikely", "overcast", "partlyCloudy" or "clear"; null when unknown. */
export function classifyConditions({ cloudCover, precipitationProbability, precipitationMm }) {
  const isRainLikely =
    precipitationProbability === null
      ? precipitationMm >= RAIN_AMOUNT_MM
      : precipitationProbability >= RAIN_PROBABILITY_PERCENT
  if (isRainLikely) return 'rainLikely'
  if (cloudCover === null) return null
  if (cloudCover >= OVERCAST_PERCENT) return 'overcast'
  return cloudCover >= PARTLY_CLOUDY_PERCENT ? 'partlyCloudy' : 'clear'
}

const DAY_ICONS = {
  clear: 'sunny',
  partlyCloudy: 'partly-sunny',
  overcast: 'cloudy',
  rainLikely: 'rainy',
}
const NIGHT_ICONS = { ...DAY_ICONS, clear: 'moon', partlyCloudy: 'cloudy-night' }

/** The Ionicons name for `conditions`; null when they are unknown. */
export function getConditionsIcon(conditions, isSunUp) {
  return (isSunUp ? DAY_ICONS : NIGHT_ICONS)[conditions] ?? null
}
