import { useMemo } from 'react'
import { View } from 'react-native'
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg'
import { useLocale } from '../../contexts/LocaleContext'
import { useTheme } from '../../contexts/ThemeContext'
import { formatHour } from '../../utils/format/times'
import { getElapsedFraction } from '../../utils/intervals'
import { listClockHours } from '../../utils/localDate'
import { buildSunPath } from '../../utils/sunPath'
import { describeSolarNoon } from '../../utils/sunStats'
import { ChartLabel } from '../ChartLabel'
import { useScreenMetrics } from '../useScreenMetrics'
import { useSvgId } from '../useSvgId'

const PLOT_HEIGHT = 82
const TOP_PADDING = 12
const HEIGHT = TOP_PADDING + PLOT_HEIGHT + 26

/** `renderMarker({ width, scale })` returns a view positioned from the plot's top left corner. */
export function SunPathChart({ day, renderMarker }) {
  const { colors } = useTheme()
  const locale = useLocale()
  const width = useScreenMetrics().cardContentWidth
  const id = useSvgId()
  const path = useMemo(() => buildSunPath(day, width, PLOT_HEIGHT), [day, width])
  const hours = listClockHours(day.date, day.timeZone).filter(
    ({ hour }) => hour > 0 && hour % 3 === 0
  )
  const line = { d: path.daylightPath, fill: 'none', stroke: colors.accent, strokeLinecap: 'round' }

  return (
    <View
      accessible
      role='img'
      aria-label={locale.t('sun.path.summary', describeSolarNoon(day, locale))}
    >
      <Svg width={width} height={HEIGHT} viewBox={`0 ${-TOP_PADDING} ${width} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={id} x1='0' y1='0' x2='0' y2='1'>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.36} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.03} />
          </LinearGradient>
        </Defs>
        {path.areaPath !== '' && <Path d={path.areaPath} fill={`url(#${id})`} />}
        <Line x2={width} y1={path.horizonY} y2={path.horizonY} stroke={colors.track} />
        <Path
          d={path.fullPath}
          fill='none'
          stroke={colors.muted}
          strokeOpacity={0.55}
          strokeWidth={1.2}
          strokeDasharray='3 4'
        />
        <Path {...line} strokeWidth={7} strokeOpacity={0.14} />
        <Path {...line} strokeWidth={2.4} />
        {hours.map(({ hour, timeMs }, index) => (
          <ChartLabel
            key={index}
            x={getElapsedFraction(day, timeMs) * width}
            y={PLOT_HEIGHT + 18}
            fill={colors.muted}
          >
            {formatHour(hour, locale)}
          </ChartLabel>
        ))}
      </Svg>
      <View className='absolute left-0 right-0' style={{ top: TOP_PADDING, height: PLOT_HEIGHT }}>
        {renderMarker({ width, scale: path.scale })}
      </View>
    </View>
  )
}
