import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { isAboveHorizon } from '../../astronomy/sunEvents'
import { useSpin } from '../../contexts/SpinContext'
import { SunDisk } from './SunDisk'

function SunState({ isUp, ...props }) {
  const { elevation } = useSpin()
  const visibilityStyle = useAnimatedStyle(() => {
    const isSunUp = isAboveHorizon(elevation.value)
    return { opacity: isSunUp === isUp ? 1 : 0 }
  })
  return (
    <Animated.View style={[StyleSheet.absoluteFill, visibilityStyle]}>
      <SunDisk isUp={isUp} {...props} />
    </Animated.View>
  )
}

/** A SunDisk that follows the selected time across the horizon without a render. */
export function LiveSunDisk(props) {
  return (
    <>
      <SunState isUp={false} {...props} />
      <SunState isUp {...props} />
    </>
  )
}
