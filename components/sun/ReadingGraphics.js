import { memo } from 'react'
import Svg, { Circle, Line, Rect } from 'react-native-svg'
import { useLocale } from '../../contexts/LocaleContext'
import { useTheme } from '../../contexts/ThemeContext'
import { createRange } from '../../utils/collections'
import { getDialPoint } from '../../utils/dialGeometry'
import { UV_CATEGORIES } from '../../utils/sunReadings'
import { ChartLabel } from '../ChartLabel'

export const POWER_BAR_COUNT = 6

const VIEW_BOX = '-22 -22 44 44'
const UV_COLORS = ['scaleCool', 'scaleMild', 'scaleWarm', 'scaleHot', 'scaleFrigid']

function Needle({ originX = 0, angleDeg, length }) {
  const { colors } = useTheme()
  const { x, y } = getDialPoint(angleDeg, length)
  return (
    <>
      <Line
        x1={originX}
        x2={originX + x}
        y2={y}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap='round'
      />
      <Circle cx={originX + x} cy={y} r={3.8} fill={colors.accent} />
    </>
  )
}

/** `value` is the elevation in degrees. */
export const ElevationGraphic = memo(function ElevationGraphic({ value, size }) {
  const { colors } = useTheme()
  // The needle shortens as it steepens, to stay inside the view box.
  const length = Math.min(34, 18 / Math.abs(getDialPoint(270 - value, 1).y))
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Line x1={-18} x2={21} stroke={colors.track} strokeWidth={1.5} strokeLinecap='round' />
      <Needle originX={-18} angleDeg={270 - value} length={length} />
    </Svg>
  )
})

/** `value` is the azimuth in degrees. */
export const AzimuthGraphic = memo(function AzimuthGraphic({ value, size }) {
  const { colors } = useTheme()
  const [north] = useLocale().symbols.compassPoints
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle r={18} fill='none' stroke={colors.track} strokeWidth={1.2} />
      <ChartLabel x={0} y={-10} size={9} fill={colors.muted}>
        {north}
      </ChartLabel>
      <Needle angleDeg={value + 180} length={18} />
    </Svg>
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
