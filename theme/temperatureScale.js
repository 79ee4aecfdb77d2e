import { mixColors } from './color'

const STOPS = [
  { temperatureC: -40, token: 'scaleFrigid' },
  { temperatureC: -12, token: 'scaleCold' },
  { temperatureC: 1, token: 'scaleFreezing' },
  { temperatureC: 7, token: 'scaleCool' },
  { temperatureC: 14, token: 'scaleMild' },
  { temperatureC: 26, token: 'scaleWarm' },
  { temperatureC: 45, token: 'scaleHot' },
]

/** One absolute scale, so a color means the same temperature on every day and in every place. */
export function getTemperatureColor(colors, temperatureC) {
  const upperIndex = STOPS.findIndex((stop) => stop.temperatureC > temperatureC)
  if (upperIndex === 0) return colors.scaleFrigid
  if (upperIndex === -1) return colors.scaleHot
  const [lower, upper] = STOPS.slice(upperIndex - 1)
  const weight = (temperatureC - lower.temperatureC) / (upper.temperatureC - lower.temperatureC)
  return mixColors(colors[lower.token], colors[upper.token], weight)
}
