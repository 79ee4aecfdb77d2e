import Svg, { Rect } from 'react-native-svg'
import { useTheme } from '../../contexts/ThemeContext'
import { createRange } from '../../utils/collections'
import { UV_CATEGORIES } from '../../utils/sunExposure'

export const POWER_BAR_COUNT = 6

const VIEW_BOX = '-22 -22 44 44'
const UV_COLORS = ['scaleCool', 'scaleMild', 'scaleWarm', 'scaleHot', 'scaleFrigid']

/** `value` is the number of lit bars. */
export function PowerGraphic({ value, size }) {
  const { colors } = useTheme()
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      {createRange(POWER_BAR_COUNT).map((index) => (
        <Rect
          key={index}
          x={index * 6.5 - 17}
          y={10 - index * 5.5}
          width={4.5}
          height={6 + index * 5.5}
          rx={2.2}
          fill={index < value ? colors.accent : colors.track}
        />
      ))}
    </Svg>
  )
}

/** `value` is the name of the UV category. */
export function UvGraphic({ value, size }) {
  const { colors } = useTheme()
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      {UV_CATEGORIES.map(({ name }, index) => (
        <Rect
          key={name}
          x={2}
          y={11 - index * 7.2}
          width={17}
          height={5}
          rx={2.5}
          fill={colors[UV_COLORS[index]]}
          fillOpacity={name === value ? 1 : 0.28}
        />
      ))}
    </Svg>
  )
}
