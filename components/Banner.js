import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { TextButton } from './TextButton'
import { useScreenMetrics } from './useScreenMetrics'

/** A persistent notice. `action` is { label, onPress }. */
export function Banner({ icon, message, action, isOnSky = false }) {
  const { isNarrow, isLargeText } = useScreenMetrics()
  const isStacked = isNarrow || isLargeText
  return (
    <View
      aria-live='polite'
      className={`rounded-2xl border border-border px-3.5 ${isOnSky ? 'bg-sky-shade' : 'bg-card'} ${isStacked ? 'items-end' : 'flex-row items-center gap-3'}`}
    >
      <View
        className={`flex-row items-center gap-2.5 py-2.5 ${isStacked ? 'self-stretch' : 'flex-1'}`}
      >
        <Icon name={icon} color='sunrise' />
        <Text variant='secondary' color='text' className='flex-1'>
          {message}
        </Text>
      </View>
      {action && (
        <View className={isStacked ? '-mt-3' : ''}>
          <TextButton color='sunrise' {...action} />
        </View>
      )}
    </View>
  )
}
