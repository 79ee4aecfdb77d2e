import { screen } from '@testing-library/react-native'
import { MINUTE_MS } from '../../astronomy/time'
import * as dialReadout from '../../utils/dialReadout'
import {
  advanceTime,
  getPlaceCard,
  launchApp,
  openTab,
  performAccessibilityAction,
  pressControl,
  typeText,
} from '../support/app'
import { getDialValue } from '../support/dial'
import { DEVICE_PREFERENCES } from '../support/locale'
import { KYOTO, OSLO } from '../support/places'

function failWrites({ connection }) {
  jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('database or disk is full'))
}

afterEach(() => jest.restoreAllMocks())

test('a database that fails to open gets a retry screen, and keeps its data', async () => {
  await launchApp({
    prepare: ({ openConnection }) => openConnection.mockRejectedValueOnce(new Error('locked')),
  })
  expect(screen.getByText('Your data didn’t open')).toBeOnTheScreen()

  await pressControl('Try again')

  expect(screen.getByText('Oslo')).toBeOnTheScreen()
})

test('a failed write leaves the setting unchanged and tells the user', async () => {
  failWrites(await launchApp())

  await pressControl('Weather', 'switch')

  expect(screen.getByRole('switch', { name: 'Weather' })).not.toBeChecked()
  expect(screen.getByText('That change wasn’t saved. Please try again.')).toBeOnTheScreen()
})

test('a failed rename keeps the typed name', async () => {
  failWrites(await launchApp())
  await openTab('Places')
  await performAccessibilityAction(getPlaceCard('Oslo'), 'rename')
  await typeText('Place name', 'Home')

  await pressControl('Save')

  expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Home')
})

test('a stored theme that no longer exists falls back to Sky', async () => {
  await launchApp({ settings: { themeId: 'removed' } })

  await openTab('Settings')

  expect(screen.getByRole('radio', { name: 'Sky' })).toBeChecked()
})

test('an active place that no longer exists falls back to the first', async () => {
  await launchApp({ places: [KYOTO, OSLO], settings: { activePlaceId: 'removed' } })

  expect(screen.getByText('Kyoto')).toBeOnTheScreen()
})

test('a zone name that the OS rejects gives times in UTC, and says so', async () => {
  await launchApp({ places: [{ ...OSLO, timeZone: 'Europe/Unknown' }] })

  expect(getDialValue()).toMatch(/^13:20/)
  expect(screen.getByText(/so times are in UTC/)).toBeOnTheScreen()
})

test('a location call that never returns ends in the search, with no made-up place', async () => {
  await launchApp({ isFresh: true, location: 'timeout' })

  await pressControl('Continue')
  await advanceTime(15_000)
  await pressControl('Search for a place')

  expect(screen.getByText('No places yet')).toBeOnTheScreen()
})

test('a device zone change while running adds the zone label', async () => {
  const { device } = await launchApp()

  device.getPreferences.mockReturnValue({ ...DEVICE_PREFERENCES, deviceTimeZone: 'Asia/Tokyo' })
  await advanceTime(MINUTE_MS)

  expect(screen.getByText('UTC+2 · 7h behind')).toBeOnTheScreen()
})

test('Billing calls that throw end in a message', async () => {
  await launchApp({ billing: 'failing' })
  await openTab('Settings')

  await pressControl('Restore purchases')

  expect(screen.getByText(/^Purchases couldn’t be restored/)).toBeOnTheScreen()
})

test('Notifier calls that throw show a hint whose retry schedules the alerts', async () => {
  const { notifier } = await launchApp()
  const scheduleSpy = jest
    .spyOn(notifier, 'scheduleNotification')
    .mockRejectedValue(new Error('refused'))
  await openTab('Settings')
  await pressControl('Sunset', 'switch')
  scheduleSpy.mockRestore()

  await pressControl('Try again')

  expect(await notifier.listPending()).toHaveLength(7)
})

test('a render error gets a screen whose retry returns to the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const readoutSpy = jest.spyOn(dialReadout, 'describeDialReadout').mockImplementation(() => {
    throw new Error('render failure')
  })
  await launchApp()
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  readoutSpy.mockRestore()

  await pressControl('Try again')

  expect(getDialValue()).toMatch(/^15:20/)
})
