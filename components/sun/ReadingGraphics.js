import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Rect } from 'react-native-svg'
import { RAD_PER_DEG } from '../../astronomy/angles'
import { useLocale } from '../../contexts/LocaleContext'
import { useTheme } from '../../contexts/ThemeContext'
import { createRange } from '../../utils/collections'
import { UV_CATEGORIES } from '../../utils/sunReadings'
import { ChartLabel } from '../ChartLabel'

export const POWER_BAR_COUNT = 6

const VIEW_BOX = '-22 -22 44 44'
const UV_COLORS = ['scaleCool', 'scaleMild', 'scaleWarm', 'scaleHot', 'scaleFrigid']
const NEEDLE_TIP = <View className='absolute -right-1 -top-[3px] h-2 w-2 rounded-full bg-accent' />
const HORIZON_LINE = <View className='absolute left-1 right-0 top-1/2 h-px bg-track' />

/** A rotated view, which costs less per drag frame than redrawing an SVG. 0° points right. */
function Needle({ x, y, length, angleDeg }) {
  const rotation = { transformOrigin: 'left', transform: [{ rotate: `${angleDeg}deg` }] }
  return (
    <View
      className='absolute h-0.5 rounded-full bg-accent'
      style={{ left: x, top: y - 1, width: length, ...rotation }}
    >
      {NEEDLE_TIP}
    </View>
  )
}

/** `value` is the elevation in degrees. */
export const ElevationGraphic = memo(function ElevationGraphic({ value, size }) {
  // The needle shortens as it steepens, to stay inside its box.
  const length = size * Math.min(0.78, 0.42 / Math.abs(Math.sin(value * RAD_PER_DEG)))
  return (
    <>
      {HORIZON_LINE}
      <Needle x={4} y={size / 2} length={length} angleDeg={-value} />
    </>
  )
})

const CompassOutline = memo(function CompassOutline({ size }) {
  const { colors } = useTheme()
  const [north] = useLocale().symbols.compassPoints
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle r={18} fill='none' stroke={colors.track} strokeWidth={1.2} />
      <ChartLabel x={0} y={-10} size={9} fill={colors.muted}>
        {north}
      </ChartLabel>
    </Svg>
  )
})

/** `value` is the azimuth in degrees. */
export const AzimuthGraphic = memo(function AzimuthGraphic({ value, size }) {
  return (
    <>
      <CompassOutline size={size} />
      <Needle x={size / 2} y={size / 2} length={size * 0.41} angleDeg={value - 90} />
    </>
  )
})

/** `value` is the number of lit bars. */
export const PowerGraphic = memo(function PowerGraphic({ value, size }) {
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
})

/** `value` is the name of the UV category. */
export const UvGraphic = memo(function UvGraphic({ value, size }) {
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
})
