import { fireEvent, screen } from '@testing-library/react-native'
import {
  completePurchase,
  flushUpdates,
  launchApp,
  openTab,
  pressControl,
  queryPaywall,
  runAction,
  searchPlaces,
} from '../support/app'
import { getDialValue, spinDial } from '../support/dial'

const pressInTab = (tab, name, role) => async () => {
  await openTab(tab)
  await pressControl(name, role)
}

async function addSecondPlace() {
  await searchPlaces('Kyoto')
  await pressControl('Kyoto, Japan')
  await pressControl('Keep both')
}

async function openPaywall(billing) {
  const services = await launchApp({ billing })
  await pressControl(/^Saturday 10 April/)
  return services
}

describe.each([
  [
    'spinning past midnight',
    () => spinDial(12),
    'Spin up to 5 days ahead',
    'Tomorrow, Saturday 10 April',
  ],
  [
    'a day chip',
    pressInTab('Sun', /^Monday 12 April/),
    'Spin up to 5 days ahead',
    'Monday 12 April',
  ],
  [
    'the light outlook',
    pressInTab('Sun', /^The next 5 days/),
    'Light outlook for the week',
    'Sunday evening',
  ],
  [
    'a date',
    pressInTab('Calendar', /^Sunday 11 April/),
    'Full details for any date',
    'Oslo · in 2 days',
  ],
  [
    'sun alignment',
    pressInTab('Calendar', /^Sun alignment/),
    'Sun alignment finder',
    'In the next 12 months',
  ],
  ['a second place', addSecondPlace, 'Unlimited places', 'UTC+9 · 7h ahead'],
  [
    'the summary',
    pressInTab('Settings', /^Daily summary/),
    'Daily daylight summary',
    'Next: tomorrow at 07:00',
  ],
  [
    'the golden-hour alert',
    pressInTab('Settings', /^Golden-hour alert/),
    'Golden-hour alerts',
    'Next: today at 18:54',
  ],
  [
    'widget appearance',
    pressInTab('Settings', /^Widget appearance/),
    'A widget in your own style',
    'Show weather',
  ],
])('the gate on %s', (_, requestFeature, expectedBenefit, expectedText) => {
  beforeEach(async () => {
    await launchApp({ settings: { goldenHourEnabled: true } })
    await requestFeature()
  })

  test('leads with that feature', () => {
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(expectedBenefit, { exact: false })
  })

  test('lands on it after a purchase', async () => {
    await completePurchase()

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

test('a premium theme is applied after the purchase that it led to', async () => {
  await launchApp()
  await pressInTab('Settings', /^Ember/, 'radio')()

  await completePurchase()

  expect(screen.getByRole('radio', { name: 'Ember' })).toBeChecked()
})

test('closing the Paywall once, after a long spin, leaves the dial at 23:59', async () => {
  await launchApp()
  await spinDial(60)

  await pressControl('Close')

  expect(queryPaywall()).toBeNull()
  expect(getDialValue()).toMatch(/^23:59, Friday 9 April/)
})

test.each([
  ['free', /^7 days free, then \$9\.99 a year\. Renews until you cancel/],
  ['no-trial', /^\$9\.99 a year\. Renews until you cancel/],
  ['unavailable', /^The store is unavailable/],
  ['failing', /^The store didn’t answer/],
])('with a %s store the Paywall says %s', async (billing, expectedText) => {
  await openPaywall(billing)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test.each([
  ['pending', /^Your purchase is waiting for approval/],
  ['refused', /^The purchase didn’t go through/],
])('a %s purchase says so', async (billing, expectedText) => {
  await openPaywall(billing)

  await pressControl('Start free trial')

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('a cancelled purchase shows no error', async () => {
  await openPaywall('cancelled')

  await pressControl('Start free trial')

  expect(screen.queryByText(/purchase (didn’t|is waiting)/)).toBeNull()
  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled()
})

test('a double tap buys once', async () => {
  const { billing } = await openPaywall('free')
  const purchaseSpy = jest.spyOn(billing, 'purchase')
  const button = screen.getByRole('button', { name: 'Start free trial' })

  await runAction(() => {
    fireEvent.press(button)
    fireEvent.press(button)
  })

  expect(purchaseSpy).toHaveBeenCalledTimes(1)
})

test('a purchase approved outside the app unlocks at once', async () => {
  const { billing } = await openPaywall('free')
  await billing.purchase()

  await runAction(billing.emitUpdate)
  await flushUpdates()

  expect(screen.getByText('Full access unlocked')).toBeOnTheScreen()
})

test.each([
  ['Terms', /^Full access is a yearly subscription/],
  ['Privacy', /Open-Meteo logs those coordinates with your IP address/],
])('%s opens from the Paywall', async (name, expectedText) => {
  await openPaywall('free')

  await pressControl(name)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})
