import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocale } from '../contexts/LocaleContext'
import { FadeIn } from './FadeIn'
import { Text } from './Text'
import { ThemeVariables } from './ThemeVariables'
import { ToastHost } from './ToastHost'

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
          <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
            {isShown && children}
          </KeyboardAvoidingView>
          <ToastHost edge='top' />
        </View>
      </ThemeVariables>
    </Modal>
  )
}

/** A panel at the bottom of a SheetWindow. A tap above it closes it, unless that is disabled. */
export function Sheet({ title, message, onClose, isBackdropDisabled = false, children }) {
  const { t } = useLocale()
  const insets = useSafeAreaInsets()
  return (
    <View className='flex-1' style={{ paddingTop: insets.top }} onAccessibilityEscape={onClose}>
      <Pressable
        role='button'
        aria-label={t('common.close')}
        disabled={isBackdropDisabled}
        onPress={onClose}
        className='min-h-4 flex-1'
      />
      <FadeIn riseDistance={48} style={{ flexShrink: 1 }}>
        <View className='shrink rounded-t-[28px] bg-sheet'>
          <ScrollView keyboardShouldPersistTaps='handled' bounces={false}>
            <View className='gap-2.5 px-5 pt-6' style={{ paddingBottom: insets.bottom + 16 }}>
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
