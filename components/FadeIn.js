import { useEffect } from 'react'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

const DURATION_MS = 280

/** Fades its children in once, on mount, while they move up by `riseDistance`. */
export function FadeIn({ delayMs = 0, riseDistance = 12, style, children }) {
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: opacity.value,
    transform: [{ translateY: riseDistance - riseDistance * opacity.value }],
  }))

  useEffect(() => {
    opacity.set(withDelay(delayMs, withTiming(1, { duration: DURATION_MS })))
  }, [delayMs, opacity])

  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>
}
