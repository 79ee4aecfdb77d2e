import { mixColors, parseColor } from '../../../theme/color'
import { getSkyColors, SKY_SHARE_BEHIND_CARDS } from '../../../theme/sky'
import { THEMES } from '../../../theme/themes'
import { createRange } from '../../../utils/collections'

const MIN_CONTRAST = 4.5
const CARD_TEXT = [
  ...['text', 'muted', 'positive', 'danger', 'sunrise', 'sunset'],
  ...['temperature', 'precipitation', 'wind', 'humidity'],
]

/** Composites `layers`, from an opaque back to the front, into RGB channels. */
function flattenLayers(layers) {
  return layers.reduce((backdrop, color) => {
    if (color.startsWith('#')) return parseColor(color)
    const channels = color.match(/[\d.]+/g).map(Number)
    return backdrop.map((channel, index) => channel + (channels[index] - channel) * channels[3])
  }, [])
}

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(layers) {
  const [red, green, blue] = flattenLayers(layers)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** `surfaces` is [layers, text tokens][]. */
function listLowContrastPairs(colors, surfaces) {
  return surfaces.flatMap(([layers, tokens]) =>
    tokens.flatMap((token) => {
      const ratio =
        (computeLuminance([...layers, colors[token]]) + 0.05) / (computeLuminance(layers) + 0.05)
      const contrast = Math.max(ratio, 1 / ratio)
      return contrast < MIN_CONTRAST
        ? [`${token} on ${layers.join(' + ')}: ${contrast.toFixed(2)}`]
        : []
    })
  )
}

test('Sky, Ink and Paper are free, and nine themes are premium', () => {
  expect(THEMES.filter(({ premium }) => !premium).map(({ name }) => name)).toEqual([
    'Sky',
    'Ink',
    'Paper',
  ])
  expect(THEMES.filter(({ premium }) => premium)).toHaveLength(9)
})

test('at least three themes are light', () => {
  expect(
    THEMES.filter(({ colors }) => computeLuminance([colors.background]) > 0.7).length
  ).toBeGreaterThanOrEqual(3)
})

describe.each(THEMES)('$name', ({ colors }) => {
  test('defines every color token', () => {
    expect(Object.keys(colors).sort()).toEqual(Object.keys(THEMES[0].colors).sort())
  })

  test('text has a contrast of 4.5:1 on every sky', () => {
    const skies = createRange(61).map((step) => getSkyColors(colors, step / 2 - 19))

    const surfaces = skies.flatMap(([top, bottom]) => [
      ...[top, bottom].flatMap((sky) => [
        [[sky], ['text', 'skyMuted']],
        [
          [sky, colors.skyShade],
          ['text', 'skyMuted', 'sunrise', 'sunset'],
        ],
      ]),
      [[mixColors(colors.background, bottom, 0.5), colors.chip], ['text']],
      [[mixColors(colors.background, bottom, SKY_SHARE_BEHIND_CARDS), colors.card], CARD_TEXT],
    ])

    expect(listLowContrastPairs(colors, surfaces)).toEqual([])
  })

  test('text has a contrast of 4.5:1 on every other surface', () => {
    const surfaces = [
      ...[colors.background, colors.backgroundTop, colors.sheet].flatMap((base) => [
        [[base], ['text', 'muted', 'danger', 'sunrise']],
        [[base, colors.card], CARD_TEXT],
        [
          [base, colors.control],
          ['text', 'muted', 'danger'],
        ],
      ]),
      [
        [colors.backgroundTop, colors.selected],
        ['text', 'sunrise', 'sunset'],
      ],
      [[colors.tabBar], ['text', 'muted']],
      [[colors.accent], ['onAccent']],
      [[colors.text], ['background']],
    ]

    expect(listLowContrastPairs(colors, surfaces)).toEqual([])
  })
})
