import { createEmitter } from '../utils/emitter'
import {
  activatePlace,
  deletePlace,
  insertPlace,
  readActivePlace,
  upsertCurrentLocation,
} from './database/placeWrites'
import {
  entitlementTable,
  forecastsTable,
  notificationPreferencesTable,
  placesTable,
  settingsTable,
  SINGLE_ROW_ID,
  widgetSnapshotTable,
} from './database/tables'

const SLICE_READERS = {
  places: placesTable.readAll,
  notificationPreferences: notificationPreferencesTable.readAll,
  settings: (connection) => settingsTable.readRow(connection, SINGLE_ROW_ID),
  entitlement: (connection) => entitlementTable.readRow(connection, SINGLE_ROW_ID),
  async forecast(connection) {
    const place = await readActivePlace(connection)
    return place && forecastsTable.readRow(connection, place.id)
  },
}

/**
 * The stored state as an observable, with the active place's forecast as `forecast`. The state
 * changes only after a write commits, so a failed write leaves every screen as it was.
 */
export function createStorage({ database, clock, createId }) {
  const { emit, subscribe } = createEmitter()
  let state = null

  function publishSlices(slices) {
    state = { ...state, ...slices }
    emit()
  }

  async function commitWrite(sliceNames, write) {
    const slices = {}
    await database.runTransaction(async (connection) => {
      await write?.(connection)
      for (const name of sliceNames) slices[name] = await SLICE_READERS[name](connection)
    })
    publishSlices(slices)
  }

  const commitPlaces = (write) => commitWrite(['places', 'settings', 'forecast'], write)
  const createIdentity = () => ({ id: createId(), createdAt: clock.getNowMs() })

  return {
    getState: () => state,
    subscribe,

    async loadState() {
      if (state === null) await commitWrite(Object.keys(SLICE_READERS))
      return state
    },

    updateSettings: (changes) =>
      commitWrite(['settings'], (connection) =>
        settingsTable.updateRow(connection, SINGLE_ROW_ID, changes)
      ),

    updateNotificationPreference: (kind, changes) =>
      commitWrite(['notificationPreferences'], (connection) =>
        notificationPreferencesTable.updateRow(connection, kind, changes)
      ),

    activatePlace: (placeId) =>
      commitWrite(['settings', 'forecast'], (connection) => activatePlace(connection, placeId)),

    /** Saves and activates a place, instead of `replacedPlaceId` when that is given. */
    addPlace: (fields, replacedPlaceId) =>
      commitPlaces(async (connection) => {
        const place = { ...createIdentity(), ...fields, isCurrentLocation: false }
        await insertPlace(connection, place)
        await activatePlace(connection, place.id)
        if (replacedPlaceId) await deletePlace(connection, replacedPlaceId)
      }),

    /** `position` is { latitude, longitude, timeZone, subtitle }. */
    activateCurrentLocation: (position) =>
      commitPlaces(async (connection) => {
        const placeId = await upsertCurrentLocation(connection, position, createIdentity())
        await activatePlace(connection, placeId)
      }),

    updatePlace: (placeId, changes) =>
      commitWrite(['places'], (connection) => placesTable.updateRow(connection, placeId, changes)),

    deletePlace: (placeId) => commitPlaces((connection) => deletePlace(connection, placeId)),

    restorePlace: (place, wasActive) =>
      commitPlaces(async (connection) => {
        await insertPlace(connection, place)
        if (wasActive) await activatePlace(connection, place.id)
      }),

    /** Discards a forecast whose place was deleted or moved while it was being fetched. */
    saveForecast: (forecast) =>
      commitWrite(['forecast'], async (connection) => {
        const place = await placesTable.readRow(connection, forecast.placeId)
        if (place?.latitude !== forecast.latitude || place.longitude !== forecast.longitude) return
        await forecastsTable.upsertRow(connection, forecast)
      }),

    /** Takes effect before the write, so a full disk cannot withhold what the user paid for. */
    saveEntitlement(entitlement) {
      publishSlices({ entitlement })
      return database.runTransaction((connection) =>
        entitlementTable.upsertRow(connection, { id: SINGLE_ROW_ID, ...entitlement })
      )
    },

    saveWidgetSnapshot: (snapshot) =>
      database.runTransaction((connection) =>
        widgetSnapshotTable.upsertRow(connection, { id: SINGLE_ROW_ID, snapshot })
      ),

    readWidgetSnapshot: () =>
      database.runTransaction(async (connection) => {
        const row = await widgetSnapshotTable.readRow(connection, SINGLE_ROW_ID)
        return row?.snapshot ?? null
      }),
  }
}
