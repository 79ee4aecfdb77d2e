import { reloadAppAsync } from 'expo'
import { registerDevMenuItems } from 'expo-dev-client'
import Storage from 'expo-sqlite/kv-store'
import { createDeviceServices } from '../services/deviceServices'
import { createReplacements } from './replacements'
import { BILLING_MODES, PURCHASE_KEY } from './standIns/billing'
import { WEATHER_MODES } from './standIns/weatherFetch'

const OVERRIDES_KEY = 'daywheel-dev-overrides'

/** The values that each dev menu item steps through. Null leaves the device's service in place. */
const MENU_VALUES = {
  now: [null, '2027-03-28T10:00:00Z', '2027-06-21T21:55:00Z', '2027-12-21T11:00:00Z'],
  location: [null, '59.91,10.75', '78.22,15.65', 'denied', 'timeout'],
  weather: [null, ...WEATHER_MODES],
  billing: BILLING_MODES,
  notifications: [null, 'granted', 'denied', 'inexact'],
  search: [null, 'failing'],
  storage: [null, 'failing'],
  places: [null, 'Oslo;Kyoto;San Francisco'],
  settings: [null, '{"goldenHourEnabled":true,"weatherEnabled":true}'],
}

const keyValueStore = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
}

function registerMenu(overrides) {
  const createItem = (name, applyChange) => ({
    name,
    callback() {
      applyChange()
      reloadAppAsync()
    },
  })
  const overrideItems = Object.entries(MENU_VALUES).map(([name, values]) => {
    const current = overrides[name] ?? null
    const next = values[(values.indexOf(current) + 1) % values.length]
    return createItem(`${name}: ${current ?? 'default'} → ${next ?? 'default'}`, () =>
      keyValueStore.setItem(OVERRIDES_KEY, JSON.stringify({ ...overrides, [name]: next }))
    )
  })
  const resetItem = createItem('Forget the test purchase', () =>
    Storage.removeItemSync(PURCHASE_KEY)
  )
  registerDevMenuItems([...overrideItems, resetItem]).catch(console.warn)
}

/** The device's services with a stand-in for Billing. Overrides come from the dev menu. */
export function createDevServices() {
  const overrides = { billing: 'free', ...JSON.parse(keyValueStore.getItem(OVERRIDES_KEY)) }
  registerMenu(overrides)
  return createDeviceServices(createReplacements(overrides, keyValueStore))
}
