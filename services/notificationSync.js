import { planNotifications, reconcileNotifications } from '../utils/notificationPlan'
import { describeNotification } from '../utils/notificationText'
import { settleAll } from '../utils/promises'

/** Makes the pending notifications match the plan. A rejected item stops none of the others. */
export async function syncNotifications(notifier, { place, preferences, locale, nowMs }) {
  await notifier.configureChannel(locale.t('notifications.channel'))
  const { granted } = await notifier.getPermission()
  const input = { place, preferences: granted ? preferences : [], nowMs }
  const { toSchedule, idsToCancel } = reconcileNotifications({
    ...input,
    planned: planNotifications(input),
    pending: await notifier.listPending(),
  })
  await settleAll([
    ...idsToCancel.map((id) => notifier.cancelNotification(id)),
    ...toSchedule.map((notification) =>
      notifier.scheduleNotification({
        ...notification,
        ...describeNotification(notification, place, locale),
      })
    ),
  ])
}
