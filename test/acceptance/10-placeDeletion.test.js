import { screen } from '@testing-library/react-native'
import { getPlaceCard, launchApp, openTab, performAccessibilityAction } from '../support/app'
import { KYOTO, OSLO } from '../support/places'

test('deleting the inactive place removes it', async () => {
  await launchApp({ places: [OSLO, KYOTO], billing: 'subscribed' })
  await openTab('Places')

  await performAccessibilityAction(getPlaceCard('Kyoto'), 'delete')

  expect(screen.queryByText('Kyoto')).toBeNull()
  expect(getPlaceCard('Oslo')).toBeSelected()
})

test('deleting the last place is blocked', async () => {
  await launchApp({ places: [OSLO] })
  await openTab('Places')

  await performAccessibilityAction(getPlaceCard('Oslo'), 'delete')

  expect(screen.getByText('Add another place before deleting this one.')).toBeOnTheScreen()
  expect(getPlaceCard('Oslo')).toBeOnTheScreen()
})
