import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useSettings } from '../../contexts/SettingsContext'
import { useSpin } from '../../contexts/SpinContext'
import { useWeather } from '../../contexts/WeatherContext'
import { DIAL_SIZE } from '../../utils/dialGeometry'
import { FadeIn } from '../FadeIn'
import { useScreenMetrics } from '../useScreenMetrics'
import { DialCaption } from './DialCaption'
import { DialFace } from './DialFace'
import { DialReadout } from './DialReadout'
import { NightStars } from './NightStars'
import { NowMarker } from './NowMarker'
import { SunMarker } from './SunMarker'
import { useDialActions } from './useDialActions'
import { useSpinGesture } from './useSpinGesture'
import { WeatherRings } from './WeatherRings'

const SIDE_MARGIN = 8
const MAX_SIZE = 440

export function SunDial() {
  const { weatherEnabled, goldenHourEnabled, units } = useSettings()
  const { hours } = useWeather()
  const { elevation } = useSpin()
  const size = Math.min(useScreenMetrics().width - 2 * SIDE_MARGIN, MAX_SIZE)
  const { handleLimit, handleTap, handleStep, nudgeAngle, limitText } = useDialActions()
  const gesture = useSpinGesture({ size, onLimit: handleLimit, onTap: handleTap })
  const hasRings = weatherEnabled && hours.length > 0

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width: size, height: size, alignSelf: 'center' }}>
        <NightStars elevation={elevation} dialSize={size} />
        <DialFace hasRings={hasRings} goldenHourEnabled={goldenHourEnabled} />
        {hasRings && (
          <FadeIn riseDistance={0} style={StyleSheet.absoluteFill}>
            <WeatherRings hours={hours} units={units} />
          </FadeIn>
        )}
        <NowMarker />
        <SunMarker size={size} hasRings={hasRings} nudgeAngle={nudgeAngle} />
        <DialReadout
          scale={size / DIAL_SIZE}
          hasRings={hasRings}
          goldenHourEnabled={goldenHourEnabled}
          onStep={handleStep}
        />
        <DialCaption limitText={limitText} hasRings={hasRings} />
      </View>
    </GestureDetector>
  )
}
