import { createDevice } from '../../services/device'

/** expo-localization reports no clock format, week start or units in a browser; Intl has them. */
export function createBrowserDevice() {
  const device = createDevice()
  const locale = new Intl.Locale(navigator.language)
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions()
  return {
    getPreferences: () => ({
      ...device.getPreferences(),
      hourCycle: hour12 ? 'h12' : 'h23',
      firstWeekday: locale.getWeekInfo?.().firstDay ?? 1,
      defaultUnits: locale.region === 'US' ? 'imperial' : 'metric',
    }),
  }
}
