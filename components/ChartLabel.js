import { memo } from 'react'
import { Text } from 'react-native-svg'
import { FONTS } from '../theme/tokens'

// Half the height of Outfit's digits, in ems.
const BASELINE_SHIFT = 0.35

/** SVG text centered on (`x`, `y`). */
export const ChartLabel = memo(function ChartLabel({ x, y, size = 11, fill, children }) {
  return (
    <Text
      x={x}
      y={y + size * BASELINE_SHIFT}
      fill={fill}
      fontFamily={FONTS.medium}
      fontSize={size}
      textAnchor='middle'
    >
      {children}
    </Text>
  )
})
