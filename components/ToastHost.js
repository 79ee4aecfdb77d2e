import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSetToast, useToast } from '../contexts/ToastContext'
import { FadeIn } from './FadeIn'
import { Icon } from './Icon'
import { Text } from './Text'
import { TextButton } from './TextButton'

// The bottom margin clears the tab bar.
const EDGE_MARGINS = { top: 8, bottom: 72 }

/** Shows the current toast at the "top" or "bottom" `edge` of its window. */
export function ToastHost({ edge }) {
  const toast = useToast()
  const setToast = useSetToast()
  const insets = useSafeAreaInsets()
  if (!toast) return null

  function handleActionPress() {
    setToast(null)
    toast.action.onPress()
  }

  return (
    <FadeIn
      key={toast.message}
      style={{
        position: 'absolute',
        left: 16,
        right: 16,
        [edge]: insets[edge] + EDGE_MARGINS[edge],
      }}
    >
      <View className='min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border border-track bg-sheet px-4'>
        <Icon
          name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
          color={toast.isError ? 'danger' : 'positive'}
        />
        <Text variant='callout' className='flex-1 py-2.5'>
          {toast.message}
        </Text>
        {toast.action && (
          <TextButton
            label={toast.action.label}
            variant='strong'
            color='sunrise'
            onPress={handleActionPress}
          />
        )}
      </View>
    </FadeIn>
  )
}
