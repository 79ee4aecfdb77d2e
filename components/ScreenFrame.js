import { LinearGradient } from 'expo-linear-gradient'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../contexts/ThemeContext'

const TINT_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, height: 320 }

function TopTint() {
  const { colors } = useTheme()
  return <LinearGradient colors={[colors.backgroundTop, colors.background]} style={TINT_STYLE} />
}

/** Keeps `children` below the status bar, while `backdrop` extends under it. */
export function ScreenFrame({ backdrop = <TopTint />, children }) {
  const insets = useSafeAreaInsets()
  return (
    <View className='flex-1 overflow-hidden bg-background' style={{ paddingTop: insets.top }}>
      {backdrop}
      {children}
    </View>
  )
}
