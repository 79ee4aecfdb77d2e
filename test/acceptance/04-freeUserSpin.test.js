import { launchApp, queryPaywall } from '../support/app'
import { spinDial } from '../support/dial'

test('a free user who spins past 23:59 gets the Paywall', async () => {
  await launchApp()

  await spinDial(12)

  expect(queryPaywall()).toBeOnTheScreen()
})
