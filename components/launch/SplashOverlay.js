import { hide as hideNativeSplash } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { DEFAULT_THEME } from '../../theme/themes'
import { LOGO_DIAL } from '../../utils/dialArcs'
import { MiniDial } from '../dial/MiniDial'

// The `imageWidth` of the native splash in app.config.js, so the handover is invisible.
const LOGO_SIZE = 160

const { colors } = DEFAULT_THEME
const OVERLAY_STYLE = {
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: colors.background,
  pointerEvents: 'none',
}

/** Starts on the native splash's frame, then zooms and fades. It never blocks a touch. */
export function SplashOverlay({ isLeaving }) {
  const [isFinished, setIsFinished] = useState(false)
  const progress = useSharedValue(0)
  const exitStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value,
    transform: [{ scale: 1 + progress.value * 0.6 }],
  }))

  useEffect(() => {
    if (!isLeaving) return
    hideNativeSplash()
    progress.set(withTiming(1, { duration: 350 }, () => scheduleOnRN(setIsFinished, true)))
  }, [isLeaving, progress])

  if (isFinished) return null
  return (
    <Animated.View style={[StyleSheet.absoluteFill, OVERLAY_STYLE, exitStyle]}>
      <MiniDial {...LOGO_DIAL} colors={colors} size={LOGO_SIZE} />
    </Animated.View>
  )
}
