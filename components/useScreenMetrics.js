import { useWindowDimensions } from 'react-native'
import { CARD_PADDING, SCREEN_MARGIN } from '../theme/tokens'

// Limits for the screen's width divided by the font scale.
const NARROW_WIDTH = 360
const MIN_COLUMN_LAYOUT_WIDTH = 320
const CARD_BORDER_WIDTH = 1

export function useScreenMetrics() {
  const { width, height, fontScale } = useWindowDimensions()
  const contentWidth = width - 2 * SCREEN_MARGIN
  const scaledWidth = width / Math.max(fontScale, 1)
  return {
    width,
    height,
    fontScale,
    contentWidth,
    cardContentWidth: contentWidth - 2 * (CARD_PADDING + CARD_BORDER_WIDTH),
    isNarrow: scaledWidth < NARROW_WIDTH,
    isLargeText: scaledWidth < MIN_COLUMN_LAYOUT_WIDTH,
  }
}
