import { CodedError } from './errors'

const NUMBER = '\\d+(?:[.,]\\d+)?'
const SEPARATOR = '[ ,;/]'
// Without hemisphere letters, only the unit marks tell minutes from the next coordinate.
const MARKED_ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`
const LOOSE_ANGLE = `[+-]?${NUMBER}(?:[°': ]+${NUMBER}){0,2}[°'" ]*`

const PAIR_PATTERNS = [
  new RegExp(`^(${MARKED_ANGLE})${SEPARATOR}+(${MARKED_ANGLE})$`),
  new RegExp(`^(${LOOSE_ANGLE}[NSEWO])${SEPARATOR}*(${LOOSE_ANGLE}[NSEWO])$`),
  new RegExp(`^([NSEWO] ?${LOOSE_ANGLE})${SEPARATOR}*([NSEWO] ?${LOOSE_ANGLE})$`),
]
// "59,9,10" is 59.9 and 10, or 59 and 9.10.
const AMBIGUOUS_COMMAS = /^[+-]?\d+,\d+,\d+$/
// "59,9139" is a latitude whose longitude has not been typed yet.
const LONE_DECIMAL = /^[+-]?\d+,\d{4,}$/

function normalizeSymbols(text) {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[´`]/g, "'")
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[′‘’]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/[\s()[\]\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .replace(/[-−–—] ?/g, '-')
    .replace(/^ |[ ,.]+$/g, '')
}

function createFormatError(text) {
  return new CodedError('coordinateFormat', `coordinate text is ambiguous, received "${text}"`)
}

function parseAngle(text, westLetter) {
  const numbers = text.match(new RegExp(NUMBER, 'g')).map((part) => Number(part.replace(',', '.')))
  const [degrees, minutes = 0, seconds = 0] = numbers
  if (minutes >= 60 || seconds >= 60) {
    throw new CodedError('minutesRange', `minutes and seconds must be below 60, received "${text}"`)
  }
  const letter = /[NSEWO]/.exec(text)?.[0].replace(westLetter, 'W')
  const hasMinusSign = text.includes('-')
  const hasInnerFraction = !numbers.slice(0, -1).every(Number.isInteger)
  if (letter === 'O' || hasInnerFraction || (hasMinusSign && ['N', 'E'].includes(letter))) {
    throw createFormatError(text)
  }
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600
  const isNegative = magnitudeDeg > 0 && (hasMinusSign || ['S', 'W'].includes(letter))
  return {
    valueDeg: isNegative ? -magnitudeDeg : magnitudeDeg,
    axis: letter && (['N', 'S'].includes(letter) ? 'latitude' : 'longitude'),
  }
}

function checkRange(name, valueDeg, limitDeg) {
  if (Math.abs(valueDeg) <= limitDeg) return valueDeg
  const message = `${name} must be in [-${limitDeg}, ${limitDeg}], received ${valueDeg}`
  throw new CodedError(`${name}Range`, message)
}

/**
 * Parses a latitude and longitude in decimal or sexagesimal form. Returns null for other text, and
 * throws a CodedError for a pair that is ambiguous or out of range. "O" is west in French and
 * Spanish but east in German, so it is accepted only as the `westLetter` of the user's language.
 */
export function parseCoordinates(text, westLetter = 'W') {
  const normalized = normalizeSymbols(text)
  if (AMBIGUOUS_COMMAS.test(normalized)) throw createFormatError(text)
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(normalized)).find(Boolean)
  if (!match || LONE_DECIMAL.test(normalized)) return null

  const first = parseAngle(match[1], westLetter)
  const second = parseAngle(match[2], westLetter)
  if (first.axis && first.axis === second.axis) throw createFormatError(text)
  const [latitude, longitude] = first.axis === 'longitude' ? [second, first] : [first, second]
  return {
    latitude: checkRange('latitude', latitude.valueDeg, 90),
    longitude: checkRange('longitude', longitude.valueDeg, 180),
  }
}

/** For example "59.91° N, 10.75° E". */
export function formatCoordinates({ latitude, longitude }, westLetter = 'W') {
  const formatMagnitude = (valueDeg) => `${Number(Math.abs(valueDeg).toFixed(4))}°`
  const latitudeText = `${formatMagnitude(latitude)} ${latitude < 0 ? 'S' : 'N'}`
  return `${latitudeText}, ${formatMagnitude(longitude)} ${longitude < 0 ? westLetter : 'E'}`
}
