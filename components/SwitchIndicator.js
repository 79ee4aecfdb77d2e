import { StyleSheet } from 'react-native'
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated'
import { useTheme } from '../contexts/ThemeContext'

const THUMB_TRAVEL = 18

const styles = StyleSheet.create({
  track: { width: 46, height: 28, borderRadius: 14, padding: 2 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
})

/** The look of a switch. The row around it is the control, which gives a larger touch target. */
export function SwitchIndicator({ isOn }) {
  const { track, switchOn, thumb } = useTheme().colors
  const progress = useDerivedValue(() => withTiming(isOn ? 1 : 0, { duration: 160 }))
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.value, [0, 1], [track, switchOn]),
  }))
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.value * THUMB_TRAVEL }],
  }))
  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumb }, thumbStyle]} />
    </Animated.View>
  )
}
