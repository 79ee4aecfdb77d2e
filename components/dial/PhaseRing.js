import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg'
import { useTheme } from '../../contexts/ThemeContext'
import { buildSectorPath, extendArc } from '../../utils/dialGeometry'
import { useSvgId } from '../useSvgId'

const GLOW_START_OFFSET = 0.55

/** The ring of light phases. With `hasGlow`, each phase also fades toward the center. */
export function PhaseRing({ arcs, ring, hasGlow }) {
  const { colors, isLight } = useTheme()
  const id = useSvgId()
  const glowRing = { inner: Math.round(ring.inner * GLOW_START_OFFSET), outer: ring.inner }
  const glowArcs = hasGlow ? arcs : []
  return (
    <G>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits='userSpaceOnUse'
          x1={0}
          y1={-ring.outer}
          x2={0}
          y2={60}
        >
          <Stop offset={0} stopColor={colors.dayHighlight} />
          <Stop offset={1} stopColor={colors.dayShade} />
        </LinearGradient>
        {[...new Set(glowArcs.map(({ phase }) => phase))].map((phase) => (
          <RadialGradient
            key={phase}
            id={id + phase}
            gradientUnits='userSpaceOnUse'
            cx='0'
            cy='0'
            r={ring.inner}
          >
            <Stop offset={GLOW_START_OFFSET} stopColor={colors[phase]} stopOpacity={0} />
            <Stop offset={0.8} stopColor={colors[phase]} stopOpacity={isLight ? 0.05 : 0.1} />
            <Stop offset={1} stopColor={colors[phase]} stopOpacity={isLight ? 0.18 : 0.32} />
          </RadialGradient>
        ))}
      </Defs>
      <Circle r={ring.outer} fill={colors.skyShade} />
      {glowArcs.map((arc, index) => (
        <Path key={index} d={buildSectorPath(arc, glowRing)} fill={`url(#${id}${arc.phase})`} />
      ))}
      {arcs.map((arc, index) => (
        <Path
          key={index}
          testID={`arc-${arc.phase}`}
          d={buildSectorPath(extendArc(arc), ring)}
          fill={arc.phase === 'day' ? `url(#${id})` : colors[arc.phase]}
        />
      ))}
      <Circle r={ring.outer} fill='none' stroke={colors.text} strokeOpacity={0.14} />
      <Circle r={ring.inner} fill='none' stroke={colors.text} strokeOpacity={0.1} />
    </G>
  )
}
