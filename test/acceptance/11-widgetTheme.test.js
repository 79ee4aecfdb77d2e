import { AURORA_PALETTE } from '../../theme/palettes/aurora'
import { launchApp, openTab, pressControl } from '../support/app'
import { getLastSnapshot } from '../support/testServices'

test('changing the widget theme gives the widget its colors', async () => {
  const services = await launchApp({ billing: 'subscribed' })
  await openTab('Settings')
  await pressControl(/^Widget appearance/)

  await pressControl('Aurora', 'radio')

  const { colors, periods } = getLastSnapshot(services)
  expect(colors.day).toBe(AURORA_PALETTE.day)
  expect(periods[0].entries[0].skyColors[0]).toBe(AURORA_PALETTE.skyDayTop)
})
