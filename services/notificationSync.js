import { planNotifications, reconcileNotifications } from '../utils/notificationPlan'
import { describeNotification } from '../utils/notificationText'
import { applyTimeout, settleAll } from '../utils/promises'

const CALL_TIMEOUT_MS = 10_000

// A stalled call ends the sync, so it cannot resume later and apply an outdated plan.
const limitCall = (promise) => applyTimeout(promise, CALL_TIMEOUT_MS)

/** Makes the pending notifications match the plan. A rejected item stops none of the others. */
export async function syncNotifications(notifier, { place, preferences, locale, nowMs }) {
  await limitCall(notifier.configureChannel(locale.t('notifications.channel')))
  const { granted } = await limitCall(notifier.getPermission())
  const input = { place, preferences: granted ? preferences : [], nowMs }
  const { toSchedule, idsToCancel } = reconcileNotifications({
    ...input,
    planned: planNotifications(input),
    pending: await limitCall(notifier.listPending()),
  })
  const calls = [
    ...idsToCancel.map((id) => notifier.cancelNotification(id)),
    ...toSchedule.map((notification) =>
      notifier.scheduleNotification({
        ...notification,
        ...describeNotification(notification, place, locale),
      })
    ),
  ]
  await limitCall(settleAll(calls))
}
