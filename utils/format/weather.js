// `units` is "metric" or "imperial". A null value is shown as a dash.
import { formatNumber, MISSING_VALUE } from './numbers'

const MM_PER_INCH = 25.4
const MPH_PER_MPS = 2.236936
const MISSING_QUANTITY = { value: MISSING_VALUE, unit: '' }

/** The Beaufort scale, with adjacent forces that share an everyday name merged. */
const WIND_CLASSES = [
  { name: 'calm', limitMps: 0.5 },
  { name: 'light', limitMps: 3.4 },
  { name: 'gentle', limitMps: 5.5 },
  { name: 'moderate', limitMps: 8 },
  { name: 'fresh', limitMps: 10.8 },
  { name: 'strong', limitMps: 17.2 },
  { name: 'gale', limitMps: 24.5 },
  { name: 'storm', limitMps: Infinity },
]

export function formatTemperature(temperatureC, units, locale) {
  if (temperatureC === null) return MISSING_VALUE
  return `${formatNumber(units === 'imperial' ? temperatureC * 1.8 + 32 : temperatureC, 0, locale)}°`
}

export function describePrecipitation(amountMm, units, locale) {
  if (amountMm === null) return MISSING_QUANTITY
  if (units === 'metric') {
    const fractionDigits = amountMm === 0 || amountMm >= 10 ? 0 : 1
    return { value: formatNumber(amountMm, fractionDigits, locale), unit: locale.t('units.mm') }
  }
  const inches = amountMm / MM_PER_INCH
  const prefix = inches < 0.005 ? '<' : ''
  const value = amountMm === 0 ? '0' : prefix + formatNumber(Math.max(inches, 0.01), 2, locale)
  return { value, unit: locale.t('units.inches') }
}

export function describeWindSpeed(speedMps, units, locale) {
  if (speedMps === null) return MISSING_QUANTITY
  return units === 'metric'
    ? { value: formatNumber(speedMps, speedMps < 10 ? 1 : 0, locale), unit: locale.t('units.ms') }
    : { value: formatNumber(speedMps * MPH_PER_MPS, 0, locale), unit: locale.t('units.mph') }
}

export function formatWindClass(speedMps, { t }) {
  if (speedMps === null) return MISSING_VALUE
  return t(`weather.windClasses.${WIND_CLASSES.find(({ limitMps }) => speedMps < limitMps).name}`)
}

export function describePercentage(percentage) {
  return percentage === null ? MISSING_QUANTITY : { value: `${Math.round(percentage)}`, unit: '%' }
}

/** Fills the `percent` placeholder of the translation `key`. */
export function formatPercentage(key, percentage, { t }) {
  return percentage === null ? MISSING_VALUE : t(key, { percent: Math.round(percentage) })
}
