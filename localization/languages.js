export const LANGUAGES = ['en', 'fr', 'es']

/** The first supported language among the device's `languageCodes`, else English. */
export function selectLanguage(languageCodes) {
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? 'en'
}
