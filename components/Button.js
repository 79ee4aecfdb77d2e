import { LinearGradient } from 'expo-linear-gradient'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTheme } from '../contexts/ThemeContext'
import { SpringPressable } from './SpringPressable'
import { Text } from './Text'

export function Button({ label, isSecondary = false, isBusy = false, disabled = false, ...props }) {
  const { colors } = useTheme()
  const color = isSecondary ? 'text' : 'onAccent'
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`min-h-[54px] flex-row items-center justify-center gap-2.5 overflow-hidden rounded-[18px] bg-control px-6 py-2 ${disabled ? 'opacity-40' : ''}`}
      {...props}
    >
      {!isSecondary && (
        <LinearGradient
          colors={[colors.accentHighlight, colors.accent]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      <Text variant='strong' color={color} className='shrink text-center'>
        {label}
      </Text>
    </SpringPressable>
  )
}
