import { openTab, pressButton, searchPlaces, swipeLeft } from '../previewActions'

const THREE_PLACES = ['Oslo', 'Kyoto', 'San Francisco']
const LONG_PRESS = { delay: 700 }

function definePlaces({ act, ...scene }) {
  return {
    places: THREE_PLACES,
    ...scene,
    async act(page, t) {
      await openTab(page, 'Places')
      await act?.(page, t)
    },
  }
}

function defineSearch(query, scene, resultName) {
  async function act(page) {
    await searchPlaces(page, query)
    if (resultName) await pressButton(page, resultName)
  }
  return { ...scene, act }
}

const getActiveCard = (page) => page.getByRole('button').and(page.locator('[aria-selected=true]'))

async function chooseFromMenu(page, name) {
  await getActiveCard(page).click(LONG_PRESS)
  await pressButton(page, name)
}

export const PLACES_SCENES = {
  'places-empty': definePlaces({ places: [] }),
  'places-list': definePlaces({}),
  'places-current-location': definePlaces({
    places: [{ query: 'Oslo', name: 'Current location', isCurrentLocation: true }, 'Kyoto'],
  }),
  'places-swiped': definePlaces({
    act: (page) => swipeLeft(page, page.getByRole('button', { name: 'Kyoto' }), 200),
  }),
  'places-menu': definePlaces({ act: (page) => getActiveCard(page).click(LONG_PRESS) }),
  'places-rename-error': definePlaces({
    async act(page, t) {
      await chooseFromMenu(page, t('places.rename'))
      await page.getByLabel(t('places.nameLabel')).fill('')
    },
  }),
  'places-undo': definePlaces({ act: (page, t) => chooseFromMenu(page, t('places.delete')) }),
  'places-last-place': definePlaces({
    places: ['Oslo'],
    act: (page, t) => chooseFromMenu(page, t('places.delete')),
  }),
  'places-locked': definePlaces({ overrides: { billing: 'expired' } }),
  'places-location-denied': definePlaces({
    overrides: { location: 'denied' },
    act: (page, t) => pressButton(page, t('places.useCurrentLocation')),
  }),
  'places-results': defineSearch('port'),
  'places-coordinates': defineSearch('59,91 10,75'),
  'places-invalid-coordinates': defineSearch('95, 10'),
  'places-no-match': defineSearch('xqzzy'),
  'places-search-error': defineSearch('oslo', { overrides: { search: 'failing' } }),
  'places-duplicate': defineSearch('oslo', {}, /^Oslo,/),
  'places-free-limit': defineSearch('kyoto', { overrides: { billing: 'free' } }, /^Kyoto,/),
}
