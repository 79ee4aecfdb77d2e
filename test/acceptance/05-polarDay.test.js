import { screen } from '@testing-library/react-native'
import { launchApp, openTab, pressControl } from '../support/app'
import { LONGYEARBYEN } from '../support/places'

test('Date Detail at 78°N on 21 June shows polar day', async () => {
  await launchApp({ places: [LONGYEARBYEN], billing: 'subscribed', now: '2027-06-01T10:00:00Z' })
  await openTab('Calendar')

  await pressControl(/^Monday 21 June/)

  expect(screen.getByText('Sun up all day')).toBeOnTheScreen()
  expect(screen.getByText('24h')).toBeOnTheScreen()
  expect(screen.getByLabelText('Sunrise, —')).toBeOnTheScreen()
})
