import { memo } from 'react'
import { useLocale } from '../../contexts/LocaleContext'
import { useSelectedDay } from '../../contexts/SelectionContext'
import { useTheme } from '../../contexts/ThemeContext'
import { getPhaseArcs } from '../../utils/dialArcs'
import { getDialAngle, getDialPoint, NUMERAL_RADIUS, RINGS } from '../../utils/dialGeometry'
import { formatHour } from '../../utils/format/times'
import { listClockHours } from '../../utils/localDate'
import { ChartLabel } from '../ChartLabel'
import { DialCanvas } from './DialCanvas'
import { PhaseRing } from './PhaseRing'
import { Ticks } from './Ticks'

const hasNumeral = ({ hour }) => hour % 3 === 0

/** The still part of the dial. It renders again only when the selected date changes. */
export const DialFace = memo(function DialFace({ hasRings, goldenHourEnabled }) {
  const day = useSelectedDay()
  const locale = useLocale()
  const { colors } = useTheme()
  const hours = listClockHours(day.date, day.timeZone).map(({ hour, timeMs }) => ({
    hour,
    angleDeg: getDialAngle(day, timeMs),
  }))
  return (
    <DialCanvas>
      <PhaseRing
        arcs={getPhaseArcs(day.place, day.date, goldenHourEnabled)}
        ring={hasRings ? RINGS.narrowPhase : RINGS.phase}
        hasGlow={!hasRings}
      />
      <Ticks
        anglesDeg={hours.filter((hour) => !hasNumeral(hour)).map(({ angleDeg }) => angleDeg)}
      />
      {hours.filter(hasNumeral).map(({ hour, angleDeg }, index) => (
        <ChartLabel
          key={index}
          {...getDialPoint(angleDeg, NUMERAL_RADIUS)}
          size={13}
          fill={colors.skyMuted}
        >
          {formatHour(hour, locale)}
        </ChartLabel>
      ))}
    </DialCanvas>
  )
})
