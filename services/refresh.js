import { createLocale } from '../localization/locale'
import { getTheme } from '../theme/themes'
import { getAccess, resolvePreferences, resolveSettings } from '../utils/access'
import { getRemainingTtlMs, isForecastUsable } from '../utils/forecast'
import { findActivePlace } from '../utils/placeRules'
import { applyTimeout, createSerialQueue } from '../utils/promises'
import { buildWidgetSnapshot } from '../utils/widgetSnapshot'
import { syncNotifications } from './notificationSync'

const STEP_TIMEOUT_MS = 15_000

/** The values in effect for the stored `state`, with the access rules applied. */
function resolveState(state, locale, nowMs) {
  const access = getAccess(state.entitlement, nowMs)
  const settings = resolveSettings(state.settings, access, locale.defaultUnits)
  const place = findActivePlace(state.places, settings.activePlaceId)
  return {
    place,
    settings,
    locale,
    nowMs,
    theme: getTheme(settings.widgetThemeId),
    preferences: resolvePreferences(state.notificationPreferences, access),
    hours: isForecastUsable(state.forecast, place, nowMs) ? state.forecast.hours : [],
  }
}

/** The work that the app and the background task share. None of it needs React. */
export function createRefresh(services) {
  const { storage, clock, device, weatherClient, billing, notifier, widget, logger } = services
  const enqueueTask = createSerialQueue()

  /** Logs a failure instead of rejecting, and resolves to whether `step` succeeded. */
  async function attemptStep(step) {
    try {
      await step()
      return true
    } catch (error) {
      logger.warn(error)
      return false
    }
  }

  async function refreshForecast(place) {
    const hours = await weatherClient.fetchForecast(place)
    const { id: placeId, latitude, longitude } = place
    await storage.saveForecast({ placeId, latitude, longitude, fetchedAt: clock.getNowMs(), hours })
  }

  async function refreshExpiredForecast() {
    const { places, settings, forecast } = await storage.loadState()
    const place = findActivePlace(places, settings.activePlaceId)
    if (place && getRemainingTtlMs(forecast, place, clock.getNowMs()) === 0) {
      await refreshForecast(place)
    }
  }

  /** A failed check keeps the stored entitlement, which starts its grace period at expiry. */
  function refreshEntitlement() {
    return attemptStep(async () => {
      const { entitlement: previous } = await storage.loadState()
      const entitlement = await applyTimeout(billing.getEntitlement(), STEP_TIMEOUT_MS)
      // A purchase that completed during the check is newer than the check's result.
      const isSuperseded =
        storage.getState().entitlement?.expiresAt > (previous?.expiresAt ?? 0) &&
        !entitlement.active
      if (!isSuperseded) await storage.saveEntitlement(entitlement)
    })
  }

  /** Rebuilds the notifications and the widget snapshot from stored state, one call at a time. */
  function rebuildOutputs() {
    const readInput = async () =>
      resolveState(
        await storage.loadState(),
        createLocale(device.getPreferences()),
        clock.getNowMs()
      )
    return enqueueTask(async () => ({
      isScheduled: await attemptStep(async () => syncNotifications(notifier, await readInput())),
      isPublished: await attemptStep(async () =>
        applyTimeout(
          widget.publishSnapshot(buildWidgetSnapshot(await readInput())),
          STEP_TIMEOUT_MS
        )
      ),
    }))
  }

  /** Resolves to whether every step succeeded. */
  async function refreshAll() {
    const results = await Promise.all([attemptStep(refreshExpiredForecast), refreshEntitlement()])
    return [...results, ...Object.values(await rebuildOutputs())].every(Boolean)
  }

  return { refreshForecast, refreshEntitlement, rebuildOutputs, refreshAll }
}
