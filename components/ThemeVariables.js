import { vars } from 'nativewind'
import { useMemo } from 'react'
import { View } from 'react-native'
import { useTheme } from '../contexts/ThemeContext'
import { formatTokenName } from '../theme/tokens'

function createVariables(colors) {
  const entries = Object.entries(colors)
  return vars(
    Object.fromEntries(
      entries.map(([token, color]) => [`--color-${formatTokenName(token)}`, color])
    )
  )
}

/** The root view of a window: it defines the variables behind the color class names. */
export function ThemeVariables({ children }) {
  const { colors } = useTheme()
  const variables = useMemo(() => createVariables(colors), [colors])
  return (
    <View className='flex-1' style={variables}>
      {children}
    </View>
  )
}
