import fc from 'fast-check'
import { computeSunPosition } from '../../../astronomy/sunPosition'
import { getPhaseIntervals, getPhasePeriods, listGoldenHours } from '../../../utils/lightPhases'
import { getDateInterval, listDates } from '../../../utils/localDate'
import { OSLO, REYKJAVIK, TROMSO } from '../../support/places'
import { anyDate, anyPlace, checkProperty } from '../../support/properties'

const ELEVATION_RANGES_DEG = {
  night: [-90, -18],
  astronomical: [-18, -12],
  nautical: [-12, -6],
  blue: [-6, -4],
  golden: [-4, 6],
  day: [6, 90],
}

test('phase intervals cover each local date exactly', () =>
  checkProperty(
    fc.tuple(anyPlace, anyDate, fc.boolean()),
    ([place, date, goldenHourEnabled]) => {
      const day = getDateInterval(date, place.timeZone)

      const intervals = getPhaseIntervals(place, date, goldenHourEnabled)

      expect([...intervals.map(({ startMs }) => startMs), day.endMs]).toEqual([
        day.startMs,
        ...intervals.map(({ endMs }) => endMs),
      ])
    },
    3000
  ))

test('the elevation in the middle of each interval belongs to its phase', () =>
  checkProperty(
    fc.tuple(anyPlace, anyDate),
    ([place, date]) => {
      for (const { phase, startMs, endMs } of getPhaseIntervals(place, date, true)) {
        const { elevationDeg } = computeSunPosition(place, (startMs + endMs) / 2)
        const [lowDeg, highDeg] = ELEVATION_RANGES_DEG[phase]

        expect(elevationDeg).toBeGreaterThan(lowDeg - 0.05)
        expect(elevationDeg).toBeLessThan(highDeg + 0.05)
      }
    },
    3000
  ))

test('without golden hour, civil twilight meets day', () => {
  const phases = getPhaseIntervals(OSLO, '2027-04-09', false).map(({ phase }) => phase)

  expect(phases.slice(0, 5)).toEqual(['night', 'astronomical', 'nautical', 'civil', 'day'])
})

test('a date in Reykjavík in June begins in the previous solar day’s daylight', () => {
  expect(getPhaseIntervals(REYKJAVIK, '2027-06-21', false)[0].phase).toBe('day')
})

test('golden hour in Tromsø on 21 December is one interval across noon', () => {
  expect(getPhasePeriods(TROMSO, '2027-12-21', 'golden')).toMatchObject([{ period: 'midday' }])
})

test('a golden hour that lasts through the night is listed once', () => {
  const periods = listGoldenHours(REYKJAVIK, listDates('2027-06-21', 2)).map(({ period }) => period)

  expect(periods).toEqual(['morning', 'evening', 'evening'])
})
