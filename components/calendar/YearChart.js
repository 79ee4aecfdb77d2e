import { memo } from 'react'
import { Pressable, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { MINUTES_PER_DAY } from '../../astronomy/time'
import { useLocale } from '../../contexts/LocaleContext'
import { useTheme } from '../../contexts/ThemeContext'
import { capitalizeText } from '../../utils/format/text'
import { formatHour } from '../../utils/format/times'
import { Text } from '../Text'

const PLOT_HEIGHT = 112
// Copies a day earlier and later bring in the parts of a band that lie across midnight.
const COPY_OFFSETS = [-MINUTES_PER_DAY, 0, MINUTES_PER_DAY]

const Bands = memo(function Bands({ chart }) {
  const { colors } = useTheme()
  const viewBox = `0 0 ${chart.dates.length - 1} ${MINUTES_PER_DAY}`
  return (
    <Svg width='100%' height={PLOT_HEIGHT} viewBox={viewBox} preserveAspectRatio='none'>
      {chart.bands.flatMap(({ phase, path }) =>
        COPY_OFFSETS.map((offset) => (
          <Path
            key={phase + offset}
            d={path}
            fill={colors[phase]}
            transform={`translate(0 ${offset})`}
          />
        ))
      )}
    </Svg>
  )
})

function HourAxis() {
  const locale = useLocale()
  return (
    <View aria-hidden className='w-7 justify-around py-3.5' style={{ height: PLOT_HEIGHT }}>
      {[6, 12, 18].map((hour) => (
        <Text key={hour} variant='caption' allowFontScaling={false} size={11}>
          {formatHour(hour, locale)}
        </Text>
      ))}
    </View>
  )
}

/** `month` is the visible month, 1 to 12. Each month's column is a button. */
export function YearChart({ chart, summary, today, month, onMonthPress }) {
  const { monthNames } = useLocale()
  const todayIndex = chart.dates.indexOf(today)
  return (
    <View className='mt-1 flex-row'>
      <HourAxis />
      <View className='flex-1 pb-5'>
        <View
          accessible
          role='img'
          aria-label={summary}
          className='overflow-hidden rounded-lg bg-night'
        >
          <Bands chart={chart} />
        </View>
        {todayIndex >= 0 && (
          <View
            className='absolute -top-[3px] -ml-0.5 w-1 rounded-full border border-background bg-text'
            style={{
              left: `${(todayIndex / (chart.dates.length - 1)) * 100}%`,
              height: PLOT_HEIGHT + 6,
            }}
          />
        )}
        <View className='absolute inset-0 flex-row'>
          {monthNames.map(capitalizeText).map((name, index) => (
            <Pressable
              key={name}
              role='button'
              aria-label={name}
              aria-selected={index + 1 === month}
              onPress={() => onMonthPress(index + 1)}
              className='flex-1 items-center justify-end rounded active:bg-control'
            >
              <Text
                variant='label'
                color={index + 1 === month ? 'text' : 'muted'}
                allowFontScaling={false}
              >
                {name[0]}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  )
}
