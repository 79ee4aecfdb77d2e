import { createContext, use, useEffect, useRef, useState } from 'react'
import { clamp, useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { convertSpinAngleToTime, crossesDayEvent, findTimelineDay } from '../utils/dialTimeline'
import { createEmitter } from '../utils/emitter'
import { useNowMs } from './ClockContext'
import { useServices } from './ServicesContext'
import { useSpin } from './SpinContext'

const AngleStoreContext = createContext(null)
const SelectedDayContext = createContext(null)
const IsSpunContext = createContext(false)

/**
 * Holds the spun angle, or null while the dial follows the clock. As a context value, it would
 * make React walk the whole screen on every drag frame.
 */
function createAngleStore() {
  const { emit, subscribe } = createEmitter()
  let angleDeg = null
  return {
    subscribe,
    getAngle: () => angleDeg,
    setAngle(value) {
      if (value === angleDeg) return
      angleDeg = value
      emit(value)
    },
  }
}

function useSelection() {
  const store = use(AngleStoreContext)
  const { days, minMs, maxMs } = useSpin()
  const nowMs = useNowMs()
  // Unlike useSyncExternalStore, state lets React skip frames when the JavaScript thread lags.
  const [angleDeg, setAngleDeg] = useState(store.getAngle)
  useEffect(() => {
    setAngleDeg(store.getAngle())
    return store.subscribe(setAngleDeg)
  }, [store])
  const isSpun = angleDeg !== null
  return {
    isSpun,
    selectedMs: isSpun ? clamp(convertSpinAngleToTime(days, angleDeg), minMs, maxMs) : nowMs,
  }
}

function useEventHaptics(days, selectedMs, isSpun) {
  const { haptics } = useServices()
  const previousMsRef = useRef(selectedMs)
  useEffect(() => {
    if (isSpun && crossesDayEvent(days, previousMsRef.current, selectedMs)) haptics.playTick()
    previousMsRef.current = selectedMs
  }, [days, haptics, isSpun, selectedMs])
}

function SelectedDayProvider({ children }) {
  const { days } = useSpin()
  const { isSpun, selectedMs } = useSelection()
  useEventHaptics(days, selectedMs, isSpun)
  return (
    <IsSpunContext value={isSpun}>
      <SelectedDayContext value={findTimelineDay(days, selectedMs)}>{children}</SelectedDayContext>
    </IsSpunContext>
  )
}

/** Mirrors the dial's position from the UI thread into React, as a time and a day. */
export function SelectionProvider({ children }) {
  const { isSpun, spunAngle } = useSpin()
  const [store] = useState(createAngleStore)
  const { setAngle } = store
  useAnimatedReaction(
    () => (isSpun.value ? spunAngle.value : null),
    (angleDeg) => scheduleOnRN(setAngle, angleDeg)
  )
  return (
    <AngleStoreContext value={store}>
      <SelectedDayProvider>{children}</SelectedDayProvider>
    </AngleStoreContext>
  )
}

/** Renders the caller on every drag frame. */
export function useSelectedMs() {
  return useSelection().selectedMs
}

export function useSelectedDay() {
  return use(SelectedDayContext)
}

export function useIsSpun() {
  return use(IsSpunContext)
}
