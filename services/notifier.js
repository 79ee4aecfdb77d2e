import * as Notifications from 'expo-notifications'

const CHANNEL_ID = 'sun-alerts'
const { EPHEMERAL, PROVISIONAL } = Notifications.IosAuthorizationStatus

function convertPermission({ granted, canAskAgain, ios }) {
  return { granted: granted || [PROVISIONAL, EPHEMERAL].includes(ios?.status), canAskAgain }
}

/** `nativeAlarms` is the module in modules/alarms on Android. iOS delivers on time without it. */
export function createNotifier({ nativeAlarms = null } = {}) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    /** Android needs the channel before the permission prompt and before scheduling. */
    configureChannel: (name) =>
      Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      }),

    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      const options = { ios: { allowAlert: true, allowSound: true } }
      return convertPermission(await Notifications.requestPermissionsAsync(options))
    },

    /** Resolves to { id, kind, placeId, triggerMs }[]. */
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync()
      return requests.map(({ identifier, content }) => ({ ...content.data, id: identifier }))
    },

    scheduleNotification: ({ id, kind, placeId, triggerMs, title, body }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS reports a date trigger back as an interval, so `data` carries the instant.
        content: { title, body, sound: true, data: { kind, placeId, triggerMs } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerMs,
          channelId: CHANNEL_ID,
        },
      }),

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    canScheduleExactAlarms: () => nativeAlarms?.canScheduleExactAlarms() ?? true,
    openExactAlarmSettings: () => nativeAlarms.openExactAlarmSettings(),

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener)
      return () => subscription.remove()
    },
  }
}
