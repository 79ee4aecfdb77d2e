import { Path } from 'react-native-svg'
import { useNowMs } from '../../contexts/ClockContext'
import { useIsSpun, useSelectedDay } from '../../contexts/SelectionContext'
import { useTheme } from '../../contexts/ThemeContext'
import { formatDialPoint, getDialAngle, RINGS } from '../../utils/dialGeometry'
import { containsTime } from '../../utils/intervals'
import { DialCanvas } from './DialCanvas'

const TIP_RADIUS = RINGS.phase.outer + 1
const BASE_RADIUS = TIP_RADIUS + 7
const HALF_WIDTH_DEG = 1.7

/** A triangle at the present, once the selection has left it. */
export function NowMarker() {
  const day = useSelectedDay()
  const nowMs = useNowMs()
  const { colors } = useTheme()
  if (!useIsSpun() || !containsTime(day, nowMs)) return null

  const angleDeg = getDialAngle(day, nowMs)
  const corners = [
    formatDialPoint(angleDeg, TIP_RADIUS),
    formatDialPoint(angleDeg - HALF_WIDTH_DEG, BASE_RADIUS),
    formatDialPoint(angleDeg + HALF_WIDTH_DEG, BASE_RADIUS),
  ]
  return (
    <DialCanvas>
      <Path d={`M${corners.join('L')}Z`} fill={colors.text} />
    </DialCanvas>
  )
}
