import { screen } from '@testing-library/react-native'
import { launchApp, pressControl } from '../support/app'
import { spinDial } from '../support/dial'

test('the weather switch adds the four rings', async () => {
  await launchApp()

  await pressControl('Weather', 'switch')

  const ringIds = screen.getAllByTestId(/^ring-/, { hidden: true }).map(({ props }) => props.testID)
  expect(ringIds).toEqual(['ring-temperature', 'ring-precipitation', 'ring-wind', 'ring-humidity'])
})

test('the values are those of the selected hour', async () => {
  await launchApp()
  await pressControl('Weather', 'switch')

  await spinDial(3)

  // 18:20 in Oslo is in the 16:00 UTC row, and its rain is in the 17:00 row.
  expect(screen.getByLabelText(/^Temp, 16°/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Precip, 1.7 mm, 17% chance')).toBeOnTheScreen()
  expect(screen.getByLabelText('Wind, 8.0 m/s, Fresh')).toBeOnTheScreen()
  expect(screen.getByLabelText('Humidity, 66 %, 100% cloud')).toBeOnTheScreen()
})
