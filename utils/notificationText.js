import { DAY_MS } from '../astronomy/time'
import { formatDayAndTime } from './format/dates'
import { formatDayLength, formatDayLengthChange } from './format/durations'
import { formatTime } from './format/times'
import { formatZoneLabel } from './format/zones'
import { planNotifications } from './notificationPlan'
import { getPlaceName } from './placeRules'
import { getDayLengthChangeSec, getSunDay } from './sunDay'

function describeSummary({ date }, place, locale) {
  // Rounding before the subtraction makes day and night add up to 24 hours.
  const daySec = Math.round(getSunDay(place, date).dayLengthSec / 60) * 60
  return {
    title: locale.t('notifications.summaryTitle', { place: getPlaceName(place, locale.t) }),
    body: locale.t('notifications.summaryBody', {
      day: formatDayLength(daySec, locale),
      change: formatDayLengthChange(getDayLengthChangeSec(place, date), locale),
      night: formatDayLength(DAY_MS / 1000 - daySec, locale),
    }),
  }
}

function describeAlert({ kind, eventMs, eventEndMs, offsetMinutes }, place, locale) {
  const { t } = locale
  const event = t(`notifications.kinds.${kind}`)
  const offsetKey = offsetMinutes < 0 ? 'notifications.titleBefore' : 'notifications.titleAfter'
  const times = [eventMs, eventEndMs]
    .filter(Number.isFinite)
    .map((timeMs) => formatTime(timeMs, place.timeZone, locale))
  return {
    title:
      offsetMinutes === 0
        ? event
        : t(offsetKey, { event, minutes: Math.abs(offsetMinutes), context: kind }),
    body: t(times.length === 2 ? 'notifications.intervalBody' : 'notifications.eventBody', {
      event,
      time: times[0],
      endTime: times[1],
      place: getPlaceName(place, t),
    }),
  }
}

/** The { title, body } of a planned notification. */
export function describeNotification(notification, place, locale) {
  const describe = notification.kind === 'summary' ? describeSummary : describeAlert
  return describe(notification, place, locale)
}

/** "Next: today at 20:04", or the reason why an enabled preference has no alert due. */
export function formatNextAlert(preference, place, nowMs, locale) {
  if (!place) return locale.t('notifications.needsPlace')
  const [next] = planNotifications({ place, preferences: [preference], nowMs })
  if (!next) return locale.t('notifications.noneDue')
  const time = formatDayAndTime(next.triggerMs, nowMs, place.timeZone, locale)
  const zoneLabel = formatZoneLabel(place.timeZone, next.triggerMs, locale)
  return [locale.t('notifications.next', { time }), zoneLabel].filter(Boolean).join('\n')
}
