// Every callback here runs on the UI thread and may call only worklets.
import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'
import { wrapDegrees } from '../../astronomy/angles'
import { convertTouchToPolar } from '../../utils/dialGeometry'
import { createDiskPan } from '../dial/createDiskPan'
import { NORTH_ANGLE_DEG } from './CompassFace'

const MIN_TOUCH_RADIUS = 40

/** Calls `onChange(bearingDeg)` with the whole degree under the finger. */
export function useCompassGesture(size, onChange) {
  return useMemo(() => {
    const followTouch = (event) => {
      'worklet'
      const { angleDeg, radius } = convertTouchToPolar(event, size)
      if (radius < MIN_TOUCH_RADIUS) return
      scheduleOnRN(onChange, wrapDegrees(Math.round(angleDeg - NORTH_ANGLE_DEG)))
    }
    return Gesture.Race(
      createDiskPan(size).withTestId('compass-pan').onUpdate(followTouch),
      Gesture.Tap().maxDistance(10).onStart(followTouch)
    )
  }, [onChange, size])
}
