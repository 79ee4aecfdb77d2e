import { memo } from 'react'
import { Text as NativeText, StyleSheet } from 'react-native'
import { useTheme } from '../contexts/ThemeContext'
import { FONTS } from '../theme/tokens'

const TABULAR = { fontVariant: ['tabular-nums'] }

const VARIANTS = StyleSheet.create({
  display: { fontFamily: FONTS.light, fontSize: 44, letterSpacing: -1 },
  clock: { fontFamily: FONTS.light, fontSize: 30, letterSpacing: -0.6, ...TABULAR },
  title: { fontFamily: FONTS.semibold, fontSize: 30, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.semibold, fontSize: 21, letterSpacing: -0.2 },
  value: { fontFamily: FONTS.medium, fontSize: 24, letterSpacing: -0.2, ...TABULAR },
  subheading: { fontFamily: FONTS.medium, fontSize: 18 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 16 },
  callout: { fontFamily: FONTS.regular, fontSize: 15 },
  control: { fontFamily: FONTS.medium, fontSize: 14 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13 },
  caption: { fontFamily: FONTS.regular, fontSize: 12 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
})

const MUTED_VARIANTS = ['secondary', 'caption', 'label']
const LARGE_VARIANTS = ['display', 'clock', 'title', 'heading', 'value']

/**
 * `color` is a theme token, and `size` replaces the variant's font size. Large type grows less
 * with the system's text size than small type.
 */
export const Text = memo(function Text({ variant = 'body', color, size, style, ...props }) {
  const { colors } = useTheme()
  const token = color ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'text')
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.35 : 2}
      style={[
        VARIANTS[variant],
        { color: colors[token], fontSize: size ?? VARIANTS[variant].fontSize },
        style,
      ]}
      {...props}
    />
  )
})
