import { i18n } from '../../localization/i18n'
import { createPlaceSearch } from '../../services/placeSearch'
import { convertResultToPlace } from '../../utils/placeRules'

const LONG_NAME = 'The old lighthouse at the far end of the northern breakwater'

// en-US gives a 12-hour clock, imperial units and weeks that start on Sunday.
export const VARIANTS = {
  'medium-sky': { phone: 'medium', themeId: 'sky', locale: 'en-GB' },
  'medium-paper': { phone: 'medium', themeId: 'paper', locale: 'en-US', hasLongName: true },
  'small-sky': { phone: 'small', themeId: 'sky', locale: 'en-US', hasLongName: true },
  'small-paper': { phone: 'small', themeId: 'paper', locale: 'fr-FR' },
  'large-sky': { phone: 'large', themeId: 'sky', locale: 'es-ES' },
}

/** `place` is a search query, or { query, ...fields } to change fields of its result. */
async function resolvePlace(place, language) {
  const { query, ...fields } = typeof place === 'string' ? { query: place } : place
  const [result] = await createPlaceSearch().searchPlaces(query, language)
  return { ...convertResultToPlace(result), ...fields }
}

/** The openPreview options for `scene` in `variant`, and the variant's translator `t`. */
export async function buildSceneOptions(scene, { phone, themeId, locale, hasLongName }) {
  const [language] = locale.split('-')
  const places = await Promise.all(
    (scene.places ?? ['Oslo']).map((place) => resolvePlace(place, language))
  )
  if (hasLongName && places.length > 0) places[0].name = LONG_NAME
  return {
    t: i18n.getFixedT(language),
    phone,
    locale,
    timezoneId: scene.timezoneId,
    beforeLoad: scene.beforeLoad,
    context: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
    overrides: {
      now: '2027-04-09T13:20:00Z',
      billing: 'subscribed',
      places,
      settings: { themeId, widgetThemeId: themeId, goldenHourEnabled: true, ...scene.settings },
      ...scene.overrides,
    },
  }
}
