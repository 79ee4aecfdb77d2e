import { memo } from 'react'
import { View } from 'react-native'
import { formatQuantity } from '../../utils/format/numbers'
import { joinLabel } from '../../utils/format/text'
import { CARD_CLASS } from '../InfoCard'
import { Quantity } from '../Quantity'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

const GraphicBox = memo(function GraphicBox({ Graphic, value, isNarrow }) {
  return (
    <View
      className={`absolute ${isNarrow ? 'right-2 top-6 h-[30px] w-[30px]' : 'right-3 top-3.5 h-11 w-11'}`}
    >
      <Graphic value={value} size={isNarrow ? 30 : 44} />
    </View>
  )
})

/**
 * One reading with a small graphic. Its props are primitives and a component type, so a drag frame
 * skips every card whose text has not changed.
 */
const ReadingCard = memo(function ReadingCard(props) {
  const { label, value, unit, detail, source, Graphic, graphicValue, isNarrow, isStacked } = props
  const detailVariant = isNarrow ? 'caption' : 'secondary'
  return (
    <View
      accessible
      aria-label={joinLabel(label, formatQuantity(props), detail, source)}
      className={`${CARD_CLASS} ${isStacked ? '' : 'flex-1'} py-[13px] pr-2 ${isNarrow ? 'pl-3' : 'pl-4'}`}
    >
      <GraphicBox Graphic={Graphic} value={graphicValue} isNarrow={isNarrow} />
      <Text variant='label'>{label}</Text>
      <Quantity value={value} unit={unit} />
      <Text variant={detailVariant}>{detail}</Text>
      {source && <Text variant={detailVariant}>{source}</Text>}
    </View>
  )
})

/** `readings` is { label, value, unit, detail, source, Graphic, graphicValue }[]. */
export function ReadingRow({ readings }) {
  const { isNarrow, isLargeText } = useScreenMetrics()
  return (
    <View className={isLargeText ? 'gap-2.5' : 'flex-row gap-2.5'}>
      {readings.map((reading) => (
        <ReadingCard key={reading.label} {...reading} isNarrow={isNarrow} isStacked={isLargeText} />
      ))}
    </View>
  )
}
