import { memo } from 'react'
import { View } from 'react-native'
import { useTheme } from '../contexts/ThemeContext'

export const PhaseDot = memo(function PhaseDot({ phase }) {
  const { colors } = useTheme()
  return (
    <View
      className='h-[11px] w-[11px] rounded-full border'
      style={{ backgroundColor: colors[phase], borderColor: colors.track }}
    />
  )
})
