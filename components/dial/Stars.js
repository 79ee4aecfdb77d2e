import { Circle, G } from 'react-native-svg'
import { useTheme } from '../../contexts/ThemeContext'
import { createRange } from '../../utils/collections'
import { DIAL_SIZE, NUMERAL_RADIUS } from '../../utils/dialGeometry'

/** A fixed pseudo-random sequence in [0, 1). */
function computeNoise(seed) {
  return Math.abs(Math.sin(seed * 91.7) * 4375.85) % 1
}

// Only the corners of the dial's square are free of text.
const STARS = createRange(190)
  .map((index) => ({
    x: (computeNoise(index + 0.1) - 0.5) * (DIAL_SIZE - 4),
    y: (computeNoise(index + 0.4) - 0.5) * (DIAL_SIZE - 4),
    brightness: computeNoise(index + 0.7),
  }))
  .filter(({ x, y }) => Math.hypot(x, y) > NUMERAL_RADIUS + 16)

export function Stars() {
  const { colors, isLight } = useTheme()
  return (
    <G fill={isLight ? colors.thumb : colors.text}>
      {STARS.map(({ x, y, brightness }) => (
        <Circle key={x} cx={x} cy={y} r={0.5 + brightness * 0.7} opacity={0.2 + brightness * 0.5} />
      ))}
    </G>
  )
}
