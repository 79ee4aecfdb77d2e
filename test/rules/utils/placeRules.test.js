import { isDuplicatePlace, validatePlaceName } from '../../../utils/placeRules'
import { CURRENT_LOCATION, OSLO } from '../../support/places'

const DEG_PER_METER = 1 / 111_195

test.each([
  [99, true],
  [101, false],
])('a place %d m from a saved one is a duplicate: %s', (distanceMeters, expected) => {
  const candidate = { ...OSLO, latitude: OSLO.latitude + distanceMeters * DEG_PER_METER }

  expect(isDuplicatePlace([OSLO], candidate)).toBe(expected)
})

test('the current location makes no place a duplicate', () => {
  expect(isDuplicatePlace([CURRENT_LOCATION], OSLO)).toBe(false)
})

test.each([
  ['only spaces', ' \u00a0 ', 'nameEmpty'],
  ['60 letters between spaces', ` ${'a'.repeat(60)} `, null],
  ['60 emoji', '🌅'.repeat(60), null],
  ['61 letters', 'a'.repeat(61), 'nameTooLong'],
])('validating a name of %s', (_, name, expectedCode) => {
  expect(validatePlaceName(name)).toBe(expectedCode)
})
