import { memo } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { useLocale } from '../../contexts/LocaleContext'
import { useSelectedDay } from '../../contexts/SelectionContext'
import { useTheme } from '../../contexts/ThemeContext'
import { getTemperatureColor } from '../../theme/temperatureScale'
import { buildSectorPath, extendArc, getDialPoint, RINGS } from '../../utils/dialGeometry'
import { formatTemperature } from '../../utils/format/weather'
import { buildWeatherRings } from '../../utils/weatherRings'
import { ChartLabel } from '../ChartLabel'
import { DialCanvas } from './DialCanvas'

const TEMPERATURE_EDGE = { inner: RINGS.temperature.inner, outer: RINGS.temperature.inner + 3 }
const TEMPERATURE_LABEL_RADIUS = 126

function TemperatureRing({ segments, labels, units }) {
  const { colors } = useTheme()
  const locale = useLocale()
  return (
    <G testID='ring-temperature'>
      {segments.map(({ arc, temperatureC }, index) => (
        <G key={index} fill={getTemperatureColor(colors, temperatureC)}>
          <Path d={buildSectorPath(arc, RINGS.temperature)} fillOpacity={0.22} />
          <Path d={buildSectorPath(extendArc(arc), TEMPERATURE_EDGE)} />
        </G>
      ))}
      {labels.map(({ angleDeg, temperatureC }, index) => {
        const text = formatTemperature(temperatureC, units, locale)
        return (
          <ChartLabel
            key={index}
            {...getDialPoint(angleDeg, TEMPERATURE_LABEL_RADIUS)}
            size={text.length > 3 ? 9 : 11}
            fill={colors.text}
          >
            {text}
          </ChartLabel>
        )
      })}
    </G>
  )
}

export const WeatherRings = memo(function WeatherRings({ hours, units }) {
  const { colors } = useTheme()
  const rings = buildWeatherRings(useSelectedDay(), hours)
  return (
    <DialCanvas>
      <Circle r={RINGS.narrowPhase.inner} fill={colors.skyShade} />
      <TemperatureRing
        segments={rings.temperatureSegments}
        labels={rings.temperatureLabels}
        units={units}
      />
      <G testID='ring-precipitation'>
        <Path
          d={rings.precipitation.baselinePath}
          fill='none'
          stroke={colors.precipitation}
          strokeOpacity={0.4}
        />
        <Path d={rings.precipitation.barsPath} fill={colors.precipitation} />
      </G>
      <G testID='ring-wind'>
        <Path d={rings.wind.areaPath} fill={colors.wind} fillOpacity={0.2} />
        <Path d={rings.wind.linePath} fill='none' stroke={colors.wind} strokeWidth={1.4} />
      </G>
      <G testID='ring-humidity' fill={colors.humidity}>
        {rings.humiditySegments.map(({ path, opacity }, index) => (
          <Path key={index} d={path} fillOpacity={opacity} />
        ))}
      </G>
    </DialCanvas>
  )
})
