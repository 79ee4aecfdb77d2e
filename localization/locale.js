import { Info } from 'luxon'
import { i18n } from './i18n'

const languageResources = new Map()

/** Luxon calls Intl for date names, so each language's names are read once. */
function loadLanguageResources(language) {
  if (!languageResources.has(language)) {
    const t = i18n.getFixedT(language)
    const options = { locale: language }
    languageResources.set(language, {
      t,
      symbols: t('symbols', { returnObjects: true }),
      monthNames: Info.monthsFormat('long', options),
      shortMonthNames: Info.monthsFormat('short', options),
      weekdayNames: Info.weekdaysFormat('long', options),
      shortWeekdayNames: Info.weekdaysFormat('short', options),
    })
  }
  return languageResources.get(language)
}

/**
 * The argument of every formatting function: the device's { language, hourCycle, firstWeekday,
 * deviceTimeZone, defaultUnits }, the translator `t`, and the language's names and symbols.
 */
export function createLocale(devicePreferences) {
  return { ...devicePreferences, ...loadLanguageResources(devicePreferences.language) }
}
