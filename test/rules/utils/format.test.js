import { formatBearing, formatElevation } from '../../../utils/format/angles'
import { formatDate } from '../../../utils/format/dates'
import { formatDayLength, formatDayLengthChange } from '../../../utils/format/durations'
import { formatQuantity } from '../../../utils/format/numbers'
import { formatEventTime, formatInterval } from '../../../utils/format/times'
import {
  describePrecipitation,
  describeWindSpeed,
  formatTemperature,
} from '../../../utils/format/weather'
import { formatZoneLabel } from '../../../utils/format/zones'
import { createTestLocale, normalizeSpaces } from '../../support/locale'

const locale = createTestLocale()
const DAY = { date: '2027-06-21', timeZone: 'UTC' }
const parseJuneTime = (text) => Date.parse(`2027-06-${text}Z`)

test.each([
  ['21T06:19:29', 'h23', '06:19'],
  ['21T06:19:30', 'h23', '06:20'],
  ['21T23:59:45', 'h23', '00:00 +1'],
  ['20T23:50:00', 'h23', '23:50 −1'],
  ['21T00:05:00', 'h12', '12:05 AM'],
  ['21T12:05:00', 'h12', '12:05 PM'],
])('an event at %s on a %s clock reads %s', (time, hourCycle, expectedText) => {
  const text = formatEventTime(parseJuneTime(time), DAY, createTestLocale({ hourCycle }))

  expect(normalizeSpaces(text)).toBe(expectedText)
})

test.each([
  ['21T05:53', '21T07:15', 'h23', '05:53–07:15'],
  ['21T05:53', '21T07:15', 'h12', '5:53–7:15 AM'],
  ['21T10:29', '21T12:55', 'h12', '10:29 AM–12:55 PM'],
  ['20T22:06', '21T04:52', 'h23', '22:06 −1 to 04:52'],
  ['22T02:06', '22T05:51', 'h23', '02:06 +1 to 05:51 +1'],
])('the interval %s to %s on a %s clock reads %s', (start, end, hourCycle, expectedText) => {
  const interval = { startMs: parseJuneTime(start), endMs: parseJuneTime(end) }

  expect(normalizeSpaces(formatInterval(interval, DAY, createTestLocale({ hourCycle })))).toBe(
    expectedText
  )
})

test.each([
  [134, '+2m 14s'],
  [-65, '−1m 5s'],
  [0, '+0m 0s'],
  [4320, '+1h 12m'],
])('a change of %d s reads %s', (changeSec, expectedText) => {
  expect(formatDayLengthChange(changeSec, locale)).toBe(expectedText)
})

test.each([
  [86_400, '24h'],
  [0, '0h'],
  [50_390, '14h 0m'],
])('a day length of %d s reads %s', (lengthSec, expectedText) => {
  expect(formatDayLength(lengthSec, locale)).toBe(expectedText)
})

test.each([
  ['Asia/Tokyo', 'UTC+9 · 7h ahead'],
  ['Asia/Kathmandu', 'UTC+5:45 · 3h 45m ahead'],
  ['America/St_Johns', 'UTC−2:30 · 4h 30m behind'],
  ['Europe/Paris', null],
])('from Oslo in June, %s is labelled %s', (timeZone, expectedLabel) => {
  expect(formatZoneLabel(timeZone, parseJuneTime('21T12:00'), locale)).toBe(expectedLabel)
})

test.each([
  ['en', 'Friday 9 April'],
  ['fr', 'vendredi 9 avril'],
  ['es', 'viernes 9 de abril'],
])('a date in %s reads %s', (language, expectedText) => {
  expect(formatDate('2027-04-09', 'long', createTestLocale({ language }))).toBe(expectedText)
})

test('a bearing just short of north reads 0° N', () => {
  expect(formatBearing(359.7, locale)).toBe('0° N')
})

test('French uses a decimal comma', () => {
  expect(formatElevation(-18.14, createTestLocale({ language: 'fr' }))).toBe('−18,1°')
})

test.each([
  [-0.3, 'metric', '0°'],
  [-40, 'imperial', '−40°'],
  [45, 'imperial', '113°'],
  [null, 'imperial', '—'],
])('%s °C in %s units reads %s', (temperatureC, units, expectedText) => {
  expect(formatTemperature(temperatureC, units, locale)).toBe(expectedText)
})

test.each([
  [0.4, 'metric', '0.4 mm'],
  [25.4, 'imperial', '1.00 in'],
  [0.1, 'imperial', '<0.01 in'],
  [null, 'metric', '—'],
])('%s mm in %s units reads %s', (amountMm, units, expectedText) => {
  expect(normalizeSpaces(formatQuantity(describePrecipitation(amountMm, units, locale)))).toBe(
    expectedText
  )
})

test('10 m/s is 22 mph', () => {
  expect(describeWindSpeed(10, 'imperial', locale)).toEqual({ value: '22', unit: 'mph' })
})
