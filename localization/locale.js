import { i18n } from './i18n'

/** i18next resolves a key anew on every call, so text without options is kept. */
function createTranslator(language) {
  const translateKey = i18n.getFixedT(language)
  const texts = {}
  return (key, options) =>
    options ? translateKey(key, options) : (texts[key] ??= translateKey(key))
}

/**
 * The argument of every formatting function: the device's { language, hourCycle, firstWeekday,
 * deviceTimeZone, defaultUnits }, the translator `t`, and the language's symbols and date names.
 * The names are translations because Hermes on iOS mislabels Intl's date parts in Spanish.
 */
export function createLocale(devicePreferences) {
  const { language } = devicePreferences
  const { symbols, dateNames, datePatterns } = i18n.getResourceBundle(language, 'translation')
  return {
    ...devicePreferences,
    ...dateNames,
    datePatterns,
    symbols,
    t: createTranslator(language),
  }
}
