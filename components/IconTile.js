import { memo } from 'react'
import { View } from 'react-native'
import { useTheme } from '../contexts/ThemeContext'
import { addAlpha } from '../theme/color'
import { Icon } from './Icon'

export const IconTile = memo(function IconTile({ name, color = 'muted', size = 32 }) {
  const { colors } = useTheme()
  return (
    <View
      className='items-center justify-center'
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: addAlpha(colors[color], 0.15),
      }}
    >
      <Icon name={name} size={size * 0.56} color={color} />
    </View>
  )
})
