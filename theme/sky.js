import { mixColors } from './color'

/** Gradients from back to front. Each fades in over its range of solar elevation. */
export const SKY_LAYERS = [
  { name: 'night', top: 'skyNightTop', bottom: 'skyNightBottom', fadeRangeDeg: [-92, -91] },
  { name: 'twilight', top: 'skyTwilightTop', bottom: 'skyTwilightBottom', fadeRangeDeg: [-18, -6] },
  { name: 'horizon', top: 'skyHorizonTop', bottom: 'skyHorizonBottom', fadeRangeDeg: [-6, -1] },
  { name: 'day', top: 'skyDayTop', bottom: 'skyDayBottom', fadeRangeDeg: [4, 10] },
]

/** The share of the sky's bottom color that remains where the first card starts. */
export const SKY_SHARE_BEHIND_CARDS = 0.28

export function getLayerOpacity([startDeg, endDeg], elevationDeg) {
  'worklet'
  return Math.min(1, Math.max(0, (elevationDeg - startDeg) / (endDeg - startDeg)))
}

/** The [top, bottom] colors that the stacked layers produce at `elevationDeg`. */
export function getSkyColors(colors, elevationDeg) {
  return ['top', 'bottom'].map((edge) =>
    SKY_LAYERS.reduce(
      (color, layer) =>
        mixColors(color, colors[layer[edge]], getLayerOpacity(layer.fadeRangeDeg, elevationDeg)),
      colors.background
    )
  )
}
