import { HOUR_MS } from '../../astronomy/time'
import { createRange } from '../../utils/collections'

const FORECAST_HOUR_COUNT = 148

function listHourStarts(nowMs) {
  const firstMs = (Math.floor(nowMs / HOUR_MS) - 25) * HOUR_MS
  return createRange(FORECAST_HOUR_COUNT).map((index) => firstMs + index * HOUR_MS)
}

/** An Open-Meteo body in which each value follows from its row's UTC hour. */
export function buildForecastBody(nowMs) {
  const timesMs = listHourStarts(nowMs)
  const mapHours = (getValue) => timesMs.map((timeMs) => getValue(new Date(timeMs).getUTCHours()))
  return {
    utc_offset_seconds: 0,
    hourly: {
      time: timesMs.map((timeMs) => timeMs / 1000),
      temperature_2m: mapHours((hour) => hour),
      precipitation: mapHours((hour) => hour / 10),
      precipitation_probability: mapHours((hour) => hour),
      wind_speed_10m: mapHours((hour) => hour / 2),
      relative_humidity_2m: mapHours((hour) => 50 + hour),
      uv_index: mapHours((hour) => (hour > 9 && hour <= 14 ? 6 : 0)),
      cloud_cover: mapHours(() => 100),
    },
  }
}

/** Parsed hours around `nowMs`. `getValues(timeMs)` overrides the defaults of one hour. */
export function buildWeatherHours(nowMs, getValues = () => ({})) {
  return listHourStarts(nowMs).map((time) => ({
    time,
    temperatureC: 13,
    precipitationMm: 0,
    precipitationProbability: 0,
    windSpeedMs: 3,
    humidity: 50,
    uvIndex: 1,
    cloudCover: 0,
    ...getValues(time),
  }))
}

export function createResponse(body, status = 200) {
  const text = typeof body === 'string' ? body : JSON.stringify(body)
  return { ok: status === 200, status, json: async () => JSON.parse(text) }
}
