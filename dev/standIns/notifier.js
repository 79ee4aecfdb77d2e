/** Keeps notifications in memory and delivers none. `mode` is "granted", "denied" or "inexact". */
export function createFakeNotifier(mode) {
  const pending = new Map()
  const getPermission = async () => ({ granted: mode !== 'denied', canAskAgain: false })
  return {
    getPermission,
    requestPermission: getPermission,
    configureChannel: async () => {},
    listPending: async () => [...pending.values()],
    scheduleNotification: async (notification) => pending.set(notification.id, notification),
    cancelNotification: async (id) => pending.delete(id),
    canScheduleExactAlarms: () => mode !== 'inexact',
    openExactAlarmSettings: async () => {},
    subscribeToTaps: () => () => {},
  }
}
