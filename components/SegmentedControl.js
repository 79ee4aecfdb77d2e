import { Pressable, View } from 'react-native'
import { Text } from './Text'

/** `options` is { value, label }[]. Unless `isInline`, it takes the whole available width. */
export function SegmentedControl({ label, options, value, onChange, isInline = false }) {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className='flex-row rounded-[14px] bg-control px-[3px]'
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role='radio'
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`py-[3px] active:opacity-60 ${isInline ? '' : 'grow'}`}
          >
            <View
              className={`min-h-[38px] items-center justify-center rounded-[11px] px-3 ${isSelected ? 'bg-text' : ''}`}
            >
              <Text
                variant='control'
                color={isSelected ? 'background' : 'muted'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
