import { fireEvent, screen } from '@testing-library/react-native'
import { CodedError } from '../../utils/errors'
import {
  advanceTime,
  flushUpdates,
  getPlaceCard,
  launchApp,
  openTab,
  performAccessibilityAction,
  pressControl,
  restartApp,
  runAction,
  searchPlaces,
  typeText,
} from '../support/app'
import { convertPlaceToResult } from '../support/fakePlaceSearch'
import { CURRENT_LOCATION, KYOTO, NEW_YORK, OSLO } from '../support/places'
import { createDeferred, createPendingPromise } from '../support/promises'

const listNames = ({ storage }) => storage.getState().places.map(({ name }) => name)

async function openPlaces() {
  const services = await launchApp({ places: [OSLO, KYOTO, NEW_YORK], billing: 'subscribed' })
  await openTab('Places')
  return services
}

describe('search', () => {
  test.each([
    ['the network', new CodedError('network', 'offline'), 'Search needs a connection'],
    ['anything else', new Error('refused'), 'Search didn’t work'],
    ['the latitude', new CodedError('latitudeRange', '91'), /^Latitude must be between/],
  ])(
    'a failure caused by %s replaces the results with an error',
    async (_, error, expectedText) => {
      const { placeSearch } = await launchApp()
      await searchPlaces('Kyo')
      placeSearch.searchPlaces.mockRejectedValue(error)

      await searchPlaces('Kyot')

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
      expect(screen.queryByText('Kyoto')).toBeNull()
    }
  )

  test('a search that never answers times out', async () => {
    const { placeSearch } = await launchApp()
    placeSearch.searchPlaces.mockImplementation(createPendingPromise)

    await searchPlaces('Kyoto')
    await advanceTime(8000)

    expect(screen.getByText('Search didn’t work')).toBeOnTheScreen()
  })

  test('a late result never replaces a newer one', async () => {
    const { placeSearch } = await launchApp()
    const lateReply = createDeferred()
    placeSearch.searchPlaces.mockReturnValueOnce(lateReply.promise)
    await searchPlaces('New')
    await searchPlaces('Kyoto')

    await runAction(() => lateReply.resolve([convertPlaceToResult(NEW_YORK)]))

    expect(screen.getByText('Kyoto')).toBeOnTheScreen()
  })

  test('the back button leaves the search', async () => {
    const { backButton } = await launchApp()
    await searchPlaces('Kyoto')

    await runAction(backButton.pressButton)

    expect(getPlaceCard('Oslo')).toBeOnTheScreen()
  })

  test('a duplicate is refused', async () => {
    await launchApp()
    await searchPlaces('Oslo')

    await pressControl('Oslo, Norway')

    expect(screen.getByText('Place already saved')).toBeOnTheScreen()
  })

  test('a free user can replace the saved place', async () => {
    const services = await launchApp({ places: [CURRENT_LOCATION, OSLO] })
    await searchPlaces('Kyoto')

    await pressControl('Kyoto, Japan')
    await pressControl('Replace Oslo')

    expect(listNames(services)).toEqual(['Current location', 'Kyoto'])
  })
})

describe('renaming', () => {
  async function enterName(name) {
    await performAccessibilityAction(getPlaceCard('Kyoto'), 'rename')
    await typeText('Place name', name)
  }

  test('stores the trimmed name as text', async () => {
    const services = await openPlaces()
    await enterName("  Inn'); DROP TABLE places; --  ")

    await pressControl('Save')

    expect(listNames(await restartApp(services))).toEqual([
      'Oslo',
      "Inn'); DROP TABLE places; --",
      'New York',
    ])
  })

  test.each([
    ['   ', 'Enter a name.'],
    ['a'.repeat(61), 'A name can have up to 60 characters.'],
  ])('refuses "%s" at once', async (name, expectedText) => {
    await openPlaces()

    await enterName(name)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })
})

describe('deleting', () => {
  test('is reachable by a long press', async () => {
    const services = await openPlaces()

    fireEvent(getPlaceCard('Kyoto'), 'longPress')
    await flushUpdates()
    await pressControl('Delete')

    expect(listNames(services)).toEqual(['Oslo', 'New York'])
  })

  test('the active place activates the next one', async () => {
    await openPlaces()

    await performAccessibilityAction(getPlaceCard('Oslo'), 'delete')

    expect(getPlaceCard('Kyoto')).toBeSelected()
  })

  test('with a double tap does not select the place that moves up', async () => {
    await openPlaces()
    await performAccessibilityAction(getPlaceCard('Kyoto'), 'delete')

    await pressControl(/^New York/)

    expect(getPlaceCard('Oslo')).toBeSelected()
  })

  test('can be undone', async () => {
    const { storage } = await openPlaces()
    const { places } = storage.getState()
    await performAccessibilityAction(getPlaceCard('Oslo'), 'delete')

    await pressControl('Undo')

    expect(storage.getState().places).toEqual(places)
    expect(getPlaceCard('Oslo')).toBeSelected()
  })
})

describe('the current location', () => {
  test('can be added beside the free place', async () => {
    const services = await launchApp()
    await openTab('Places')

    await pressControl('Use current location')

    expect(listNames(services)).toEqual(['Current location', 'Oslo'])
  })

  test.each([
    [4.9, false],
    [5.1, true],
  ])('follows a move of %d km: %s', async (distanceKm, isFollowed) => {
    const latitude = OSLO.latitude + distanceKm / 111.2

    const { storage } = await launchApp({
      places: [CURRENT_LOCATION],
      location: `${latitude},${OSLO.longitude}`,
    })

    expect(storage.getState().places[0].latitude).toBe(isFollowed ? latitude : OSLO.latitude)
  })

  test('loads no town list at launch when it has not moved', async () => {
    const { placeSearch } = await launchApp({ places: [CURRENT_LOCATION] })

    expect(placeSearch.describePosition).not.toHaveBeenCalled()
  })

  test('keeps its coordinates and offers Settings once permission is revoked', async () => {
    const { links } = await launchApp({ places: [CURRENT_LOCATION], location: 'denied' })

    await pressControl('Open Settings')

    expect(screen.getByLabelText(/^Sunrise, 06:19/)).toBeOnTheScreen()
    expect(links.openSystemSettings).toHaveBeenCalled()
  })
})
