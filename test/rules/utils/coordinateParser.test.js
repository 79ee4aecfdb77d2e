import fc from 'fast-check'
import { formatCoordinates, parseCoordinates } from '../../../utils/coordinateParser'
import { checkProperty, generateDegrees } from '../../support/properties'

const anyCoordinates = fc.record({
  latitude: generateDegrees(-90, 90),
  longitude: generateDegrees(-180, 180),
})

test.each([
  ['59.91, 10.75', 59.91, 10.75],
  ['59.91,10.75', 59.91, 10.75],
  ['59,91 10,75', 59.91, 10.75],
  ['59,91, 10,75', 59.91, 10.75],
  ['59,91,10,75', 59.91, 10.75],
  [' (59.91; 10.75) ', 59.91, 10.75],
  ['５９．９１，１０．７５', 59.91, 10.75],
  ['78N 15E', 78, 15],
  ['n 78 w 15', 78, -15],
  ['15E 78N', 78, 15],
  ['−33.87 151.21', -33.87, 151.21],
  ['33°52′S 151°12′E', -33.8667, 151.2],
  ['33 52 S, 151 12 E', -33.8667, 151.2],
  ['40°42\'46"N 74°00\'22"W', 40.7128, -74.0061],
  ['40º42’46” N 74º0’22” W', 40.7128, -74.0061],
  ['-0°30′ 10°15′36″', -0.5, 10.26],
  ['90 -180', 90, -180],
])('%s is %d, %d', (text, latitude, longitude) => {
  expect(parseCoordinates(text)).toEqual({
    latitude: expect.closeTo(latitude, 3),
    longitude: expect.closeTo(longitude, 3),
  })
})

test('O is west where the language says so', () => {
  expect(parseCoordinates('40N 3O', 'O').longitude).toBe(-3)
})

test.each([
  ['91, 10', 'latitudeRange'],
  ['10, −180.5', 'longitudeRange'],
  ['33°61′S 151°12′E', 'minutesRange'],
  ['78N 15S', 'coordinateFormat'],
  ['-78N 15E', 'coordinateFormat'],
  ['59,9,10', 'coordinateFormat'],
  ['48N 11O', 'coordinateFormat'],
])('%s is refused with %s', (text, code) => {
  expect(() => parseCoordinates(text)).toThrow(expect.objectContaining({ code }))
})

test.each(['Oslo', '59.91', '25 de Mayo', '1 2 3', ''])('"%s" is not a coordinate pair', (text) => {
  expect(parseCoordinates(text)).toBeNull()
})

test.each([
  ['decimal points', ({ latitude, longitude }) => `${latitude}, ${longitude}`],
  ['decimal commas', ({ latitude, longitude }) => `${latitude} ${longitude}`.replaceAll('.', ',')],
  ['hemisphere letters', formatCoordinates],
])('any pair survives a round trip through %s', (_, formatPair) =>
  checkProperty(anyCoordinates, (coordinates) => {
    expect(parseCoordinates(formatPair(coordinates))).toEqual(coordinates)
  })
)

test('any text gives null, a coded error or a pair in range', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'0011559 ,,..-−°\'"NSEW'), maxLength: 14 })
  const isAcceptable = (text) => {
    try {
      const pair = parseCoordinates(text)
      return pair === null || (Math.abs(pair.latitude) <= 90 && Math.abs(pair.longitude) <= 180)
    } catch (error) {
      return error.name === 'CodedError'
    }
  }

  return checkProperty(anyText, (text) => expect(isAcceptable(text)).toBe(true), 5000)
})
