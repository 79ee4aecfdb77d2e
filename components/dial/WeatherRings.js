import { memo } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { useLocale } from '../../contexts/LocaleContext'
import { useSelectedDay } from '../../contexts/SelectionContext'
import { useTheme } from '../../contexts/ThemeContext'
import { getTemperatureColor } from '../../theme/temperatureScale'
import { getDialPoint, RINGS } from '../../utils/dialGeometry'
import { formatTemperature } from '../../utils/format/weather'
import { buildWeatherRings } from '../../utils/weatherRings'
import { ChartLabel } from '../ChartLabel'
import { DialCanvas } from './DialCanvas'

const TEMPERATURE_LABEL_RADIUS = 126

function TemperatureRing({ bands, labels, units }) {
  const { colors } = useTheme()
  const locale = useLocale()
  return (
    <G testID='ring-temperature'>
      {bands.flatMap(({ temperatureC, areaPath, edgePath }, index) => {
        const fill = getTemperatureColor(colors, temperatureC)
        return [
          <Path key={`area-${index}`} d={areaPath} fill={fill} fillOpacity={0.22} />,
          <Path key={`edge-${index}`} d={edgePath} fill={fill} />,
        ]
      })}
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
        bands={rings.temperatureBands}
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
        {rings.humidityBands.map(({ path, opacity }, index) => (
          <Path key={index} d={path} fillOpacity={opacity} />
        ))}
      </G>
    </DialCanvas>
  )
})
