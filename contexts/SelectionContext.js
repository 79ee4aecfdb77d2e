import { createContext, use, useEffect, useRef, useState } from 'react'
import { clamp, useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { convertSpinAngleToTime, crossesDayEvent, findTimelineDay } from '../utils/dialTimeline'
import { useNowMs } from './ClockContext'
import { useServices } from './ServicesContext'
import { useSpin } from './SpinContext'

// Separate contexts, so a drag frame renders only the components that show the minute.
const SelectedTimeContext = createContext(null)
const SelectedDayContext = createContext(null)
const IsSpunContext = createContext(false)

function useEventHaptics(days, selectedMs, isSpun) {
  const { haptics } = useServices()
  const previousMsRef = useRef(selectedMs)
  useEffect(() => {
    if (isSpun && crossesDayEvent(days, previousMsRef.current, selectedMs)) haptics.playTick()
    previousMsRef.current = selectedMs
  }, [days, haptics, isSpun, selectedMs])
}

/** Mirrors the dial's position from the UI thread into React, as a time and a day. */
export function SelectionProvider({ children }) {
  const { days, minMs, maxMs, isSpun, spunAngle } = useSpin()
  const nowMs = useNowMs()
  const [spunAngleDeg, setSpunAngleDeg] = useState(null)

  useAnimatedReaction(
    () => (isSpun.value ? spunAngle.value : null),
    (angleDeg) => scheduleOnRN(setSpunAngleDeg, angleDeg)
  )

  const hasSelection = spunAngleDeg !== null
  const selectedMs = hasSelection
    ? clamp(convertSpinAngleToTime(days, spunAngleDeg), minMs, maxMs)
    : nowMs
  useEventHaptics(days, selectedMs, hasSelection)

  return (
    <IsSpunContext value={hasSelection}>
      <SelectedDayContext value={findTimelineDay(days, selectedMs)}>
        <SelectedTimeContext value={selectedMs}>{children}</SelectedTimeContext>
      </SelectedDayContext>
    </IsSpunContext>
  )
}

export function useSelectedMs() {
  return use(SelectedTimeContext)
}

export function useSelectedDay() {
  return use(SelectedDayContext)
}

export function useIsSpun() {
  return use(IsSpunContext)
}
