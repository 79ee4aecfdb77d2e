import { screen } from '@testing-library/react-native'
import { launchApp, pressControl, typeText } from '../support/app'

test('after denying location, a searched town is saved, active and on the Sun screen', async () => {
  const { storage } = await launchApp({ isFresh: true, location: 'denied' })

  await pressControl('Continue')
  await typeText('City or coordinates', 'Oslo')
  await pressControl('Oslo, Norway')

  const { places, settings } = storage.getState()
  expect(places).toMatchObject([{ id: settings.activePlaceId, name: 'Oslo' }])
  expect(screen.getByLabelText(/^Sunrise, 06:19/)).toBeOnTheScreen()
})
