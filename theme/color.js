/** The red, green and blue channels of a "#rrggbb" color, each in [0, 255]. */
export function parseColor(color) {
  const value = parseInt(color.slice(1), 16)
  return [value >> 16, (value >> 8) & 0xff, value & 0xff]
}

/** Blends two "#rrggbb" colors; `weight` 0 gives `first` and 1 gives `second`. */
export function mixColors(first, second, weight) {
  if (weight <= 0) return first
  if (weight >= 1) return second
  const secondChannels = parseColor(second)
  const channels = parseColor(first).map((channel, index) =>
    Math.round(channel + (secondChannels[index] - channel) * weight)
  )
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`
}

export function addAlpha(color, alpha) {
  return `rgba(${parseColor(color).join(', ')}, ${alpha})`
}
