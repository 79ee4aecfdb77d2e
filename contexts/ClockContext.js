import { createContext, use, useCallback, useSyncExternalStore } from 'react'
import { MINUTE_MS } from '../astronomy/time'
import { getLocalDate } from '../utils/localDate'
import { useIsForeground, useServices } from './ServicesContext'

const ClockContext = createContext(null)

/** Ticks at the start of each minute, and not at all in the background. */
export function ClockProvider({ children }) {
  const { clock } = useServices()
  const isForeground = useIsForeground()

  const subscribe = useCallback(
    (listener) => {
      let timer
      function scheduleTick() {
        timer = setTimeout(handleTick, MINUTE_MS - (clock.getNowMs() % MINUTE_MS))
      }
      function handleTick() {
        scheduleTick()
        listener()
      }
      if (isForeground) scheduleTick()
      return () => clearTimeout(timer)
    },
    [clock, isForeground]
  )
  const getMinuteStartMs = () => Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS
  const nowMs = useSyncExternalStore(subscribe, getMinuteStartMs)

  return <ClockContext value={nowMs}>{children}</ClockContext>
}

/** The start of the current minute. */
export function useNowMs() {
  return use(ClockContext)
}

export function useToday(timeZone) {
  return getLocalDate(useNowMs(), timeZone)
}
