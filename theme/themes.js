import { addAlpha, mixColors } from './color'
import { AURORA_PALETTE } from './palettes/aurora'
import { BLOSSOM_PALETTE } from './palettes/blossom'
import { DARKROOM_PALETTE } from './palettes/darkroom'
import { DUNE_PALETTE } from './palettes/dune'
import { EMBER_PALETTE } from './palettes/ember'
import { GLACIER_PALETTE } from './palettes/glacier'
import { INK_PALETTE } from './palettes/ink'
import { LAGOON_PALETTE } from './palettes/lagoon'
import { MOSS_PALETTE } from './palettes/moss'
import { ORCHID_PALETTE } from './palettes/orchid'
import { PAPER_PALETTE } from './palettes/paper'
import { SKY_PALETTE } from './palettes/sky'

const BLACK = '#000000'
const WHITE = '#ffffff'

/** Adds the surface colors, which are translucent so the sky shows through them. */
function createTheme(name, palette, { premium = true, isLight = false, isDim = false } = {}) {
  const { text, background, accent } = palette
  const surfaces = {
    card: isLight ? addAlpha(WHITE, 0.62) : addAlpha(text, 0.06),
    sheet: isLight ? palette.tabBar : mixColors(background, text, 0.08),
    border: addAlpha(text, isDim ? 0.2 : 0.09),
    control: addAlpha(text, isLight ? 0.07 : 0.1),
    track: addAlpha(text, 0.22),
    chip: isLight ? addAlpha(WHITE, 0.75) : addAlpha(text, 0.16),
    selected: addAlpha(palette.positive, 0.1),
    skyMuted: addAlpha(text, isDim ? 0.95 : 0.85),
    skyShade: isLight ? addAlpha(WHITE, 0.5) : addAlpha(BLACK, 0.24),
    scrim: addAlpha(BLACK, isLight ? 0.35 : 0.65),
    accentHighlight: mixColors(accent, palette.dayHighlight, isDim ? 0 : 0.3),
  }
  return { id: name.toLowerCase(), name, premium, isLight, colors: { ...palette, ...surfaces } }
}

export const THEMES = [
  createTheme('Sky', SKY_PALETTE, { premium: false }),
  createTheme('Ink', INK_PALETTE, { premium: false }),
  createTheme('Paper', PAPER_PALETTE, { premium: false, isLight: true }),
  createTheme('Aurora', AURORA_PALETTE),
  createTheme('Ember', EMBER_PALETTE),
  createTheme('Orchid', ORCHID_PALETTE),
  createTheme('Glacier', GLACIER_PALETTE, { isLight: true }),
  createTheme('Dune', DUNE_PALETTE),
  createTheme('Lagoon', LAGOON_PALETTE),
  createTheme('Moss', MOSS_PALETTE),
  createTheme('Blossom', BLOSSOM_PALETTE, { isLight: true }),
  createTheme('Darkroom', DARKROOM_PALETTE, { isDim: true }),
]

export const DEFAULT_THEME = THEMES[0]

/** Falls back to the default theme for an unknown `themeId`. */
export function getTheme(themeId) {
  return THEMES.find((theme) => theme.id === themeId) ?? DEFAULT_THEME
}
