import { DAY_MS, HOUR_MS } from '../../../astronomy/time'
import { findWidgetContent } from '../../../utils/widgetSnapshot'
import { REYKJAVIK, TROMSO } from '../../support/places'
import { buildTestSnapshot, SNAPSHOT_NOW_MS, WIDGET_STATES } from '../../support/widgetSnapshots'

const { snapshot } = WIDGET_STATES.day
const findContentAt = (time) => findWidgetContent(snapshot, Date.parse(`2027-04-${time}+02:00`))
const findStateContent = (name) =>
  findWidgetContent(WIDGET_STATES[name].snapshot, WIDGET_STATES[name].nowMs)

test('the text is finished', () => {
  expect(findStateContent('day').period.text).toMatchObject({
    placeName: 'Oslo',
    eventLabel: 'Sunset',
    eventValue: '20:19',
    dayLength: '14h 0m',
    dayLengthDetail: '+5m 26s from yesterday',
    goldenHour: 'Golden 19:24–20:46',
  })
})

test.each([
  ['09T20:18', 'Sunset', '20:19'],
  ['09T20:19', 'Sunrise', '06:16'],
  ['10T06:16', 'Sunset', '20:22'],
])('at %s the next event is %s at %s', (time, eventLabel, eventValue) => {
  expect(findContentAt(time).period.text).toMatchObject({ eventLabel, eventValue })
})

test('the day length changes at local midnight', () => {
  const dayLengths = ['09T23:59', '10T00:00'].map(
    (time) => findContentAt(time).period.text.dayLength
  )

  expect(dayLengths).toEqual(['14h 0m', '14h 5m'])
})

test('entries are at most half an hour apart', () => {
  const timesMs = snapshot.periods.flatMap(({ entries }) => entries.map(({ startMs }) => startMs))

  expect(Math.max(...timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]))).toBe(
    HOUR_MS / 2
  )
})

test.each([
  [47, '13°'],
  [49, null],
])('after %d hours the temperature is %s', (hourCount, expected) => {
  expect(findWidgetContent(snapshot, SNAPSHOT_NOW_MS + hourCount * HOUR_MS).entry.temperature).toBe(
    expected
  )
})

test('weather can be turned off', () => {
  const { periods } = buildTestSnapshot({ settings: { widgetShowWeather: false } })

  expect(periods[0].entries[0]).toMatchObject({ temperature: null, weatherIcon: null })
})

test('sun data lasts 7 days', () => {
  expect(findWidgetContent(snapshot, SNAPSHOT_NOW_MS + 7 * DAY_MS)).not.toBeNull()
})

test.each([
  ['expired', 'Open Daywheel to update'],
  ['no place', 'Add a place to begin'],
])('the %s state shows only "%s"', (name, expectedMessage) => {
  expect(findStateContent(name)).toBeNull()
  expect(WIDGET_STATES[name].snapshot.fallback.message).toBe(expectedMessage)
})

test('polar day shows the date of the next sunset', () => {
  expect(findStateContent('polar').period.text).toMatchObject({
    eventValue: '25 Aug',
    dayLengthDetail: 'Sun up all day',
  })
})

test('on the last day of polar night, tomorrow’s sunrise is shown as a date', () => {
  const { periods } = buildTestSnapshot({ place: TROMSO, nowMs: Date.parse('2027-01-14T08:00Z') })

  expect(periods[0].text.eventValue).toBe('15 Jan')
})

test('a golden hour that began yesterday counts its day offset from today', () => {
  const { periods } = buildTestSnapshot({
    place: REYKJAVIK,
    nowMs: Date.parse('2027-06-22T02:00Z'),
  })

  expect(periods[0].text.goldenHour).toMatch(/^Golden 22:07\s−1 to 04:52$/)
})

test('times follow a 12-hour clock', () => {
  expect(findStateContent('12-hour clock').period.text).toMatchObject({
    eventValue: '8:19',
    eventUnit: 'PM',
  })
})
