import { createContext, use, useEffect, useMemo } from 'react'
import {
  cancelAnimation,
  clamp,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { MINUTE_MS } from '../astronomy/time'
import {
  buildTimeline,
  convertSpinAngleToTime,
  convertTimeToSpinAngle,
  getSelectionLimits,
  getSpinEndMs,
  lookUpPositionDeg,
} from '../utils/dialTimeline'
import { getInstantMs, getMinuteOfDay } from '../utils/localDate'
import { useNowMs, useToday } from './ClockContext'
import { useAccess } from './EntitlementContext'
import { useIsForeground, useServices } from './ServicesContext'

const BACKGROUND_RESET_MS = 10 * MINUTE_MS
const GLIDE = { duration: 650, easing: Easing.out(Easing.cubic) }

const SpinContext = createContext(null)

/** Returns to the clock after a long time in the background, or once the selection is invalid. */
function useSpinReset({ spunAngle, isSpun, minAngleDeg, maxAngleDeg }) {
  const { clock } = useServices()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (isForeground) return undefined
    const backgroundStartMs = clock.getNowMs()
    return () => {
      if (clock.getNowMs() - backgroundStartMs >= BACKGROUND_RESET_MS) isSpun.value = false
    }
  }, [clock, isForeground, isSpun])

  useEffect(() => {
    if (spunAngle.value >= minAngleDeg && spunAngle.value <= maxAngleDeg) return
    cancelAnimation(spunAngle)
    isSpun.value = false
  }, [isSpun, maxAngleDeg, minAngleDeg, spunAngle])
}

/**
 * The dial's position on the UI thread. `angle` follows the clock until `isSpun` is set, and then
 * follows `spunAngle`. This context changes once a minute, never during a drag.
 */
export function SpinProvider({ place, children }) {
  const nowMs = useNowMs()
  const today = useToday(place.timeZone)
  const { days, elevationTable, azimuthTable } = useMemo(
    () => buildTimeline(place, today),
    [place, today]
  )
  const { minMs, maxMs } = getSelectionLimits(days, nowMs, useAccess().futureDays)
  const nowAngleDeg = convertTimeToSpinAngle(days, nowMs)

  const isSpun = useSharedValue(false)
  const spunAngle = useSharedValue(nowAngleDeg)
  const glideTargetMs = useSharedValue(null)
  const angle = useDerivedValue(() => (isSpun.value ? spunAngle.value : nowAngleDeg))
  const elevation = useDerivedValue(() => lookUpPositionDeg(elevationTable, angle.value))
  const azimuth = useDerivedValue(() => lookUpPositionDeg(azimuthTable, angle.value))

  const value = useMemo(() => {
    /** The caller checks access, so an action deferred by the Paywall has the full range. */
    function glideToTime(timeMs) {
      const targetMs = clamp(timeMs, minMs, getSpinEndMs(nowMs))
      const isNow = targetMs === nowMs
      spunAngle.value = angle.value
      isSpun.value = true
      spunAngle.value = withTiming(convertTimeToSpinAngle(days, targetMs), GLIDE, (isFinished) => {
        glideTargetMs.value = null
        if (isFinished && isNow) isSpun.value = false
      })
      // Set last, because replacing a running glide calls its callback.
      glideTargetMs.value = targetMs
    }

    /** Without an animation, so a screen reader announces the final value. */
    function jumpToTime(timeMs) {
      spunAngle.value = convertTimeToSpinAngle(days, timeMs)
      isSpun.value = true
    }

    /** The selected time, or during a glide the time at which it will end. */
    const getTargetMs = () => glideTargetMs.value ?? convertSpinAngleToTime(days, angle.value)

    function glideToDay({ date, timeZone }) {
      glideToTime(getInstantMs(date, getMinuteOfDay(getTargetMs(), timeZone), timeZone))
    }

    return {
      days,
      minMs,
      maxMs,
      minAngleDeg: convertTimeToSpinAngle(days, minMs),
      maxAngleDeg: convertTimeToSpinAngle(days, maxMs),
      angle,
      elevation,
      azimuth,
      isSpun,
      spunAngle,
      getTargetMs,
      glideToTime,
      glideToDay,
      jumpToTime,
      glideToNow: () => glideToTime(nowMs),
    }
  }, [angle, azimuth, days, elevation, glideTargetMs, isSpun, maxMs, minMs, nowMs, spunAngle])

  useSpinReset(value)

  return <SpinContext value={value}>{children}</SpinContext>
}

export function useSpin() {
  return use(SpinContext)
}
