import { CodedError } from '../utils/errors'
import { FORECAST_VARIABLES, parseForecast } from '../utils/forecastParser'
import { applyTimeout } from '../utils/promises'

const DEFAULT_ORIGIN = 'https://api.open-meteo.com'
const REQUEST_TIMEOUT_MS = 10_000

function buildForecastUrl({ latitude, longitude }, origin, apiKey) {
  const query = new URLSearchParams({
    // Two decimals locate the user to about a kilometre.
    latitude: latitude.toFixed(2),
    longitude: longitude.toFixed(2),
    hourly: FORECAST_VARIABLES.map(({ name }) => name).join(),
    wind_speed_unit: 'ms',
    // Local timestamps are wrong after a clock change and in zones with a fractional offset.
    timezone: 'GMT',
    timeformat: 'unixtime',
    // From 00:00 on a 25-hour day to 120 hours after the cache expires.
    past_hours: '25',
    forecast_hours: '123',
    ...(apiKey ? { apikey: apiKey } : null),
  })
  return `${origin}/v1/forecast?${query}`
}

/** The Open-Meteo client. `origin` and `apiKey` select the paid plan. */
export function createWeatherClient({ fetch, origin = DEFAULT_ORIGIN, apiKey }) {
  const pendingRequests = new Map()

  async function requestForecast(url, signal) {
    const response = await fetch(url, { signal })
    if (!response.ok) {
      const code = response.status === 429 ? 'rateLimited' : 'httpStatus'
      throw new CodedError(code, `forecast request failed with status ${response.status}`)
    }
    return parseForecast(await response.json())
  }

  return {
    /** Concurrent calls for the same coordinates share one request. */
    fetchForecast(place) {
      const url = buildForecastUrl(place, origin, apiKey)
      if (!pendingRequests.has(url)) {
        const controller = new AbortController()
        const request = applyTimeout(requestForecast(url, controller.signal), REQUEST_TIMEOUT_MS)
        const releaseRequest = () => {
          controller.abort()
          pendingRequests.delete(url)
        }
        pendingRequests.set(url, request.finally(releaseRequest))
      }
      return pendingRequests.get(url)
    },
  }
}
