import { createRange } from '../../../utils/collections'
import { findAlignments, findBearingRange, listEventBearings } from '../../../utils/sunAlignment'
import { NEW_YORK, SINGAPORE, TROMSO } from '../../support/places'

const NOW_MS = Date.parse('2027-01-08T15:00Z')
const newYorkSunsets = listEventBearings(NEW_YORK, 'sunset', NOW_MS)

test('New York at a sunset bearing of 300° matches in late May and mid-July', () => {
  const bestDates = findAlignments(newYorkSunsets, 300)
    .filter(({ isBest }) => isBest)
    .map(({ date }) => date)

  expect(bestDates).toEqual([
    expect.stringMatching(/^2027-05-2[5-9]/),
    expect.stringMatching(/^2027-07-1[1-7]/),
  ])
})

test('an impossible bearing has no match', () => {
  expect(findAlignments(newYorkSunsets, 90)).toEqual([])
})

test('at the equator the range is the obliquity on each side of east', () => {
  const range = findBearingRange(listEventBearings(SINGAPORE, 'sunrise', NOW_MS))

  expect(range).toEqual({ startDeg: 67, endDeg: 113 })
})

test('every bearing in the range has a match, also where the azimuth moves degrees a day', () => {
  const events = listEventBearings(TROMSO, 'sunset', NOW_MS)
  const { startDeg, endDeg } = findBearingRange(events)

  const bearingsDeg = createRange(endDeg - startDeg + 1).map((offsetDeg) => startDeg + offsetDeg)

  expect(bearingsDeg.length).toBeGreaterThan(150)
  expect(
    bearingsDeg.filter((bearingDeg) => findAlignments(events, bearingDeg).length === 0)
  ).toEqual([])
})

test('this morning’s sunrise is not offered', () => {
  expect(listEventBearings(NEW_YORK, 'sunrise', NOW_MS)[0].date).toBe('2027-01-09')
})

test('just after its yearly sunset, the South Pole still has the next one', () => {
  const pole = { latitude: -90, longitude: 0, timeZone: 'Antarctica/McMurdo' }

  expect(listEventBearings(pole, 'sunset', Date.parse('2027-03-22T23:05Z'))).toHaveLength(1)
})
