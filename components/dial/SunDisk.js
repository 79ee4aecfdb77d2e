import Svg, { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg'
import { useTheme } from '../../contexts/ThemeContext'
import { useSvgId } from '../useSvgId'

const HALO_RATIO = 2.5

/** The sun at the origin of its SVG parent: haloed above the horizon, hollow below it. */
export function SunShape({ radius, isUp }) {
  const { colors } = useTheme()
  const id = useSvgId()
  const rim = { stroke: colors.thumb, strokeWidth: Math.max(1.5, radius / 6) }
  if (!isUp) {
    return (
      <G>
        <Circle r={radius * 1.4} fill={colors.text} fillOpacity={0.12} />
        <Circle r={radius} fill={colors.night} {...rim} />
      </G>
    )
  }
  return (
    <G>
      <Defs>
        <RadialGradient id={`${id}halo`}>
          <Stop offset={0.35} stopColor={colors.sunEdge} stopOpacity={0.55} />
          <Stop offset={0.65} stopColor={colors.sunEdge} stopOpacity={0.18} />
          <Stop offset={1} stopColor={colors.sunEdge} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}disk`}>
          <Stop offset={0} stopColor={colors.sunCore} />
          <Stop offset={1} stopColor={colors.sunEdge} />
        </RadialGradient>
      </Defs>
      <Circle r={radius * HALO_RATIO} fill={`url(#${id}halo)`} />
      <Circle r={radius + rim.strokeWidth * 0.85} fill={colors.night} fillOpacity={0.22} />
      <Circle r={radius} fill={`url(#${id}disk)`} {...rim} />
    </G>
  )
}

/** The sun as a view of its own, centered on (`x`, `y`) of its parent. */
export function SunDisk({ x, y, radius, isUp }) {
  const extent = radius * HALO_RATIO
  return (
    <Svg
      width={2 * extent}
      height={2 * extent}
      viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}
      style={{ position: 'absolute', left: x - extent, top: y - extent }}
    >
      <SunShape radius={radius} isUp={isUp} />
    </Svg>
  )
}
