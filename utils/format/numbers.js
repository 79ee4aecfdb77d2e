export const MISSING_VALUE = '—'
export const NO_BREAK_SPACE = '\u00a0'

const MINUS_SIGN = '−'

/** Uses a typographic minus, and never prints a negative zero. */
export function formatNumber(value, fractionDigits, { symbols }) {
  const magnitude = Math.abs(value).toFixed(fractionDigits)
  const sign = value < 0 && Number(magnitude) > 0 ? MINUS_SIGN : ''
  return sign + magnitude.replace('.', symbols.decimalSeparator)
}

export function formatSign(value) {
  return value < 0 ? MINUS_SIGN : '+'
}

export function padTwoDigits(value) {
  return String(value).padStart(2, '0')
}

/** Joins a { value, unit } pair into one string. */
export function formatQuantity({ value, unit }) {
  return unit ? `${value}${NO_BREAK_SPACE}${unit}` : value
}
