import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { useTheme } from '../../contexts/ThemeContext'
import { mixColors } from '../../theme/color'
import { SKY_SHARE_BEHIND_CARDS } from '../../theme/sky'

/** The fraction of the gradient's height at which the first card starts. */
export const CARDS_LOCATION = 0.78

const FADE_STOPS = [
  { location: 0.47, skyShare: 1 },
  { location: 0.55, skyShare: 0.93 },
  { location: 0.64, skyShare: 0.7 },
  { location: CARDS_LOCATION, skyShare: SKY_SHARE_BEHIND_CARDS },
  { location: 0.89, skyShare: 0.08 },
  { location: 1, skyShare: 0 },
]
const LOCATIONS = [0, ...FADE_STOPS.map(({ location }) => location)]

/** One of SKY_LAYERS, easing into the background. It fills its parent. */
export function SkyGradient({ layer }) {
  const { colors } = useTheme()
  const fadeColors = FADE_STOPS.map(({ skyShare }) =>
    mixColors(colors.background, colors[layer.bottom], skyShare)
  )
  return (
    <LinearGradient
      colors={[colors[layer.top], ...fadeColors]}
      locations={LOCATIONS}
      style={StyleSheet.absoluteFill}
    />
  )
}
