import { screen } from '@testing-library/react-native'
import { launchApp, openTab, pressControl } from '../support/app'

async function enableGoldenHour() {
  await launchApp({ billing: 'subscribed' })
  await openTab('Settings')
  await pressControl(/^Golden hour/, 'switch')
}

test('golden hour is absent by default', async () => {
  await launchApp()

  expect(screen.queryByTestId('arc-golden', { hidden: true })).toBeNull()
  expect(screen.queryByText('Golden hour')).toBeNull()
})

test('turning golden hour on adds its arcs and times to the Sun screen', async () => {
  await enableGoldenHour()

  await openTab('Sun')

  expect(screen.getAllByTestId('arc-golden', { hidden: true })).toHaveLength(2)
  expect(screen.getByLabelText('Golden hour, 05:53–07:15, 19:24–20:46')).toBeOnTheScreen()
})

test('turning golden hour on adds its times to Date Detail', async () => {
  await enableGoldenHour()

  await openTab('Calendar')
  await pressControl(/^Sunday 11 April/)

  expect(screen.getByLabelText(/^Golden hour begins, 19:28/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Golden hour ends, 07:09/)).toBeOnTheScreen()
})
