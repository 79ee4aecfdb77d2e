import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSpin } from '../../contexts/SpinContext'
import { DIAL_SIZE, getMiddleRadius, RINGS } from '../../utils/dialGeometry'
import { LiveSunDisk } from './LiveSunDisk'

const HAND = { inner: RINGS.humidity.inner - 4, outer: RINGS.precipitation.outer }

/** Drawn at midnight and rotated on the UI thread. `nudgeAngle` is the feedback at a limit. */
export function SunMarker({ size, hasRings, nudgeAngle }) {
  const { angle } = useSpin()
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(angle.value % 360) + nudgeAngle.value}deg` }],
  }))
  const scale = size / DIAL_SIZE
  const center = size / 2
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, rotationStyle]}>
      {hasRings && (
        <View
          className='absolute w-[1.5px] rounded-full bg-text'
          style={{
            left: center - 0.75,
            top: center + HAND.inner * scale,
            height: (HAND.outer - HAND.inner) * scale,
          }}
        />
      )}
      <LiveSunDisk
        x={center}
        y={center + getMiddleRadius(hasRings ? RINGS.narrowPhase : RINGS.phase) * scale}
        radius={(hasRings ? 12 : 16) * scale}
      />
    </Animated.View>
  )
}
