import { getCalendars, getLocales } from 'expo-localization'
import { selectLanguage } from '../localization/languages'

const EXPO_MONDAY = 2

export function createDevice() {
  return {
    /** Read anew on each call, because Hermes keeps the zone that `Date` saw at launch. */
    getPreferences() {
      const locales = getLocales()
      const [calendar] = getCalendars()
      return {
        language: selectLanguage(locales.map(({ languageCode }) => languageCode)),
        hourCycle: calendar.uses24hourClock === false ? 'h12' : 'h23',
        // Expo counts from Sunday as 1, and the app from Monday as 1.
        firstWeekday: (calendar.firstWeekday ?? EXPO_MONDAY) - 1 || 7,
        deviceTimeZone: calendar.timeZone ?? 'UTC',
        defaultUnits: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric',
      }
    },
  }
}
