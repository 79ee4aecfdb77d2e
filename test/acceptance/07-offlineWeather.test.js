import { screen } from '@testing-library/react-native'
import { launchApp, restartApp } from '../support/app'

test('reopening offline shows the cached weather with its time, beside the same sun data', async () => {
  const services = await launchApp({ settings: { weatherEnabled: true } })

  await restartApp(services, {
    now: '2027-04-09T16:20:00Z',
    prepare: ({ fetch }) => fetch.mockRejectedValue(new TypeError('Network request failed')),
  })

  expect(screen.getByText('Updated 15:20')).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Temp, 16°/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Sunset, 20:19/)).toBeOnTheScreen()
})
