import { View } from 'react-native'
import { IconTile } from './IconTile'
import { Text } from './Text'

/** An icon, a statement, and as `children` the action that resolves it. */
export function EmptyState({ icon, iconColor, title, message, children }) {
  return (
    <View aria-live='polite' className='items-center gap-1.5 px-4 py-6'>
      <IconTile name={icon} color={iconColor} size={56} />
      <Text variant='subheading' role='heading' className='mt-2 text-center'>
        {title}
      </Text>
      <Text variant='callout' color='muted' className='text-center'>
        {message}
      </Text>
      {children && <View className='mt-3 gap-2.5 self-stretch'>{children}</View>}
    </View>
  )
}
