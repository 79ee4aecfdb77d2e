import { screen } from '@testing-library/react-native'
import { launchApp, pressControl } from '../support/app'

test('allowing location shows the sunrise and sunset of "Current location"', async () => {
  await launchApp({ isFresh: true })

  await pressControl('Continue')

  expect(screen.getByText('Current location')).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Sunrise, 06:19/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Sunset, 20:19/)).toBeOnTheScreen()
})
