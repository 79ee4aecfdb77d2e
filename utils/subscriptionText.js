import { formatDate } from './format/dates'
import { getLocalDate } from './localDate'

function selectStatusKey({ expiresAt, inTrial, willRenew }, nowMs) {
  if (expiresAt < nowMs) return 'awaitingRenewal'
  if (inTrial) return 'trialEnds'
  return willRenew ? 'renews' : 'ends'
}

/** The trial, renewal or end date of an active entitlement, in the device's zone. */
export function formatSubscriptionStatus(entitlement, nowMs, locale) {
  if (entitlement.expiresAt === null) return locale.t('subscription.active')
  const date = getLocalDate(entitlement.expiresAt, locale.deviceTimeZone)
  return locale.t(`subscription.${selectStatusKey(entitlement, nowMs)}`, {
    date: formatDate(date, 'withYear', locale),
  })
}

/** The Paywall's text for an offer, which is { price, trial: { unit, count } | null }. */
export function describeOffer({ price, trial }, { t }) {
  const variant = trial ? 'trial' : 'standard'
  const values = {
    price,
    trial: trial && t(`paywall.periods.${trial.unit}`, { count: trial.count }),
  }
  return {
    summary: t(`paywall.${variant}.summary`, values),
    action: t(`paywall.${variant}.action`),
    terms: t(`paywall.${variant}.terms`, values),
  }
}
