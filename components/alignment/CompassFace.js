import { memo } from 'react'
import { Circle, Path } from 'react-native-svg'
import { wrapDegrees } from '../../astronomy/angles'
import { useLocale } from '../../contexts/LocaleContext'
import { useTheme } from '../../contexts/ThemeContext'
import { createRange } from '../../utils/collections'
import { buildSectorPath, getDialPoint, NUMERAL_RADIUS, RINGS } from '../../utils/dialGeometry'
import { ChartLabel } from '../ChartLabel'
import { DialCanvas } from '../dial/DialCanvas'
import { Ticks } from '../dial/Ticks'

/** North is at the top, where the dial angle is 180°. */
export const NORTH_ANGLE_DEG = 180

const TICK_ANGLES_DEG = createRange(24)
  .filter((index) => index % 3 !== 0)
  .map((index) => index * 15)

/** The compass ring, with the bearings of `range` shaded. */
export const CompassFace = memo(function CompassFace({ range }) {
  const { colors } = useTheme()
  const { compassPoints } = useLocale().symbols
  const startDeg = range.startDeg + NORTH_ANGLE_DEG - 0.5
  const arc = { startDeg, endDeg: startDeg + wrapDegrees(range.endDeg - range.startDeg) + 1 }
  return (
    <DialCanvas>
      <Circle r={RINGS.phase.outer} fill={colors.card} stroke={colors.border} />
      <Path
        d={buildSectorPath({ startDeg: 0, endDeg: 360 }, RINGS.phase)}
        fill={colors.astronomical}
      />
      <Path d={buildSectorPath(arc, RINGS.phase)} fill={colors.golden} />
      <Path
        d={buildSectorPath(arc, { inner: 84, outer: RINGS.phase.inner })}
        fill={colors.golden}
        fillOpacity={0.12}
      />
      <Ticks anglesDeg={TICK_ANGLES_DEG} />
      {createRange(8).map((index) => (
        <ChartLabel
          key={index}
          {...getDialPoint(NORTH_ANGLE_DEG + index * 45, NUMERAL_RADIUS + 2)}
          size={index % 2 === 0 ? 18 : 14}
          fill={index % 2 === 0 ? colors.text : colors.muted}
        >
          {compassPoints[index * 2]}
        </ChartLabel>
      ))}
    </DialCanvas>
  )
})
