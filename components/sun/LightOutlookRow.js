import { Pressable, View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { getConditionsIcon } from '../../utils/forecast'
import { joinLabel } from '../../utils/format/text'
import { describeOutlookEntry } from '../../utils/lightOutlook'
import { IconTile } from '../IconTile'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'
import { CONDITIONS_COLORS } from '../weather/conditionsColors'

const LINE_CLASS = 'flex-row flex-wrap items-baseline justify-between gap-x-2'

export function LightOutlookRow({ entry, today, onPress }) {
  const text = describeOutlookEntry(entry, today, useLocale())
  const { isNarrow } = useScreenMetrics()
  const color = CONDITIONS_COLORS[entry.conditions]
  return (
    <Pressable
      role='button'
      aria-label={joinLabel(text.title, text.times, text.conditions, text.figures)}
      onPress={onPress}
      className='min-h-[58px] flex-row items-center gap-3 py-2 active:opacity-60'
    >
      {!isNarrow && (
        <IconTile
          name={getConditionsIcon(entry.conditions, true) ?? 'camera'}
          color={color ?? 'golden'}
        />
      )}
      <View className='flex-1'>
        <View className={LINE_CLASS}>
          <Text className='shrink'>{text.title}</Text>
          <Text variant='control' color={color}>
            {text.conditions}
          </Text>
        </View>
        <View className={LINE_CLASS}>
          <Text variant='secondary' className='shrink'>
            {text.times}
          </Text>
          <Text variant='secondary' className='shrink'>
            {text.figures}
          </Text>
        </View>
      </View>
    </Pressable>
  )
}
