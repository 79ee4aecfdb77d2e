import { memo } from 'react'
import { View } from 'react-native'
import { formatQuantity } from '../utils/format/numbers'
import { joinLabel } from '../utils/format/text'
import { CARD_CLASS } from './InfoCard'
import { Quantity } from './Quantity'
import { Text } from './Text'
import { useScreenMetrics } from './useScreenMetrics'

const NARROW_LABEL = { fontSize: 10, letterSpacing: 0.3 }

/** A time with both a day period and a day offset needs a smaller size to stay on one line. */
function getValueSize({ value, unit = '' }, isNarrow) {
  return (isNarrow ? 20 : 24) - (value.length + unit.length > 8 ? 3 : 0)
}

const Stat = memo(function Stat({ isFirst, ...stat }) {
  const { isNarrow, isLargeText } = useScreenMetrics()
  const layoutClass = isLargeText ? 'py-2' : 'flex-1'
  const separatorClass = isLargeText ? 'border-t border-border' : 'border-l border-border'
  return (
    <View
      accessible
      aria-label={joinLabel(stat.label, formatQuantity(stat), stat.detail)}
      className={`items-center px-0.5 ${layoutClass} ${isFirst ? '' : separatorClass}`}
    >
      <Text
        variant='label'
        color={stat.labelColor}
        className='text-center'
        style={isNarrow && NARROW_LABEL}
      >
        {stat.label}
      </Text>
      <Quantity
        value={stat.value}
        unit={stat.unit}
        className='text-center'
        size={getValueSize(stat, isNarrow)}
      />
      <Text
        variant={isNarrow ? 'caption' : 'secondary'}
        color={stat.detailColor}
        className='text-center'
      >
        {stat.detail}
      </Text>
    </View>
  )
})

/** `stats` is { label, labelColor, value, unit, detail, detailColor }[]. Large text stacks them. */
export function StatStrip({ stats, children }) {
  const { isLargeText } = useScreenMetrics()
  return (
    <View className={CARD_CLASS}>
      <View className={isLargeText ? 'px-4' : 'flex-row py-[13px]'}>
        {stats.map((stat, index) => (
          <Stat key={stat.label} {...stat} isFirst={index === 0} />
        ))}
      </View>
      {children}
    </View>
  )
}
