import { DAY_MS } from '../astronomy/time'
import { DEFAULT_THEME, getTheme } from '../theme/themes'
import { listSavedPlaces } from './placeRules'

const GRACE_PERIOD_MS = 7 * DAY_MS

export const PAID_FEATURES = [
  'futureDays',
  'dateDetail',
  'places',
  'lightOutlook',
  'alignment',
  'goldenHourAlert',
  'summary',
  'themes',
  'widgetStyle',
]

/** The paid feature that each notification kind needs; the other kinds are free. */
export const NOTIFICATION_FEATURES = { summary: 'summary', goldenHour: 'goldenHourAlert' }

const FREE_WIDGET_SETTINGS = {
  widgetThemeId: DEFAULT_THEME.id,
  widgetShowWeather: true,
  widgetShowGoldenHour: false,
}

function createAccess(isFull) {
  return { isFull, ...Object.fromEntries(PAID_FEATURES.map((feature) => [feature, isFull])) }
}

const FULL_ACCESS = createAccess(true)
const FREE_ACCESS = createAccess(false)

/**
 * Maps the stored entitlement to { isFull, [feature]: boolean }. A successful check overwrites the
 * entitlement, so one that is still active after `expiresAt` means that checks have been failing.
 */
export function getAccess(entitlement, nowMs) {
  if (!entitlement?.active) return FREE_ACCESS
  const { expiresAt } = entitlement
  return expiresAt === null || nowMs <= expiresAt + GRACE_PERIOD_MS ? FULL_ACCESS : FREE_ACCESS
}

export function isThemeLocked(theme, access) {
  return theme.premium && !access.themes
}

/** The settings in effect. Stored premium choices stay stored, and return with full access. */
export function resolveSettings(settings, access, defaultUnits) {
  const theme = getTheme(settings.themeId)
  return {
    ...settings,
    units: settings.units ?? defaultUnits,
    themeId: isThemeLocked(theme, access) ? DEFAULT_THEME.id : theme.id,
    widgetThemeId: getTheme(settings.widgetThemeId).id,
    ...(access.widgetStyle ? null : FREE_WIDGET_SETTINGS),
  }
}

export function isNotificationLocked(kind, access) {
  return kind in NOTIFICATION_FEATURES && !access[NOTIFICATION_FEATURES[kind]]
}

export function resolvePreferences(preferences, access) {
  return preferences.map((preference) => ({
    ...preference,
    enabled: preference.enabled && !isNotificationLocked(preference.kind, access),
  }))
}

/** The one saved place that works without full access: the active one, else the first. */
export function findFreePlace(places, activePlaceId) {
  const savedPlaces = listSavedPlaces(places)
  return savedPlaces.find(({ id }) => id === activePlaceId) ?? savedPlaces[0] ?? null
}

export function isPlaceLocked(place, freePlace, access) {
  return !access.places && !place.isCurrentLocation && place.id !== freePlace.id
}

export function canAddPlace(places, access) {
  return access.places || listSavedPlaces(places).length === 0
}
