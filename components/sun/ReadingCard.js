import { memo } from 'react'
import { View } from 'react-native'
import { formatQuantity } from '../../utils/format/numbers'
import { joinLabel } from '../../utils/format/text'
import { CARD_CLASS } from '../InfoCard'
import { Quantity } from '../Quantity'
import { Text } from '../Text'

/**
 * One reading with a small graphic. Its props are primitives and a component type, so a drag frame
 * skips every card whose text has not changed.
 */
export const ReadingCard = memo(function ReadingCard(props) {
  const { label, value, unit, detail, source, Graphic, graphicValue, width, isNarrow } = props
  const size = isNarrow ? 30 : 44
  const detailVariant = isNarrow ? 'caption' : 'secondary'
  return (
    <View
      accessible
      aria-label={joinLabel(label, formatQuantity(props), detail, source)}
      className={`${CARD_CLASS} py-[13px] pr-2 ${isNarrow ? 'pl-3' : 'pl-4'}`}
      style={{ width }}
    >
      <View
        className={`absolute ${isNarrow ? 'right-2 top-6' : 'right-3 top-3.5'}`}
        style={{ width: size, height: size }}
      >
        <Graphic value={graphicValue} size={size} />
      </View>
      <Text variant='label'>{label}</Text>
      <Quantity value={value} unit={unit} />
      <Text variant={detailVariant}>{detail}</Text>
      {source && <Text variant={detailVariant}>{source}</Text>}
    </View>
  )
})
