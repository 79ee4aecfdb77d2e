import { randomUUID } from 'node:crypto'
import { seedDatabase } from '../../dev/seedDatabase'
import { createFakeBilling } from '../../dev/standIns/billing'
import { createFakeLocation } from '../../dev/standIns/location'
import { createServices } from '../../services/createServices'
import { createDatabase } from '../../services/database/database'
import { createWeatherClient } from '../../services/weatherClient'
import { createEmitter } from '../../utils/emitter'
import { createFakePlaceSearch } from './fakePlaceSearch'
import { buildForecastBody, createResponse } from './forecasts'
import { DEVICE_PREFERENCES } from './locale'
import { OSLO } from './places'
import { createRecordingNotifier } from './recordingNotifier'
import { openMemoryConnection } from './sqlConnection'

/** Friday 9 April 2027, 15:20 in Oslo. The sun rises there at 06:19 and sets at 20:19. */
export const DEFAULT_NOW = '2027-04-09T13:20:00Z'

function createFakeAppState() {
  const changes = createEmitter()
  let isForeground = true
  return {
    subscribe: changes.subscribe,
    isForeground: () => isForeground,
    setForeground(value) {
      isForeground = value
      changes.emit()
    },
  }
}

/**
 * The app's real storage, weather client and refresh over fake adapters and a fake clock. Pass an
 * earlier result's `connection` to restart on the same database, and `isFresh` for a first launch.
 */
export async function createTestServices(options = {}) {
  const { now = DEFAULT_NOW, places = [OSLO], settings, isFresh = false } = options
  const connection = options.connection ?? (await openMemoryConnection())
  jest.useFakeTimers({ now: Date.parse(now) })
  if (!isFresh) await seedDatabase(connection, { loadPlaces: () => places, settings })

  const clock = { getNowMs: () => Date.now() }
  const [widgetTaps, backPresses, billingUpdates] = [
    createEmitter(),
    createEmitter(),
    createEmitter(),
  ]
  const openConnection = jest.fn(async () => connection)
  const fetch = jest.fn(async () => createResponse(buildForecastBody(Date.now())))
  const keyValueStore = { getItem: () => null, setItem() {} }
  const billing = createFakeBilling({ mode: options.billing ?? 'free', clock, keyValueStore })

  const services = createServices(() => ({}), {
    clock,
    logger: { warn: jest.fn() },
    createId: randomUUID,
    database: createDatabase(openConnection),
    appState: createFakeAppState(),
    backButton: { interceptPresses: backPresses.subscribe, pressButton: backPresses.emit },
    device: { getPreferences: jest.fn(() => ({ ...DEVICE_PREFERENCES, ...options.device })) },
    haptics: { playTick: jest.fn(), playLimit: jest.fn() },
    links: {
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      subscribeToWidgetTaps: widgetTaps.subscribe,
      tapWidget: widgetTaps.emit,
    },
    location: createFakeLocation(options.location ?? `${OSLO.latitude},${OSLO.longitude}`),
    placeSearch: createFakePlaceSearch(),
    weatherClient: createWeatherClient({ fetch }),
    billing: {
      ...billing,
      subscribeToUpdates: billingUpdates.subscribe,
      emitUpdate: billingUpdates.emit,
    },
    notifier: createRecordingNotifier(options.notifications ?? 'granted'),
    widget: { publishSnapshot: jest.fn(async () => {}) },
  })
  return { ...services, connection, openConnection, fetch }
}

export function getLastSnapshot({ widget }) {
  return widget.publishSnapshot.mock.lastCall[0]
}
