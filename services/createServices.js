import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync } from 'expo-sqlite'
import { createAppState } from './appState'
import { createBackButton } from './backButton'
import { createDatabase } from './database/database'
import { createDevice } from './device'
import { createHaptics } from './haptics'
import { createLinks } from './links'
import { createLocation } from './location'
import { createPlaceSearch } from './placeSearch'
import { createRefresh } from './refresh'
import { createStorage } from './storage'
import { createWeatherClient } from './weatherClient'

export const openDeviceConnection = () => openDatabaseAsync('daywheel.db')

/**
 * Wires the services together. `createPlatformServices(baseServices)` returns { billing, notifier,
 * widget, backgroundTask }, and `replacements` substitutes services by name.
 */
export function createServices(createPlatformServices, replacements = {}) {
  const adapters = {
    clock: { getNowMs: () => Date.now() },
    logger: console,
    createId: randomUUID,
    database: createDatabase(openDeviceConnection),
    appState: createAppState(),
    backButton: createBackButton(),
    device: createDevice(),
    haptics: createHaptics(console),
    links: createLinks(),
    location: createLocation(),
    placeSearch: createPlaceSearch(),
    weatherClient: createWeatherClient({
      fetch,
      origin: process.env.EXPO_PUBLIC_WEATHER_ORIGIN,
      apiKey: process.env.EXPO_PUBLIC_WEATHER_API_KEY,
    }),
    ...replacements,
  }
  const baseServices = { ...adapters, storage: createStorage(adapters) }
  const services = { ...baseServices, ...createPlatformServices(baseServices), ...replacements }
  return { ...services, refresh: createRefresh(services) }
}
