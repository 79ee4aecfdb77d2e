import { THEMES } from '../../theme/themes'
import { dragDial, pressButton, scrollToText } from '../previewActions'

const WEATHER_ON = { weatherEnabled: true }
const JUNE_NOON = { now: '2027-06-21T10:00:00Z' }
const DECEMBER_NOON = { now: '2027-12-21T11:00:00Z' }

function defineOnboarding(location, act) {
  return { places: [], settings: { onboardingCompleted: false }, overrides: { location }, act }
}

const pressContinue = (page, t) => pressButton(page, t('common.continue'))
const showOutlook = (page, t) => scrollToText(page, t('outlook.title'))

async function reopenOffline(page, t) {
  await page.getByRole('link', { name: t('weather.credit') }).waitFor()
  const url = new URL(page.url())
  url.searchParams.set('weather', 'offline')
  url.searchParams.set('now', '2027-04-10T07:05:00Z')
  await page.goto(url.href)
  await page.getByRole('slider').waitFor()
}

export const SUN_SCENES = {
  'launch-splash': {
    beforeLoad: (page) => page.route('**/worker-*.js', () => {}),
    readySelector: 'svg',
  },
  'launch-storage-error': { overrides: { storage: 'failing' } },
  // The sun maths calls Math.acos, and the error screen does not.
  'launch-unexpected-error': { beforeLoad: (page) => page.addInitScript('delete Math.acos') },

  'onboarding-explanation': defineOnboarding('denied'),
  'onboarding-locating': defineOnboarding('timeout', pressContinue),
  'onboarding-no-position': defineOnboarding('timeout', async (page, t) => {
    await pressContinue(page, t)
    await page.getByText(t('onboarding.noPosition')).waitFor()
  }),

  'sun-no-place': { places: [] },
  'sun-day': {},
  'sun-full': { height: 2500 },
  'sun-golden-hour': { act: (page) => dragDial(page, 66.25) },
  'sun-twilight': { act: (page) => dragDial(page, 88) },
  'sun-night': { act: (page) => dragDial(page, 121) },
  'sun-another-day': { act: (page) => dragDial(page, 260) },
  'sun-locked-days': { overrides: { billing: 'free' }, settings: { goldenHourEnabled: false } },
  'sun-limit': { act: (page) => dragDial(page, -250) },
  'sun-spin-tip': { settings: { spinTipShown: false } },
  'sun-another-zone': { places: ['Kiritimati'] },
  'sun-reykjavik': { places: ['Reykjavik'], overrides: JUNE_NOON, height: 1700 },
  'sun-polar-day': { places: ['Longyearbyen'], overrides: JUNE_NOON, height: 1900 },
  'sun-polar-night': { places: ['Longyearbyen'], overrides: DECEMBER_NOON, height: 1900 },
  'sun-clock-change': {
    places: ['Santiago'],
    timezoneId: 'America/Santiago',
    overrides: { now: '2027-09-05T15:00:00Z' },
  },
  'sun-location-revoked': {
    places: [{ query: 'Oslo', name: 'Current location', isCurrentLocation: true }],
    overrides: { location: 'denied' },
  },

  'weather-loading': { settings: WEATHER_ON, overrides: { weather: 'slow' } },
  'weather-loaded': { settings: WEATHER_ON },
  'weather-cached': { settings: WEATHER_ON, act: reopenOffline },
  'weather-unavailable': { settings: WEATHER_ON, overrides: { weather: 'offline' } },
  'weather-missing-hours': { settings: WEATHER_ON, overrides: { weather: 'gaps' } },
  'weather-extreme': { settings: WEATHER_ON, overrides: { weather: 'extreme' } },

  'outlook-normal': { act: showOutlook },
  'outlook-locked': { overrides: { billing: 'free' }, act: showOutlook },
  'outlook-no-forecast': { overrides: { weather: 'offline' }, act: showOutlook },
  'outlook-polar': { places: ['Tromso'], overrides: DECEMBER_NOON, act: showOutlook },

  ...Object.fromEntries(THEMES.map(({ id }) => [`theme-${id}`, { settings: { themeId: id } }])),
}
