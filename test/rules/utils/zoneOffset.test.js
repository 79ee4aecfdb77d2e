import fc from 'fast-check'
import { IANAZone } from 'luxon'
import { DAY_MS, HOUR_MS } from '../../../astronomy/time'
import { checkProperty } from '../../support/properties'

const SUMMER_MS = Date.parse('2027-07-01T12:00Z')
const NativeDateTimeFormat = Intl.DateTimeFormat

/** A copy of the module with empty caches. */
function loadModule() {
  jest.resetModules()
  return require('../../../utils/zoneOffset')
}

function overrideFormatOptions(getOverrides) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new NativeDateTimeFormat(locale, { ...options, ...getOverrides(options) })
    )
}

afterEach(() => jest.restoreAllMocks())

test('offsets agree with luxon in every zone', () => {
  const { getZoneOffsetMs } = loadModule()
  const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'))
  const anyTimeMs = fc.nat(5 * 365 * 96).map((step) => Date.UTC(2025, 0) + step * 900_000)

  return checkProperty(
    fc.tuple(anyZone, anyTimeMs),
    ([timeZone, timeMs]) => {
      expect(getZoneOffsetMs(timeZone, timeMs)).toBeCloseTo(
        IANAZone.create(timeZone).offset(timeMs) * 60_000
      )
    },
    3000
  )
})

test('the offset changes at the exact instant of a transition', () => {
  const { getZoneOffsetMs } = loadModule()
  const transitionMs = Date.parse('2027-03-28T01:00Z')

  expect(getZoneOffsetMs('Europe/Oslo', transitionMs - 1)).toBe(HOUR_MS)
  expect(getZoneOffsetMs('Europe/Oslo', transitionMs)).toBe(2 * HOUR_MS)
})

test('a year of lookups makes at most 100 Intl calls', () => {
  const { getZoneOffsetMs } = loadModule()
  const formatSpy = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')

  for (let day = 0; day < 366; day += 1) getZoneOffsetMs('Europe/Oslo', SUMMER_MS + day * DAY_MS)

  expect(formatSpy.mock.calls.length).toBeLessThanOrEqual(100)
})

test('a zone name that the OS rejects falls back to its alias', () => {
  overrideFormatOptions(({ timeZone }) => timeZone === 'Europe/Kyiv' && { timeZone: 'Unknown' })

  expect(loadModule().getZoneOffsetMs('Europe/Kyiv', SUMMER_MS)).toBe(3 * HOUR_MS)
})

test.each([
  ['h24', 'Atlantic/Reykjavik', 0],
  ['h12', 'Atlantic/Reykjavik', 0],
  ['h12', 'America/New_York', -4],
  ['h11', 'Pacific/Auckland', 12],
])('an OS that forces %s still gives the offset of %s', (hourCycle, timeZone, expectedHours) => {
  overrideFormatOptions(() => ({ hourCycle }))

  expect(loadModule().getZoneOffsetMs(timeZone, SUMMER_MS)).toBe(expectedHours * HOUR_MS)
})
