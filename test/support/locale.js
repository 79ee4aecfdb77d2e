import { createLocale } from '../../localization/locale'

export const DEVICE_PREFERENCES = {
  language: 'en',
  hourCycle: 'h23',
  firstWeekday: 1,
  deviceTimeZone: 'Europe/Oslo',
  defaultUnits: 'metric',
}

export function createTestLocale(changes) {
  return createLocale({ ...DEVICE_PREFERENCES, ...changes })
}

/** Replaces no-break spaces, so expected text can be written with ordinary ones. */
export function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ')
}
