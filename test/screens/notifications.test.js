import { screen } from '@testing-library/react-native'
import { createInactiveEntitlement } from '../../services/billing'
import { launchApp, openTab, pressControl, reopenApp, runAction } from '../support/app'
import { getDial } from '../support/dial'
import { DEVICE_PREFERENCES } from '../support/locale'
import { KYOTO, OSLO } from '../support/places'

async function enableAlert(name, options) {
  const services = await launchApp({ billing: 'subscribed', ...options })
  await openTab('Settings')
  await pressControl(new RegExp(`^${name}`), 'switch')
  return services
}

test('permission is requested by the first toggle, not at launch', async () => {
  const { notifier } = await launchApp({
    prepare: (services) => jest.spyOn(services.notifier, 'requestPermission'),
  })
  await openTab('Settings')
  expect(notifier.requestPermission).not.toHaveBeenCalled()

  await pressControl('Sunset', 'switch')

  expect(notifier.requestPermission).toHaveBeenCalledTimes(1)
})

test('turning a toggle off leaves nothing pending', async () => {
  const { notifier } = await enableAlert('Sunset')
  expect(await notifier.listPending()).toHaveLength(7)

  await pressControl(/^Sunset/, 'switch')

  expect(await notifier.listPending()).toEqual([])
})

test('an offset moves the alert and the time shown for it', async () => {
  const { notifier } = await enableAlert('Sunset')

  for (let step = 0; step < 3; step += 1) await pressControl('Sunset, earlier')

  expect(screen.getByText('Next: today at 20:04')).toBeOnTheScreen()
  expect((await notifier.listPending())[0].title).toBe('Sunset in 15 min')
})

test('the summary time can be changed', async () => {
  const { notifier } = await enableAlert('Daily summary')

  for (const name of ['Time, 07:00', 'Hour, later', 'Minutes, earlier']) await pressControl(name)

  expect((await notifier.listPending())[0].triggerMs).toBe(Date.parse('2027-04-10T07:55+02:00'))
})

describe('alerts are rescheduled on a change of', () => {
  test('place', async () => {
    const { notifier } = await enableAlert('Sunset', { places: [OSLO, KYOTO] })

    await openTab('Places')
    await pressControl(/^Kyoto/)

    expect((await notifier.listPending()).map(({ placeId }) => placeId)).toEqual(
      Array(7).fill(KYOTO.id)
    )
  })

  test('language', async () => {
    const services = await enableAlert('Sunset')
    services.device.getPreferences.mockReturnValue({ ...DEVICE_PREFERENCES, language: 'es' })

    await reopenApp(services)

    expect((await services.notifier.listPending())[0].title).toBe('Puesta del sol')
  })

  test('entitlement', async () => {
    const { billing, notifier } = await enableAlert('Daily summary')
    billing.getEntitlement = async () => createInactiveEntitlement(Date.now())

    await runAction(billing.emitUpdate)

    expect(await notifier.listPending()).toEqual([])
  })
})

test('a permanent denial disables the toggles, with a hint that opens the system settings', async () => {
  const { links } = await launchApp({ notifications: 'denied' })
  await openTab('Settings')

  await pressControl('Open Settings')

  expect(screen.getByRole('switch', { name: 'Sunrise' })).toBeDisabled()
  expect(links.openSystemSettings).toHaveBeenCalled()
})

test('a denial that can be asked again leaves the toggle off and enabled', async () => {
  const getPermission = async () => ({ granted: false, canAskAgain: true })

  await enableAlert('Sunrise', {
    prepare: ({ notifier }) =>
      Object.assign(notifier, { getPermission, requestPermission: getPermission }),
  })

  expect(screen.getByRole('switch', { name: 'Sunrise', checked: false })).toBeEnabled()
})

test('without exact alarms, Settings offers the system screen', async () => {
  const { notifier } = await enableAlert('Sunrise', { notifications: 'inexact' })
  const openSpy = jest.spyOn(notifier, 'openExactAlarmSettings')

  await pressControl('Allow')

  expect(openSpy).toHaveBeenCalled()
})

test.each([
  ['notification', ({ notifier }) => notifier.tapNotification()],
  ['widget', ({ links }) => links.tapWidget()],
])('tapping a %s opens the Sun screen from a pushed screen', async (_, performTap) => {
  const services = await launchApp()
  await openTab('Settings')
  await pressControl('Privacy')

  await runAction(() => performTap(services))

  expect(getDial()).toBeOnTheScreen()
})
