import nativewindPreset from 'nativewind/preset'
import { DEFAULT_THEME } from './theme/themes'
import { CARD_RADIUS, formatTokenName } from './theme/tokens'

const colorNames = Object.keys(DEFAULT_THEME.colors).map(formatTokenName)

export default {
  content: { relative: true, files: ['./App.js', './{components,navigation,screens}/**/*.js'] },
  presets: [nativewindPreset],
  theme: {
    // Replacing Tailwind's palette leaves no class for a color outside the theme.
    colors: Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    extend: { colors: { transparent: 'transparent' }, borderRadius: { card: `${CARD_RADIUS}px` } },
  },
}
