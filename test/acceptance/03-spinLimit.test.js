import { launchApp } from '../support/app'
import { getDialValue, spinDial } from '../support/dial'

test('a subscriber spins through the dates and stops at now + 120 h', async () => {
  await launchApp({ billing: 'subscribed' })

  await spinDial(200)

  expect(getDialValue()).toMatch(/^15:20, Wednesday 14 April/)
})
