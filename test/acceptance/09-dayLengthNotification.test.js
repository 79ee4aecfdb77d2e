import { MINUTE_MS } from '../../astronomy/time'
import { advanceTime, launchApp, openTab, pressControl } from '../support/app'

test('the daily summary arrives at 07:00 with day, night and the signed change', async () => {
  const { notifier } = await launchApp({ billing: 'subscribed', now: '2027-04-09T06:50:00+02:00' })
  await openTab('Settings')
  await pressControl(/^Daily summary/, 'switch')

  await advanceTime(10 * MINUTE_MS)

  expect(await notifier.listDue()).toMatchObject([
    {
      triggerMs: Date.parse('2027-04-09T07:00:00+02:00'),
      body: 'Day 14h 0m (+5m 26s), night 10h 0m.',
    },
  ])
})
