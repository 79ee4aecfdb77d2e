import { DAY_MS, HOUR_MS, MINUTE_MS } from '../astronomy/time'
import { listGoldenHours } from './lightPhases'
import { addDays, getInstantMs, getLocalDate, listDates, roundToMinute } from './localDate'
import { parseSummaryTime } from './notificationPreferences'
import { getSunDay } from './sunDay'

const PLAN_DAY_COUNT = 7
// iOS rejects a trigger that has passed by the time it is scheduled.
const IMMINENT_MS = 5000
// Android can deliver an inexact alarm this late.
const LATE_DELIVERY_MS = 2 * HOUR_MS

/** Alerts count from the displayed minute, so they agree with the times on screen. */
function createEventAlert({ kind, offsetMinutes }, date, eventMs) {
  const triggerMs = roundToMinute(eventMs) + offsetMinutes * MINUTE_MS
  return { id: `${kind}-${date}`, kind, date, triggerMs, eventMs, offsetMinutes }
}

function planHorizonAlerts(place, dates, preference) {
  return dates.flatMap((date) => {
    const eventMs = getSunDay(place, date)[preference.kind]
    return eventMs === null ? [] : [createEventAlert(preference, date, eventMs)]
  })
}

function planGoldenHourAlerts(place, dates, preference) {
  return listGoldenHours(place, dates)
    .filter(({ startMs }) => Number.isFinite(startMs))
    .map(({ date, period, startMs, endMs }) => {
      const alert = createEventAlert(preference, date, startMs)
      return { ...alert, id: `${alert.id}-${period}`, eventEndMs: endMs }
    })
}

function planSummaries(place, dates, { kind, summaryTime }) {
  return dates.map((date) => ({
    id: `${kind}-${date}`,
    kind,
    date,
    triggerMs: getInstantMs(date, parseSummaryTime(summaryTime), place.timeZone),
  }))
}

const PLANNERS = {
  sunrise: planHorizonAlerts,
  sunset: planHorizonAlerts,
  goldenHour: planGoldenHourAlerts,
  summary: planSummaries,
}

/** The notifications due within 7 days after `nowMs`, in order of `triggerMs`. */
export function planNotifications({ place, preferences, nowMs }) {
  if (!place) return []
  // An event, or its offset, can move an alert into the window from the adjacent dates.
  const yesterday = addDays(getLocalDate(nowMs, place.timeZone), -1)
  const dates = listDates(yesterday, PLAN_DAY_COUNT + 3)
  return preferences
    .filter(({ enabled }) => enabled)
    .flatMap((preference) => PLANNERS[preference.kind](place, dates, preference))
    .filter(({ triggerMs }) => triggerMs > nowMs && triggerMs <= nowMs + PLAN_DAY_COUNT * DAY_MS)
    .map((notification) => ({ ...notification, placeId: place.id }))
    .sort((first, second) => first.triggerMs - second.triggerMs)
}

/**
 * What to schedule and cancel so that `planned` is pending. Every planned notification is issued
 * again, since a force-stop drops Android's alarms but not its list of them.
 */
export function reconcileNotifications({ planned, pending, place, preferences, nowMs }) {
  const toSchedule = planned.filter(({ triggerMs }) => triggerMs > nowMs + IMMINENT_MS)
  const scheduledIds = new Set(toSchedule.map(({ id }) => id))
  const isAwaitingDelivery = ({ kind, placeId, triggerMs }) =>
    placeId === place?.id &&
    preferences.some((preference) => preference.kind === kind && preference.enabled) &&
    triggerMs >= nowMs - LATE_DELIVERY_MS &&
    triggerMs <= nowMs + IMMINENT_MS
  const idsToCancel = pending
    .filter(
      (notification) => !scheduledIds.has(notification.id) && !isAwaitingDelivery(notification)
    )
    .map(({ id }) => id)
  return { toSchedule, idsToCancel }
}
