import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { Modal, Pressable, ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocale } from '../contexts/LocaleContext'
import { FadeIn } from './FadeIn'
import { Text } from './Text'
import { ThemeVariables } from './ThemeVariables'
import { ToastHost } from './ToastHost'
import { useScreenMetrics } from './useScreenMetrics'

const SHORTEST_SCREEN_HEIGHT = 568

/** The modal window around a Sheet, shown while it is mounted and its screen has focus. */
export function SheetWindow({ onClose, children }) {
  // On Android, autoFocus opens no keyboard before the window is shown.
  const [isShown, setIsShown] = useState(false)
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={useIsFocused()}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <ThemeVariables>
        <View className='flex-1 bg-scrim'>
          {isShown && children}

          <ToastHost edge='top' />
        </View>
      </ThemeVariables>
    </Modal>
  )
}

/**
 * A panel at the bottom of a SheetWindow, or with `hasKeyboard` near its top, clear of the
 * keyboard. A tap outside closes it, unless that is disabled.
 */
export function Sheet({
  title,
  message,
  onClose,
  hasKeyboard = false,
  isBackdropDisabled = false,
  children,
}) {
  const { t } = useLocale()
  const insets = useSafeAreaInsets()
  const { height } = useScreenMetrics()
  return (
    <View
      className={hasKeyboard ? 'flex-1' : 'flex-1 justify-end'}
      style={{ paddingTop: insets.top + Math.max(8, (height - SHORTEST_SCREEN_HEIGHT) / 2) }}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        role='button'
        aria-label={t('common.close')}
        disabled={isBackdropDisabled}
        onPress={onClose}
        className='absolute inset-0'
      />
      <FadeIn riseDistance={48} style={{ flexShrink: 1 }}>
        <View
          className={`shrink bg-sheet ${hasKeyboard ? 'mx-4 rounded-[28px]' : 'rounded-t-[28px]'}`}
        >
          <ScrollView keyboardShouldPersistTaps='handled' bounces={false}>
            <View className='gap-2.5 p-5' style={{ marginBottom: hasKeyboard ? 0 : insets.bottom }}>
              <Text variant='heading' role='heading'>
                {title}
              </Text>
              {message ? (
                <Text variant='callout' color='muted' className='-mt-1 mb-2'>
                  {message}
                </Text>
              ) : null}
              {children}
            </View>
          </ScrollView>
        </View>
      </FadeIn>
    </View>
  )
}
