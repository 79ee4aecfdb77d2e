import { View } from 'react-native'
import Svg, { Circle, G } from 'react-native-svg'
import { useTheme } from '../../contexts/ThemeContext'
import { createRange } from '../../utils/collections'
import { useScreenMetrics } from '../useScreenMetrics'

const AREA_PER_STAR = 1100

/** A fixed pseudo-random sequence in [0, 1). */
function computeNoise(seed) {
  return Math.abs(Math.sin(seed * 91.7) * 4375.85) % 1
}

/** Stars across the screen's width, level with a centered dial and outside it, clear of text. */
export function Stars({ dialSize }) {
  const { colors } = useTheme()
  const { width } = useScreenMetrics()
  const stars = createRange(Math.round((width * dialSize) / AREA_PER_STAR))
    .map((index) => ({
      x: computeNoise(index + 0.1) * width,
      y: 2 + computeNoise(index + 0.4) * (dialSize - 4),
      brightness: computeNoise(index + 0.7) ** 2,
    }))
    .filter(({ x, y }) => Math.hypot(x - width / 2, y - dialSize / 2) > dialSize / 2)
  return (
    <View
      aria-hidden
      className='absolute top-0'
      style={{ left: (dialSize - width) / 2, width, pointerEvents: 'none' }}
    >
      <Svg width={width} height={dialSize}>
        <G fill={colors.thumb}>
          {stars.map(({ x, y, brightness }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={0.5 + brightness * 0.7}
              opacity={0.2 + brightness * 0.5}
            />
          ))}
        </G>
      </Svg>
    </View>
  )
}
