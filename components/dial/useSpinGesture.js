// Every callback here runs on the UI thread and may call only worklets.
import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { cancelAnimation, clamp, useSharedValue, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { wrapSignedDegrees } from '../../astronomy/angles'
import { useSpin } from '../../contexts/SpinContext'
import { computeAngularVelocity, convertTouchToPolar, RINGS } from '../../utils/dialGeometry'
import { createDiskPan, TOUCH_RADIUS } from './createDiskPan'

const TAP_MIN_RADIUS = RINGS.phase.inner - 16
// Inside this radius a small move is a large angle, so rotation is damped.
const FULL_GAIN_RADIUS = 48
// Lets the user stop on the last minute without reaching the limit.
const LIMIT_OVERSHOOT_DEG = 5
const MIN_FLING_DEG_PER_SEC = 90
const MAX_FLING_DEG_PER_SEC = 1800

/** `onLimit(direction, isCoasting)` is called once a gesture; `onTap(angleDeg)` for a ring tap. */
export function useSpinGesture({ size, onLimit, onTap }) {
  const { angle, isSpun, spunAngle, minAngleDeg, maxAngleDeg } = useSpin()
  const touchAngle = useSharedValue(0)
  const overshoot = useSharedValue(0)
  const hasReachedLimit = useSharedValue(false)
  const isCoasting = useSharedValue(false)
  const hasStoppedCoasting = useSharedValue(false)

  return useMemo(() => {
    const pan = createDiskPan(size)
      .withTestId('dial-pan')
      .onBegin((event) => {
        'worklet'
        const touch = convertTouchToPolar(event, size)
        hasStoppedCoasting.value = isCoasting.value && touch.radius <= TOUCH_RADIUS
        if (hasStoppedCoasting.value) cancelAnimation(spunAngle)
        touchAngle.value = touch.angleDeg
        overshoot.value = 0
        hasReachedLimit.value = false
      })
      .onStart(() => {
        'worklet'
        if (!isSpun.value) spunAngle.value = angle.value
        isSpun.value = true
      })
      .onUpdate((event) => {
        'worklet'
        const touch = convertTouchToPolar(event, size)
        const gain = Math.min(1, touch.radius / FULL_GAIN_RADIUS)
        const targetDeg =
          spunAngle.value + wrapSignedDegrees(touch.angleDeg - touchAngle.value) * gain
        const clampedDeg = clamp(targetDeg, minAngleDeg, maxAngleDeg)
        touchAngle.value = touch.angleDeg
        spunAngle.value = clampedDeg
        overshoot.value = targetDeg === clampedDeg ? 0 : overshoot.value + targetDeg - clampedDeg
        if (hasReachedLimit.value || Math.abs(overshoot.value) < LIMIT_OVERSHOOT_DEG) return
        hasReachedLimit.value = true
        scheduleOnRN(onLimit, Math.sign(overshoot.value), false)
      })
      .onEnd((event, isSuccessful) => {
        'worklet'
        const velocity = computeAngularVelocity(event, size)
        const isFling = isSuccessful && Math.abs(velocity) >= MIN_FLING_DEG_PER_SEC
        if (!isFling || (hasReachedLimit.value && overshoot.value !== 0)) return
        const config = {
          velocity: clamp(velocity, -MAX_FLING_DEG_PER_SEC, MAX_FLING_DEG_PER_SEC),
          clamp: [minAngleDeg, maxAngleDeg],
        }
        isCoasting.value = true
        spunAngle.value = withDecay(config, (isFinished) => {
          isCoasting.value = false
          const isAtLimit = spunAngle.value === (velocity > 0 ? maxAngleDeg : minAngleDeg)
          if (isFinished && isAtLimit) scheduleOnRN(onLimit, Math.sign(velocity), true)
        })
      })

    const tap = Gesture.Tap()
      .withTestId('dial-tap')
      .maxDistance(10)
      .onEnd((event, isSuccessful) => {
        'worklet'
        const { angleDeg, radius } = convertTouchToPolar(event, size)
        const isOnRing = radius >= TAP_MIN_RADIUS && radius <= TOUCH_RADIUS
        if (isSuccessful && isOnRing && !hasStoppedCoasting.value) scheduleOnRN(onTap, angleDeg)
      })

    return Gesture.Race(pan, tap)
  }, [
    angle,
    hasReachedLimit,
    hasStoppedCoasting,
    isCoasting,
    isSpun,
    maxAngleDeg,
    minAngleDeg,
    onLimit,
    onTap,
    overshoot,
    size,
    spunAngle,
    touchAngle,
  ])
}
