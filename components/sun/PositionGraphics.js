// The needles follow the dial on the UI thread.
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { RAD_PER_DEG } from '../../astronomy/angles'
import { useLocale } from '../../contexts/LocaleContext'
import { useSpin } from '../../contexts/SpinContext'
import { useTheme } from '../../contexts/ThemeContext'
import { ChartLabel } from '../ChartLabel'

/** Points right from (`x`, `y`) until the animated `style` rotates it. */
function Needle({ x, y, length, style }) {
  const frame = { position: 'absolute', left: x - length, top: y - 4, width: 2 * length }
  return (
    <Animated.View style={[frame, style]}>
      <View className='w-1/2 flex-row items-center self-end'>
        <View className='-mr-px h-0.5 flex-1 rounded-full bg-accent' />
        <View className='h-2 w-2 rounded-full bg-accent' />
      </View>
    </Animated.View>
  )
}

export function ElevationGraphic({ size }) {
  const { elevation } = useSpin()
  const length = size * 0.86
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-elevation.value}deg` }],
  }))
  // The horizon moves against the needle, which keeps both centered in the box.
  const horizonStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (size + length * Math.sin(elevation.value * RAD_PER_DEG)) / 2 }],
  }))
  return (
    <Animated.View style={horizonStyle}>
      <View className='ml-1 h-px bg-track' />
      <Needle x={4} y={0} length={length} style={needleStyle} />
    </Animated.View>
  )
}

export function AzimuthGraphic({ size }) {
  const { colors } = useTheme()
  const { azimuth } = useSpin()
  const [north] = useLocale().symbols.compassPoints
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${azimuth.value - 90}deg` }],
  }))
  return (
    <>
      <Svg width={size} height={size} viewBox='-22 -22 44 44'>
        <Circle r={18} fill='none' stroke={colors.track} strokeWidth={1.2} />
        <ChartLabel x={0} y={-10} size={9} fill={colors.muted}>
          {north}
        </ChartLabel>
      </Svg>
      <Needle x={size / 2} y={size / 2} length={size / 2} style={needleStyle} />
    </>
  )
}
