import { Pressable } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

const PRESSED_SCALE = 0.96
const SPRING = { duration: 160, dampingRatio: 0.8 }

/** `style` lays out the control, and `className` styles its surface. */
export function SpringPressable({ style, role = 'button', ...props }) {
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }))
  return (
    <Animated.View style={[style, scaleStyle]}>
      <Pressable
        role={role}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        {...props}
      />
    </Animated.View>
  )
}
