import { View } from 'react-native'
import { Text } from './Text'

export const CARD_CLASS = 'rounded-card border border-border bg-card'

/** `title` and `note` form an optional first line. */
export function InfoCard({ title, note, className = '', children, ...props }) {
  return (
    <View className={`${CARD_CLASS} px-4 py-[13px] ${className}`} {...props}>
      {title && (
        <View className='mb-2 flex-row flex-wrap items-center justify-between gap-x-3'>
          <Text variant='label' role='heading'>
            {title}
          </Text>
          {note && <Text variant='secondary'>{note}</Text>}
        </View>
      )}
      {children}
    </View>
  )
}
