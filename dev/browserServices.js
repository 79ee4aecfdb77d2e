import './preview.css'
import { createServices } from '../services/createServices'
import { cancelClicksAfterDrags } from './dragClicks'
import { createReplacements } from './replacements'
import { createBrowserDevice } from './standIns/browserDevice'

const DEFAULT_OVERRIDES = { weather: 'sample', billing: 'free', notifications: 'granted' }

/** SQLite, search and geolocation stay real. Overrides come from the URL's query. */
export function createDevServices() {
  cancelClicksAfterDrags()
  const query = Object.fromEntries(new URLSearchParams(window.location.search))
  const overrides = { ...DEFAULT_OVERRIDES, ...query }
  const createPlatformServices = () => ({
    widget: { registerHandler() {}, async publishSnapshot() {} },
    backgroundTask: { async registerHandler() {} },
  })
  return createServices(createPlatformServices, {
    device: createBrowserDevice(),
    backButton: { interceptPresses: () => () => {} },
    haptics: { playTick() {}, playLimit() {} },
    links: {
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openSystemSettings: async () => console.info('openSystemSettings has no browser equivalent'),
      subscribeToWidgetTaps: () => () => {},
    },
    ...createReplacements(overrides, window.localStorage),
  })
}
