import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useLocale } from '../../contexts/LocaleContext'
import { useSpin } from '../../contexts/SpinContext'
import { convertElevationToY } from '../../utils/sunPath'
import { describeSolarNoon } from '../../utils/sunStats'
import { LiveSunDisk } from '../dial/LiveSunDisk'
import { InfoCard } from '../InfoCard'
import { SunPathChart } from './SunPathChart'

const MARKER_EXTENT = 18
const MARKER_BOX = { width: 2 * MARKER_EXTENT, height: 2 * MARKER_EXTENT, margin: -MARKER_EXTENT }

function LiveMarker({ width, scale }) {
  const { angle, elevation } = useSpin()
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: ((angle.value % 360) / 360) * width },
      { translateY: convertElevationToY(scale, elevation.value) },
    ],
  }))
  return (
    <Animated.View style={[MARKER_BOX, positionStyle]}>
      <LiveSunDisk x={MARKER_EXTENT} y={MARKER_EXTENT} radius={6.5} />
    </Animated.View>
  )
}

export function SunPathCard({ day }) {
  const locale = useLocale()
  return (
    <InfoCard
      title={locale.t('sun.path.title')}
      note={locale.t('sun.path.highest', describeSolarNoon(day, locale))}
    >
      <SunPathChart day={day} renderMarker={(plot) => <LiveMarker {...plot} />} />
    </InfoCard>
  )
}
