import { TextInput, View } from 'react-native'
import { useTheme } from '../contexts/ThemeContext'
import { FONTS } from '../theme/tokens'
import { Icon } from './Icon'
import { Text } from './Text'

/** `children` is a trailing control, and `error` is shown under the field. */
export function TextField({ label, icon, error, children, ...props }) {
  const { colors, isLight } = useTheme()
  return (
    <View>
      <View
        className={`flex-row items-center gap-2.5 rounded-[14px] border bg-control pl-3.5 ${error ? 'border-danger' : 'border-transparent'}`}
      >
        {icon && <Icon name={icon} color='muted' />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.switchOn}
          keyboardAppearance={isLight ? 'light' : 'dark'}
          autoCorrect={false}
          maxFontSizeMultiplier={1.6}
          className='min-h-11 min-w-0 flex-1 py-2'
          style={{ color: colors.text, fontFamily: FONTS.regular, fontSize: 16 }}
          {...props}
        />
        {children ?? <View className='w-1' />}
      </View>
      {error && (
        <Text
          role='alert'
          aria-live='polite'
          variant='secondary'
          color='danger'
          className='ml-1 mt-1.5'
        >
          {error}
        </Text>
      )}
    </View>
  )
}
