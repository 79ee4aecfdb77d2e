import * as Notifications from 'expo-notifications'
import { createNotifier } from '../../services/notifier'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3, EPHEMERAL: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}))

const ALERT = { id: 'sunset-2027-04-09', kind: 'sunset', placeId: 'a', triggerMs: 5000 }

async function scheduleAlert(notifier) {
  await notifier.scheduleNotification({ ...ALERT, title: 'Sunset', body: 'Sunset at 20:19' })
  return Notifications.scheduleNotificationAsync.mock.lastCall[0]
}

test('a trigger has the date type, without which it fires at once, and the created channel', async () => {
  const notifier = createNotifier()
  await notifier.configureChannel('Sun alerts')

  const { trigger } = await scheduleAlert(notifier)

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall
  expect(trigger).toEqual({ type: 'date', date: 5000, channelId })
})

test('a scheduled alert is listed with the fields that reconciling needs', async () => {
  const notifier = createNotifier()

  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleAlert(notifier)])

  expect(await notifier.listPending()).toEqual([ALERT])
})

test.each([
  ['Android 13 before the prompt', { granted: false, status: 'denied' }, false],
  ['a provisional iOS grant', { granted: false, status: 'undetermined', ios: { status: 3 } }, true],
])('the permission for %s', async (_, response, granted) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ ...response, canAskAgain: true })

  expect(await createNotifier().getPermission()).toEqual({ granted, canAskAgain: true })
})

test('an alert shows while the app is open', async () => {
  createNotifier()

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  })
})

test.each([
  ['iOS', null, true],
  ['Android without the permission', { canScheduleExactAlarms: () => false }, false],
])('whether alarms are exact on %s', (_, nativeAlarms, expected) => {
  expect(createNotifier({ nativeAlarms }).canScheduleExactAlarms()).toBe(expected)
})
