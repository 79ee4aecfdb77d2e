import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react'
import { FORECAST_TTL_MS, getRemainingTtlMs, isForecastUsable } from '../utils/forecast'
import { useNowMs } from './ClockContext'
import { usePlaces } from './PlacesContext'
import { useIsForeground, useServices, useStoredState } from './ServicesContext'

const RATE_LIMIT_RETRY_MS = 60_000
const MAX_RATE_LIMIT_RETRY_COUNT = 3
const NO_HOURS = []

const WeatherContext = createContext(null)

/** Fetches whenever the cache has expired while the app is in the foreground. */
function useForecastPolling({ id, latitude, longitude }) {
  const { refresh, storage, clock, logger } = useServices()
  const isForeground = useIsForeground()
  const [failedPlaceId, setFailedPlaceId] = useState(null)
  const [manualRetryCount, setManualRetryCount] = useState(0)

  useEffect(() => {
    if (!id || !isForeground) return undefined
    const place = { id, latitude, longitude }
    let isCancelled = false
    let timer

    function schedulePoll(delayMs, retryCount = 0) {
      if (!isCancelled) timer = setTimeout(() => pollForecast(retryCount), delayMs)
    }

    async function pollForecast(retryCount) {
      const remainingMs = getRemainingTtlMs(storage.getState().forecast, place, clock.getNowMs())
      try {
        if (remainingMs === 0) await refresh.refreshForecast(place)
        if (!isCancelled) setFailedPlaceId(null)
        schedulePoll(remainingMs || FORECAST_TTL_MS)
      } catch (error) {
        logger.warn(error)
        if (!isCancelled) setFailedPlaceId(id)
        const canRetry = error.code === 'rateLimited' && retryCount < MAX_RATE_LIMIT_RETRY_COUNT
        if (canRetry) schedulePoll(RATE_LIMIT_RETRY_MS, retryCount + 1)
        else schedulePoll(FORECAST_TTL_MS)
      }
    }

    setFailedPlaceId(null)
    pollForecast(0)
    return () => {
      isCancelled = true
      clearTimeout(timer)
    }
  }, [id, latitude, longitude, isForeground, manualRetryCount, clock, logger, refresh, storage])

  const retryForecast = useCallback(() => setManualRetryCount((count) => count + 1), [])
  return { hasFailed: failedPlaceId === id, retryForecast }
}

export function WeatherProvider({ children }) {
  const { activePlace } = usePlaces()
  const storedForecast = useStoredState('forecast')
  const forecast = isForecastUsable(storedForecast, activePlace, useNowMs()) ? storedForecast : null
  const { hasFailed, retryForecast } = useForecastPolling(activePlace ?? {})

  const value = useMemo(() => {
    const [normalStatus, failedStatus] = forecast ? ['loaded', 'stale'] : ['loading', 'unavailable']
    return {
      status: hasFailed ? failedStatus : normalStatus,
      hours: forecast?.hours ?? NO_HOURS,
      fetchedAt: forecast?.fetchedAt ?? null,
      retryForecast,
    }
  }, [forecast, hasFailed, retryForecast])

  return <WeatherContext value={value}>{children}</WeatherContext>
}

/** The active place's forecast. `status` is "loading", "loaded", "stale" or "unavailable". */
export function useWeather() {
  return use(WeatherContext)
}
