import { openDeviceConnection } from '../services/createServices'
import { createDatabase } from '../services/database/database'
import { createPlaceSearch } from '../services/placeSearch'
import { createWeatherClient } from '../services/weatherClient'
import { resolvePlaces, seedDatabase } from './seedDatabase'
import { createFakeBilling } from './standIns/billing'
import { createFakeLocation } from './standIns/location'
import { createFakeNotifier } from './standIns/notifier'
import { createFakeWeatherFetch } from './standIns/weatherFetch'

function createClock(now) {
  const offsetMs = now ? Date.parse(now) - Date.now() : 0
  if (Number.isNaN(offsetMs)) throw new Error(`now must be an ISO instant, received "${now}"`)
  return { getNowMs: () => Date.now() + offsetMs }
}

async function openConnection({ storage, places, settings }) {
  if (storage === 'failing') throw new Error('the storage override is "failing"')
  const connection = await openDeviceConnection()
  if (places || settings) {
    await seedDatabase(connection, {
      loadPlaces: () => resolvePlaces(places ?? ''),
      settings: JSON.parse(settings ?? '{}'),
    })
  }
  return connection
}

async function rejectSearch() {
  throw new Error('the search override is "failing"')
}

/** The services that `overrides` replace. docs/development.md lists the overrides. */
export function createReplacements(overrides, keyValueStore) {
  const { now, billing, weather, location, notifications, search } = overrides
  const clock = createClock(now)
  const replacements = {
    clock,
    database: createDatabase(() => openConnection(overrides)),
    billing: createFakeBilling({ mode: billing, clock, keyValueStore }),
  }
  if (weather && weather !== 'live') {
    const fetch = createFakeWeatherFetch({ mode: weather, clock })
    replacements.weatherClient = createWeatherClient({ fetch })
  }
  if (location) replacements.location = createFakeLocation(location)
  if (notifications) replacements.notifier = createFakeNotifier(notifications)
  if (search === 'failing') {
    replacements.placeSearch = { ...createPlaceSearch(), searchPlaces: rejectSearch }
  }
  return replacements
}
