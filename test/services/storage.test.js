import { createDatabase } from '../../services/database/database'
import { MIGRATIONS } from '../../services/database/migrations'
import { createStorage } from '../../services/storage'
import { CURRENT_LOCATION, KYOTO, NEW_YORK, OSLO } from '../support/places'
import { openMemoryConnection } from '../support/sqlConnection'
import { createTestServices } from '../support/testServices'

function loadState(connection) {
  return createStorage({ database: createDatabase(async () => connection) }).loadState()
}

/** A database at schema `version` with one place and a changed theme. */
async function createOldDatabase(version) {
  const connection = await openMemoryConnection()
  await connection.execAsync(`
    ${MIGRATIONS.slice(0, version).join('')}
    INSERT INTO places VALUES ('a', 'Home', 'Norway', 59.9, 10.7, 'Europe/Oslo', 0, '2027-01-01T00:00:00.000Z', 0);
    UPDATE settings SET themeId = 'paper';
    PRAGMA user_version = ${version};`)
  return connection
}

describe('migrations', () => {
  test.each(MIGRATIONS.map((_, index) => index + 1))(
    'version %d opens with its data',
    async (version) => {
      const state = await loadState(await createOldDatabase(version))

      expect(state).toMatchObject({ places: [{ name: 'Home' }], settings: { themeId: 'paper' } })
    }
  )

  test('version 3 gains the goldenHour kind and keeps its other preferences', async () => {
    const connection = await createOldDatabase(3)
    await connection.execAsync(
      'UPDATE notificationPreferences SET enabled = 1, offsetMinutes = -15'
    )

    const { notificationPreferences } = await loadState(connection)

    expect(notificationPreferences).toMatchObject([
      { kind: 'goldenHour', enabled: false },
      ...['summary', 'sunrise', 'sunset'].map((kind) => ({
        kind,
        enabled: true,
        offsetMinutes: -15,
      })),
    ])
  })

  test('an interrupted migration rolls back and runs again at the next launch', async () => {
    const connection = await createOldDatabase(1)
    const execAsync = (sql) =>
      sql === 'PRAGMA user_version = 3'
        ? Promise.reject(new Error('interrupted'))
        : connection.execAsync(sql)
    await expect(loadState({ ...connection, execAsync })).rejects.toThrow('interrupted')

    const state = await loadState(connection)

    expect(state.places).toHaveLength(1)
    expect(state.notificationPreferences).toHaveLength(4)
  })

  test('a database from a later release is refused', async () => {
    await expect(loadState(await createOldDatabase(99))).rejects.toThrow('received 99')
  })
})

describe('writes', () => {
  async function createLoadedServices(places) {
    const services = await createTestServices({ places })
    await services.storage.loadState()
    return services
  }

  test('overlapping writes run in order, and a failure stops no later one', async () => {
    const { storage } = await createLoadedServices([OSLO])

    await Promise.allSettled([KYOTO, KYOTO, NEW_YORK].map((place) => storage.addPlace(place)))

    expect(storage.getState().places.map(({ name }) => name)).toEqual(['Oslo', 'Kyoto', 'New York'])
  })

  test('instants are stored as ISO strings', async () => {
    const { refresh, connection } = await createLoadedServices([OSLO])

    await refresh.refreshForecast(OSLO)

    const { fetchedAt, hours } = await connection.getFirstAsync('SELECT * FROM forecasts')
    expect([fetchedAt, JSON.parse(hours)[0].time]).toEqual([
      '2027-04-09T13:20:00.000Z',
      '2027-04-08T12:00:00.000Z',
    ])
  })

  test('deleting a place drops its forecast', async () => {
    const { storage, refresh, connection } = await createLoadedServices([OSLO, KYOTO])
    await refresh.refreshForecast(OSLO)

    await storage.deletePlace(OSLO.id)

    expect(await connection.getAllAsync('SELECT * FROM forecasts')).toEqual([])
  })

  test('a forecast for a position that the place has left is discarded', async () => {
    const { storage, refresh } = await createLoadedServices([CURRENT_LOCATION])
    await storage.updatePlace(CURRENT_LOCATION.id, { latitude: 61 })

    await refresh.refreshForecast(CURRENT_LOCATION)

    expect(storage.getState().forecast).toBeNull()
  })
})
