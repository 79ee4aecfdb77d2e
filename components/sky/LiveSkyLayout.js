import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSpin } from '../../contexts/SpinContext'
import { getLayerOpacity, SKY_LAYERS } from '../../theme/sky'
import { ScreenFrame } from '../ScreenFrame'
import { CARDS_LOCATION, SkyGradient } from './SkyGradient'

const ESTIMATED_HEADER_HEIGHT = 500

/** Cross-fading fixed gradients keeps the sky on the UI thread. */
function SkyLayer({ layer }) {
  const { elevation } = useSpin()
  const { fadeRangeDeg } = layer
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: getLayerOpacity(fadeRangeDeg, elevation.value),
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <SkyGradient layer={layer} />
    </Animated.View>
  )
}

/** A scrolling screen whose `header` stands on the sky of the selected time. */
export function LiveSkyLayout({ header, scrollRef, children }) {
  const insets = useSafeAreaInsets()
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT)
  const scrollY = useSharedValue(0)
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollY.value = event.contentOffset.y
  })
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(0, scrollY.value) }],
  }))
  const height = (insets.top + headerHeight) / CARDS_LOCATION

  const sky = (
    <Animated.View
      style={[{ position: 'absolute', top: 0, left: 0, right: 0, height }, scrollStyle]}
    >
      {SKY_LAYERS.map((layer) => (
        <SkyLayer key={layer.name} layer={layer} />
      ))}
    </Animated.View>
  )
  return (
    <ScreenFrame backdrop={sky}>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom: 16 }}
      >
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
        {children}
      </Animated.ScrollView>
    </ScreenFrame>
  )
}
