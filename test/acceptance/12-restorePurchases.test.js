import { screen } from '@testing-library/react-native'
import { launchApp, openTab, pressControl } from '../support/app'

test('restoring after a reinstall unlocks full access', async () => {
  await launchApp({ billing: 'restorable' })
  await openTab('Settings')

  await pressControl('Restore purchases')

  expect(screen.getByText('Full access restored')).toBeOnTheScreen()
  expect(screen.queryAllByLabelText(/Needs full access/)).toEqual([])
})
