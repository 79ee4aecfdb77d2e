import Ionicons from '@expo/vector-icons/Ionicons'
import { memo } from 'react'
import { useTheme } from '../contexts/ThemeContext'

/** Decorative: the control or text beside it carries the meaning. `color` is a theme token. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme()
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
})
