import { buildMonthWeeks } from '../../../utils/calendarMonth'
import { findNextSeason } from '../../../utils/seasonDates'
import { buildYearChart } from '../../../utils/yearChart'
import { createTestLocale } from '../../support/locale'
import { LONGYEARBYEN, OSLO, REYKJAVIK, SINGAPORE, SYDNEY } from '../../support/places'

const locale = createTestLocale()

function listCells(place, month) {
  return buildMonthWeeks(place, { year: 2027, month }, locale).flat().filter(Boolean)
}

test.each([
  ['Monday', 1, 3],
  ['Saturday', 6, 5],
  ['Sunday', 7, 4],
])(
  'weeks that start on %s put Thursday 1 April in the right column',
  (_, firstWeekday, expectedIndex) => {
    const [firstWeek] = buildMonthWeeks(
      OSLO,
      { year: 2027, month: 4 },
      createTestLocale({ firstWeekday })
    )

    expect(firstWeek.findIndex(Boolean)).toBe(expectedIndex)
  }
)

test('a clock change is marked on its date alone', () => {
  expect(listCells(OSLO, 3).filter(({ clockChange }) => clockChange)).toMatchObject([
    { dayOfMonth: 28, clockChange: 'Clocks go forward 1h' },
  ])
})

test.each([
  [OSLO, 21],
  [SYDNEY, 22],
])('the solstice is marked on its local date (%#)', (place, dayOfMonth) => {
  expect(listCells(place, 6).filter(({ seasonName }) => seasonName)).toMatchObject([{ dayOfMonth }])
})

test('a sunset after midnight carries its day offset', () => {
  expect(listCells(REYKJAVIK, 6)[20].sunset).toEqual({ time: '00:04', dayOffset: '+1' })
})

test('the bar of a polar day fills its track', () => {
  expect(listCells(LONGYEARBYEN, 6)[20].bar).toEqual({ start: 0, length: 1 })
})

test('after the December solstice, the next season is next year’s equinox', () => {
  expect(findNextSeason('2026-12-25', 'UTC').date).toBe('2027-03-20')
})

test.each([
  ['Oslo', 'longestDay', OSLO, /^21 Jun$/],
  ['Sydney', 'longestDay', SYDNEY, /^22 Dec$/],
  ['Singapore', 'longestDay', SINGAPORE, /^2[0-3] Jun$/],
  ['Singapore', 'earliestSunrise', SINGAPORE, /Nov$/],
  ['Singapore', 'latestSunset', SINGAPORE, /Feb$/],
  ['Reykjavík', 'latestSunset', REYKJAVIK, /^2\d Jun$/],
  ['Longyearbyen', 'longestDay', LONGYEARBYEN, /^\d+ Apr – \d+ Aug$/],
  ['Longyearbyen', 'shortestDay', LONGYEARBYEN, /^\d+ Oct – \d+ Feb$/],
])('in %s, %s falls where it should', (_, name, place, expectedDates) => {
  const { extremes } = buildYearChart(place, 2027, locale)

  expect(extremes.find((extreme) => extreme.name === name).dates).toMatch(expectedDates)
})
