/** Each weight is a font family of its own on a phone. */
export const FONTS = {
  light: 'Outfit_300Light',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
}

export const SCREEN_MARGIN = 16
export const CARD_PADDING = 16
export const CARD_RADIUS = 20

/** Converts a color token such as "skyMuted" to its class name suffix, "sky-muted". */
export function formatTokenName(token) {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
}
