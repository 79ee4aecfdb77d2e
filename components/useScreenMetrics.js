import { useWindowDimensions } from 'react-native'
import { CARD_PADDING, SCREEN_MARGIN } from '../theme/tokens'

const NARROW_WIDTH = 360
const LARGE_FONT_SCALE = 1.2
const CARD_BORDER_WIDTH = 1

export function useScreenMetrics() {
  const { width, height, fontScale } = useWindowDimensions()
  const contentWidth = width - 2 * SCREEN_MARGIN
  return {
    width,
    height,
    fontScale,
    contentWidth,
    cardContentWidth: contentWidth - 2 * (CARD_PADDING + CARD_BORDER_WIDTH),
    isNarrow: width < NARROW_WIDTH,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  }
}
