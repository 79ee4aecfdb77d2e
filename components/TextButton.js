import { Pressable } from 'react-native'
import { Text } from './Text'

export function TextButton({ label, variant = 'control', color, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className='min-h-11 min-w-11 shrink items-center justify-center py-[13px] active:opacity-50'
      {...props}
    >
      <Text variant={variant} color={color} className={role === 'link' ? 'underline' : ''}>
        {label}
      </Text>
    </Pressable>
  )
}
