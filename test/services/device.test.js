import { getCalendars, getLocales } from 'expo-localization'
import { createDevice } from '../../services/device'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }))

test.each([
  [
    'in the United States',
    { languageCode: 'es', measurementSystem: 'us' },
    { uses24hourClock: false, firstWeekday: 1, timeZone: 'America/Chicago' },
    {
      language: 'es',
      hourCycle: 'h12',
      firstWeekday: 7,
      deviceTimeZone: 'America/Chicago',
      defaultUnits: 'imperial',
    },
  ],
  [
    'that reports only nulls',
    { languageCode: null, measurementSystem: null },
    { uses24hourClock: null, firstWeekday: null, timeZone: null },
    {
      language: 'en',
      hourCycle: 'h23',
      firstWeekday: 1,
      deviceTimeZone: 'UTC',
      defaultUnits: 'metric',
    },
  ],
])('the preferences of a device %s', (_, locale, calendar, expected) => {
  getLocales.mockReturnValue([locale])
  getCalendars.mockReturnValue([calendar])

  expect(createDevice().getPreferences()).toEqual(expected)
})
