import { screen } from '@testing-library/react-native'
import { createInactiveEntitlement } from '../../services/billing'
import { launchApp, openTab, pressControl, reopenApp, restartApp } from '../support/app'
import { KYOTO, OSLO } from '../support/places'
import { createPendingPromise } from '../support/promises'

const hasLocks = () => screen.queryAllByLabelText(/Needs full access/).length > 0

test('a subscriber sees no locks while the launch check runs', async () => {
  await restartApp(await launchApp({ billing: 'subscribed' }), {
    prepare: ({ billing }) => Object.assign(billing, { getEntitlement: createPendingPromise }),
  })

  expect(hasLocks()).toBe(false)
})

// The trial expires on 16 April at 13:20 UTC.
test.each([
  ['2027-04-23T13:19Z', false],
  ['2027-04-23T13:21Z', true],
])('while checks fail, features are locked at %s: %s', async (now, expected) => {
  await restartApp(await launchApp({ billing: 'trial' }), { billing: 'failing', now })

  expect(hasLocks()).toBe(expected)
})

test('a foreground check that says inactive locks at once, and closes a paid screen', async () => {
  const services = await launchApp({ billing: 'subscribed' })
  await openTab('Settings')
  await pressControl(/^Widget appearance/)
  services.billing.getEntitlement = async () => createInactiveEntitlement(Date.now())

  await reopenApp(services)

  expect(screen.getByLabelText(/^Widget appearance.*Needs full access$/)).toBeOnTheScreen()
})

describe('a lapse', () => {
  const launchAndLapse = async (options) =>
    restartApp(await launchApp({ billing: 'subscribed', ...options }), { billing: 'expired' })

  test('keeps every place, and locks all but the active one', async () => {
    await launchAndLapse({ places: [OSLO, KYOTO], settings: { activePlaceId: KYOTO.id } })

    await openTab('Places')

    expect(screen.getByLabelText('Oslo, Needs full access')).toBeOnTheScreen()
    expect(screen.getByLabelText(/^Kyoto, Japan/)).toBeSelected()
  })

  test('remembers a premium theme until the subscription returns', async () => {
    const services = await launchAndLapse({ settings: { themeId: 'ember' } })
    await openTab('Settings')
    expect(screen.getByRole('radio', { name: 'Sky' })).toBeChecked()

    await restartApp(services, { billing: 'subscribed' })
    await openTab('Settings')

    expect(screen.getByRole('radio', { name: 'Ember' })).toBeChecked()
  })
})

test.each([
  ['trial', 'Free trial until 16 April 2027'],
  ['subscribed', 'Renews on 8 April 2028'],
])('the %s Full access row reads "%s" and opens the store', async (billing, expectedStatus) => {
  const { links } = await launchApp({ billing })
  await openTab('Settings')

  await pressControl(`Full access, ${expectedStatus}, Manage subscription`)

  expect(links.openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions')
})

test('restoring without a purchase says so', async () => {
  await launchApp()
  await openTab('Settings')

  await pressControl('Restore purchases')

  expect(screen.getByText(/^No active subscription was found/)).toBeOnTheScreen()
})
