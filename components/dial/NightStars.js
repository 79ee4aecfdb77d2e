import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { getLayerOpacity } from '../../theme/sky'
import { Stars } from './Stars'

const FADE_RANGE_DEG = [-16, -7]

/** `elevation` is the shared value of the sun's elevation. */
export const NightStars = memo(function NightStars({ elevation, dialSize }) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: 1 - getLayerOpacity(FADE_RANGE_DEG, elevation.value),
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Stars dialSize={dialSize} />
    </Animated.View>
  )
})
