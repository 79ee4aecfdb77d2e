import fc from 'fast-check'
import { computeSunEvents, SUN_THRESHOLDS } from '../../../astronomy/sunEvents'
import { computeSunPosition } from '../../../astronomy/sunPosition'
import { listDates } from '../../../utils/localDate'
import { getSunDay } from '../../../utils/sunDay'
import referenceDays from '../../reference/sun-days.json'
import { anyDate, anyPlace, checkProperty } from '../../support/properties'

const EVENT_NAMES = SUN_THRESHOLDS.flatMap(({ rising, setting }) => [rising, setting])
const TOLERANCE_SEC = 3

function listComparisons(name) {
  return referenceDays
    .filter(({ grazing }) => !grazing.includes(name))
    .map((expected) => ({ expected, actual: getSunDay(expected, expected.date) }))
}

describe('against the reference days', () => {
  test.each([...EVENT_NAMES, 'solarNoon'])('%s is within 3 s', (name) => {
    const errorsSec = listComparisons(name)
      .filter(({ expected }) => expected[name] !== null)
      .map(({ expected, actual }) => Math.abs(actual[name] - Date.parse(expected[name])) / 1000)

    expect(errorsSec.length).toBeGreaterThan(200)
    expect(Math.max(...errorsSec)).toBeLessThan(TOLERANCE_SEC)
  })

  test.each(EVENT_NAMES)('%s is null on the same dates', (name) => {
    const mismatches = listComparisons(name).filter(
      ({ expected, actual }) => (expected[name] === null) !== (actual[name] === null)
    )

    expect(mismatches).toEqual([])
  })

  test('polarState matches', () => {
    const mismatches = listComparisons('sunrise').filter(
      ({ expected, actual }) => expected.polarState !== actual.polarState
    )

    expect(mismatches).toEqual([])
  })

  test('dayLengthSec is within the tolerance of its two events', () => {
    const errorsSec = listComparisons('sunrise')
      .filter(({ expected }) => !expected.grazing.includes('sunset'))
      .map(({ expected, actual }) => Math.abs(actual.dayLengthSec - expected.dayLengthSec))

    expect(Math.max(...errorsSec)).toBeLessThan(2 * TOLERANCE_SEC)
  })
})

test.each([
  [90, ['sunrise 2027-03-18', 'sunset 2027-09-25']],
  [-90, ['sunset 2027-03-22', 'sunrise 2027-09-21']],
])('at latitude %d the sun rises and sets once a year', (latitude, expectedEvents) => {
  const events = listDates('2027-01-01', 365).flatMap((date) => {
    const sunDay = getSunDay({ latitude, longitude: 0, timeZone: 'UTC' }, date)
    return ['sunrise', 'sunset'].filter((kind) => sunDay[kind]).map((kind) => `${kind} ${date}`)
  })

  expect(events).toEqual(expectedEvents)
})

describe('anywhere and on any date', () => {
  const anyCase = fc.tuple(anyPlace, anyDate, fc.nat(1439)).map(([place, date, minute]) => {
    const noonMs = Date.parse(date) + minute * 60_000
    return { place, noonMs, events: computeSunEvents(place, noonMs) }
  })

  test('every event is null or an instant within the solar day', () =>
    checkProperty(anyCase, ({ events }) => {
      const offsetsMs = EVENT_NAMES.map(
        (name) => (events[name] ?? events.solarNoon) - events.solarNoon
      )

      expect(Math.max(...offsetsMs.map(Math.abs))).toBeLessThan(43_220_000)
    }))

  test('solar noon is the one nearest noonMs', () =>
    checkProperty(anyCase, ({ events, noonMs }) => {
      expect(Math.abs(events.solarNoon - noonMs)).toBeLessThan(43_220_000)
    }))

  test('dayLengthSec is between 0 and 86,400', () =>
    checkProperty(anyCase, ({ events }) => {
      expect(events.dayLengthSec).toBeGreaterThanOrEqual(0)
      expect(events.dayLengthSec).toBeLessThanOrEqual(86_400)
    }))

  test('the sun is at its threshold at each event', () =>
    checkProperty(anyCase, ({ place, events }) => {
      const errorsDeg = SUN_THRESHOLDS.flatMap(({ rising, setting, elevationDeg }) =>
        [events[rising], events[setting]]
          .filter(Boolean)
          .map((timeMs) => Math.abs(computeSunPosition(place, timeMs).elevationDeg - elevationDeg))
      )

      expect(Math.max(0, ...errorsDeg)).toBeLessThan(0.005)
    }))
})
