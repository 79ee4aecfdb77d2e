import { View } from 'react-native'
import { G } from 'react-native-svg'
import { createRange } from '../../utils/collections'
import { LOGO_ARCS } from '../../utils/dialArcs'
import { formatDialPoint, getMiddleRadius, RINGS } from '../../utils/dialGeometry'
import { DialCanvas } from './DialCanvas'
import { PhaseRing } from './PhaseRing'
import { Stars } from './Stars'
import { SunShape } from './SunDisk'
import { Ticks } from './Ticks'

const TICK_ANGLES_DEG = createRange(24).map((hour) => hour * 15)

const SCENES = {
  morning: { sunAngleDeg: 105, isSunUp: true, hasStars: false, opacity: 1 },
  evening: { sunAngleDeg: 297, isSunUp: true, hasStars: true, opacity: 1 },
  midnight: { sunAngleDeg: 0, isSunUp: false, hasStars: true, opacity: 0.5 },
}

/** The logo as an illustration. `scene` is "morning", "evening" or "midnight". */
export function LogoDial({ size, scene, children }) {
  const { sunAngleDeg, isSunUp, hasStars, opacity } = SCENES[scene]
  return (
    <View className='items-center justify-center self-center' style={{ width: size, height: size }}>
      {hasStars && <Stars dialSize={size} />}
      <DialCanvas>
        <G opacity={opacity}>
          <PhaseRing arcs={LOGO_ARCS} ring={RINGS.phase} hasGlow />
          <Ticks anglesDeg={TICK_ANGLES_DEG} />
          <G transform={`translate(${formatDialPoint(sunAngleDeg, getMiddleRadius(RINGS.phase))})`}>
            <SunShape radius={16} isUp={isSunUp} />
          </G>
        </G>
      </DialCanvas>
      {children}
    </View>
  )
}
