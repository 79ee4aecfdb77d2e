import { memo } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { G, Path } from 'react-native-svg'
import { wrapDegrees } from '../../astronomy/angles'
import { useLocale } from '../../contexts/LocaleContext'
import { useTheme } from '../../contexts/ThemeContext'
import {
  buildRadialLinePath,
  formatDialPoint,
  getMiddleRadius,
  RINGS,
} from '../../utils/dialGeometry'
import { formatAzimuth, formatBearing, formatDirection } from '../../utils/format/angles'
import { getAdjustableProps } from '../adjustableProps'
import { CircleButton } from '../CircleButton'
import { DialCanvas } from '../dial/DialCanvas'
import { SunShape } from '../dial/SunDisk'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'
import { CompassFace, NORTH_ANGLE_DEG } from './CompassFace'
import { useCompassGesture } from './useCompassGesture'

const MAX_SIZE = 300

const Pointer = memo(function Pointer() {
  const { colors } = useTheme()
  return (
    <DialCanvas>
      <Path
        d={buildRadialLinePath(NORTH_ANGLE_DEG, { inner: 84, outer: RINGS.phase.inner })}
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap='round'
      />
      <G transform={`translate(${formatDialPoint(NORTH_ANGLE_DEG, getMiddleRadius(RINGS.phase))})`}>
        <SunShape radius={17} isUp />
      </G>
    </DialCanvas>
  )
})

export function CompassRing({ bearingDeg, range, onChange }) {
  const locale = useLocale()
  const { t } = locale
  const size = Math.min(useScreenMetrics().contentWidth - 40, MAX_SIZE)
  const stepBearing = (direction) => onChange(wrapDegrees(bearingDeg + direction))
  return (
    <View>
      <GestureDetector gesture={useCompassGesture(size, onChange)}>
        <View
          collapsable={false}
          {...getAdjustableProps(
            t('alignment.bearing'),
            formatBearing(bearingDeg, locale),
            stepBearing
          )}
          className='items-center justify-center self-center'
          style={{ width: size, height: size }}
        >
          <CompassFace range={range} />
          <View
            className='absolute inset-0'
            style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}
          >
            <Pointer />
          </View>
          <Text variant='display' size={size * 0.14} allowFontScaling={false}>
            {formatAzimuth(bearingDeg)}
          </Text>
          <Text variant='callout' color='muted' allowFontScaling={false}>
            {formatDirection(bearingDeg, locale)}
          </Text>
        </View>
      </GestureDetector>
      <View className='absolute bottom-0 left-0'>
        <CircleButton
          icon='remove'
          label={t('alignment.decrease')}
          onPress={() => stepBearing(-1)}
        />
      </View>
      <View className='absolute bottom-0 right-0'>
        <CircleButton icon='add' label={t('alignment.increase')} onPress={() => stepBearing(1)} />
      </View>
    </View>
  )
}
