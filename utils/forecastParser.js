import { CodedError } from './errors'

const HOUR_SEC = 3600

/**
 * Open-Meteo's variables. One with a `rowOffset` of 1 describes the hour before its timestamp, so
 * the hour from 14:00 reads it from the 15:00 row.
 */
export const FORECAST_VARIABLES = [
  { name: 'temperature_2m', field: 'temperatureC', rowOffset: 0 },
  { name: 'precipitation', field: 'precipitationMm', rowOffset: 1 },
  { name: 'precipitation_probability', field: 'precipitationProbability', rowOffset: 1 },
  { name: 'wind_speed_10m', field: 'windSpeedMs', rowOffset: 0 },
  { name: 'relative_humidity_2m', field: 'humidity', rowOffset: 0 },
  { name: 'uv_index', field: 'uvIndex', rowOffset: 1 },
  { name: 'cloud_cover', field: 'cloudCover', rowOffset: 0 },
]

function assertValid(condition, message) {
  if (!condition) throw new CodedError('invalidForecast', message)
}

function validateHourly(hourly) {
  const times = hourly?.time
  assertValid(Array.isArray(times) && times.length > 0, 'hourly.time must be a non-empty array')
  assertValid(
    times.every((time, index) => Number.isInteger(time) && time === times[0] + index * HOUR_SEC),
    'hourly.time must hold consecutive hours in Unix seconds'
  )
  for (const { name } of FORECAST_VARIABLES) {
    const values = hourly[name]
    assertValid(
      Array.isArray(values) && values.length === times.length,
      `hourly.${name} must be an array of length ${times.length}`
    )
    assertValid(
      values.every((value) => value === null || Number.isFinite(value)),
      `hourly.${name} must hold only numbers and nulls`
    )
  }
  assertValid(
    FORECAST_VARIABLES.some(({ name }) => hourly[name].some(Number.isFinite)),
    'hourly must hold at least one value that is not null'
  )
}

/** Converts a parsed response body to WeatherHour values. Throws a CodedError if it is invalid. */
export function parseForecast(body) {
  const hourly = body?.hourly
  validateHourly(hourly)
  return hourly.time.map((timeSec, index) => {
    const hour = { time: timeSec * 1000 }
    for (const { name, field, rowOffset } of FORECAST_VARIABLES) {
      hour[field] = hourly[name][index + rowOffset] ?? null
    }
    return hour
  })
}
