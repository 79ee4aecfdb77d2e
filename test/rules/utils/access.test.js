import { DAY_MS } from '../../../astronomy/time'
import {
  canAddPlace,
  findFreePlace,
  getAccess,
  resolvePreferences,
  resolveSettings,
} from '../../../utils/access'
import { CURRENT_LOCATION, KYOTO, OSLO } from '../../support/places'

const EXPIRES_AT = Date.parse('2027-04-01T00:00Z')
const FREE_ACCESS = getAccess(null, 0)

test.each([
  ['before expiry', -1, true],
  ['exactly 7 days after an unconfirmed expiry', 7 * DAY_MS, true],
  ['1 ms past those 7 days', 7 * DAY_MS + 1, false],
])('full access %s (%d ms) is %s', (_, offsetMs, expected) => {
  expect(getAccess({ active: true, expiresAt: EXPIRES_AT }, EXPIRES_AT + offsetMs).isFull).toBe(
    expected
  )
})

test('an inactive entitlement gets no grace', () => {
  expect(getAccess({ active: false, expiresAt: EXPIRES_AT }, EXPIRES_AT - DAY_MS).isFull).toBe(
    false
  )
})

test('premium choices have no effect without full access', () => {
  const settings = {
    themeId: 'ember',
    widgetThemeId: 'paper',
    widgetShowWeather: false,
    widgetShowGoldenHour: true,
  }

  expect(resolveSettings(settings, FREE_ACCESS)).toEqual({
    themeId: 'sky',
    widgetThemeId: 'sky',
    widgetShowWeather: true,
    widgetShowGoldenHour: false,
  })
})

test('only sunrise and sunset alerts are free', () => {
  const preferences = ['sunrise', 'sunset', 'goldenHour', 'summary'].map((kind) => ({
    kind,
    enabled: true,
  }))

  const enabledFlags = resolvePreferences(preferences, FREE_ACCESS).map(({ enabled }) => enabled)

  expect(enabledFlags).toEqual([true, true, false, false])
})

test.each([
  ['Kyoto', KYOTO],
  ['current', OSLO],
])(
  'with %s active, the free place is the active or else the first saved one',
  (activePlaceId, expected) => {
    expect(findFreePlace([CURRENT_LOCATION, OSLO, KYOTO], activePlaceId)).toBe(expected)
  }
)

test('the current location does not count toward the free limit', () => {
  expect(canAddPlace([CURRENT_LOCATION], FREE_ACCESS)).toBe(true)
})
