import { HOUR_MS } from '../../../astronomy/time'
import {
  getDateInterval,
  getInstantMs,
  getLocalDate,
  listClockHours,
} from '../../../utils/localDate'

test.each([
  ['2027-04-09', 'Europe/Oslo', 24],
  ['2027-03-28', 'Europe/Oslo', 23],
  ['2027-10-31', 'Europe/Oslo', 25],
  ['2027-09-05', 'America/Santiago', 23],
  ['2027-04-03', 'America/Santiago', 25],
  ['2027-10-03', 'Australia/Lord_Howe', 23.5],
])('%s in %s lasts %d hours', (date, timeZone, expectedHours) => {
  const { startMs, endMs } = getDateInterval(date, timeZone)

  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours)
})

test('a date in Santiago starts at 01:00 when the clocks go forward', () => {
  expect(listClockHours('2027-09-05', 'America/Santiago')[0].hour).toBe(1)
})

test('a repeated hour is listed twice', () => {
  const hours = listClockHours('2027-10-31', 'Europe/Oslo').map(({ hour }) => hour)

  expect(hours.slice(0, 5)).toEqual([0, 1, 2, 2, 3])
})

test.each([
  ['skipped', '2027-03-28', '2027-03-28T03:30+02:00'],
  ['repeated', '2027-10-31', '2027-10-31T02:30+02:00'],
])('a %s 02:30 on %s resolves to %s', (_, date, expectedTime) => {
  expect(getInstantMs(date, 150, 'Europe/Oslo')).toBe(Date.parse(expectedTime))
})

test.each([
  ['Pacific/Kiritimati', '2027-01-02'],
  ['Pacific/Pago_Pago', '2026-12-31'],
])('10:30 UTC on 1 January is, in %s, %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-01T10:30Z'), timeZone)).toBe(expectedDate)
})
