import { findDarkSky, getMoonDay } from '../../../utils/moonDay'
import { isLitFromRight } from '../../../utils/moonShape'
import { getSunDay } from '../../../utils/sunDay'
import { NEW_YORK, OSLO } from '../../support/places'

const OBSERVER = { latitude: 29, longitude: -81, timeZone: 'UTC' }

// Times from the US Naval Observatory.
test.each([
  ['moonrise', '2019-01-01T08:12Z'],
  ['moonset', '2019-01-01T19:34Z'],
  ['moonrise', '2019-06-05T12:29Z'],
  ['moonset', '2019-06-06T02:46Z'],
  ['moonrise', '2019-11-07T20:14Z'],
])('%s is within 90 s of %s', (name, time) => {
  const moonDay = getMoonDay(OBSERVER, time.slice(0, 10))

  expect(Math.abs(moonDay[name] - Date.parse(time))).toBeLessThan(90_000)
})

test.each([
  ['moonset', '2019-01-07'],
  ['moonrise', '2019-01-22'],
])('there is no %s on %s', (name, date) => {
  expect(getMoonDay(OBSERVER, date)[name]).toBeNull()
})

// January 2019 had a solar eclipse on the 6th and a lunar eclipse on the 21st.
test.each([
  ['2019-01-06', 'new'],
  ['2019-01-09', 'waxingCrescent'],
  ['2019-01-20', 'waxingGibbous'],
  ['2019-01-21', 'full'],
  ['2019-01-31', 'waningCrescent'],
])('the phase on %s is %s', (date, expectedName) => {
  expect(getMoonDay(OBSERVER, date).phaseName).toBe(expectedName)
})

test('the full moon is fully lit', () => {
  expect(getMoonDay(OBSERVER, '2019-01-21').illumination).toBeCloseTo(1, 2)
})

test('the next full and new moon are dated in the zone of the place', () => {
  expect(getMoonDay(NEW_YORK, '2019-01-01')).toMatchObject({
    nextNewMoonDate: '2019-01-05',
    nextFullMoonDate: '2019-01-21',
  })
})

test.each([
  ['waxing', 'north', true],
  ['waning', 'north', false],
  ['waxing', 'south', false],
  ['waning', 'south', true],
])('a %s moon in the %s is lit from the right: %s', (trend, hemisphere, expected) => {
  expect(isLitFromRight(trend === 'waxing' ? 45 : 315, hemisphere === 'north' ? 60 : -34)).toBe(
    expected
  )
})

describe('dark-sky hours', () => {
  test('fill astronomical night at new moon', () => {
    const [{ startMs, endMs }] = findDarkSky(NEW_YORK, '2019-01-05').intervals

    expect(startMs).toBe(getSunDay(NEW_YORK, '2019-01-05').astroDusk)
    expect(endMs).toBe(getSunDay(NEW_YORK, '2019-01-06').astroDawn)
  })

  test('are absent at full moon', () => {
    expect(findDarkSky(NEW_YORK, '2019-01-20')).toEqual({ hasNight: true, intervals: [] })
  })

  test('are absent without astronomical night', () => {
    expect(findDarkSky(OSLO, '2027-06-04')).toEqual({ hasNight: false, intervals: [] })
  })
})
