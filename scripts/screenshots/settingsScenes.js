import { openTab, pressButton, scrollToText } from '../previewActions'

function defineSettings(billing, { act, overrides, ...scene } = {}) {
  return {
    ...scene,
    overrides: { billing, ...overrides },
    async act(page, t) {
      await openTab(page, 'Settings')
      await act?.(page, t)
    },
  }
}

/** Presses the buttons whose labels are the translations of `keys`, in order. */
function definePresses(billing, keys, scene) {
  async function act(page, t) {
    for (const key of keys) await pressButton(page, t(key))
  }
  return defineSettings(billing, { ...scene, act })
}

function defineNotifications(notifications, kinds, finish) {
  async function act(page, t) {
    for (const kind of kinds) {
      await page.getByRole('switch', { name: t(`notifications.switches.${kind}`) }).click()
    }
    await scrollToText(page, t('notifications.title'))
    await finish?.(page, t)
  }
  return defineSettings('subscribed', { overrides: { notifications }, act })
}

const definePaywall = (billing) => definePresses(billing, ['subscription.teaser'])
const definePurchase = (billing) =>
  definePresses(billing, ['widget.appearance', 'paywall.trial.action'])
const defineWidget = (scene) =>
  definePresses('subscribed', ['widget.appearance'], { height: 1020, ...scene })

/** The in-app preview never expires, so this gives it a snapshot that covers no date. */
function emptyPreviewSnapshot(page) {
  return page.route('**/index-*.js', async (route) => {
    const response = await route.fetch()
    await route.fulfill({
      response,
      body: (await response.text()).replace('dayCount:1}', 'dayCount:0}'),
    })
  })
}

export const SETTINGS_SCENES = {
  'settings-free': defineSettings('free', { height: 1800 }),
  'settings-trial': defineSettings('trial'),
  'settings-subscribed': defineSettings('subscribed'),
  'settings-notifications': defineNotifications('granted', ['sunset', 'goldenHour', 'summary']),
  'settings-summary-time': defineNotifications('granted', ['summary'], (page, t) =>
    pressButton(page, `${t('notifications.summaryTime')},`)
  ),
  'settings-notifications-denied': defineNotifications('denied', []),
  'settings-exact-alarms-off': defineNotifications('inexact', ['sunrise']),
  'settings-restored': definePresses('restorable', ['subscription.restore']),
  'settings-nothing-to-restore': definePresses('free', ['subscription.restore']),
  'settings-restore-failed': definePresses('failing', ['subscription.restore']),
  'settings-privacy': definePresses('free', ['legal.privacy.title']),
  'settings-terms': definePresses('free', ['legal.terms.title']),
  'settings-sources': definePresses('free', ['legal.sources.title']),

  'paywall-loading': definePaywall('slow'),
  'paywall-trial': definePaywall('free'),
  'paywall-no-trial': definePaywall('no-trial'),
  'paywall-unavailable': definePaywall('unavailable'),
  'paywall-offer-failed': definePaywall('failing'),
  'paywall-purchasing': definePurchase('slow'),
  'paywall-cancelled': definePurchase('cancelled'),
  'paywall-pending': definePurchase('pending'),
  'paywall-failed': definePurchase('refused'),
  'paywall-success': definePurchase('free'),

  'widget-appearance': defineWidget({ settings: { widgetShowGoldenHour: true } }),
  'widget-night': defineWidget({ overrides: { now: '2027-04-09T21:24:00Z' } }),
  'widget-no-weather': defineWidget({ overrides: { weather: 'offline' } }),
  'widget-polar': defineWidget({
    places: ['Longyearbyen'],
    overrides: { now: '2027-06-21T10:00:00Z' },
  }),
  'widget-expired': defineWidget({ beforeLoad: emptyPreviewSnapshot }),
  'widget-no-place': defineWidget({ places: [] }),
}
