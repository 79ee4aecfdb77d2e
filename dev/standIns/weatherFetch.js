import { buildSampleForecast } from './sampleForecast'

export const WEATHER_MODES = ['sample', 'gaps', 'extreme', 'rate-limited', 'offline', 'slow']

const SLOW_RESPONSE_MS = 6000
const RATE_LIMIT_BODY = { error: true, reason: 'Minutely API request limit exceeded.' }

const EXTREME_VALUES = {
  temperature_2m: (index) => -40 + (85 * (index % 24)) / 23,
  precipitation: (index) => [0, 0.1, 1, 4, 12, 45][index % 6],
  wind_speed_10m: (index) => 17 + 17 * Math.sin(index / 2),
}

/** Each returns the replacement for the `value` of the variable `name` in row `index`. */
const VALUE_TRANSFORMS = {
  gaps: (name, value, index) => (index % 24 < 4 ? null : value),
  extreme: (name, value, index) => EXTREME_VALUES[name]?.(index) ?? value,
}

function transformValues(body, transformValue) {
  const columns = Object.entries(body.hourly).map(([name, values]) => [
    name,
    name === 'time' ? values : values.map((value, index) => transformValue(name, value, index)),
  ])
  return { ...body, hourly: Object.fromEntries(columns) }
}

/** A `fetch` that answers like Open-Meteo. `mode` is one of WEATHER_MODES. */
export function createFakeWeatherFetch({ mode, clock }) {
  return async (url) => {
    if (mode === 'offline') throw new TypeError('Network request failed')
    if (mode === 'rate-limited')
      return { ok: false, status: 429, json: async () => RATE_LIMIT_BODY }
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS))
    const sample = buildSampleForecast(new URL(url).searchParams, clock.getNowMs())
    const body = mode in VALUE_TRANSFORMS ? transformValues(sample, VALUE_TRANSFORMS[mode]) : sample
    return { ok: true, status: 200, json: async () => body }
  }
}
