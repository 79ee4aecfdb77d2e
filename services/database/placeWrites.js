// Each rule is checked inside the transaction, so it also holds for a double tap.
import { CodedError } from '../../utils/errors'
import {
  CURRENT_LOCATION_NAME,
  findActivePlace,
  findCurrentLocation,
  findSuccessor,
  isDuplicatePlace,
} from '../../utils/placeRules'
import { placesTable, settingsTable, SINGLE_ROW_ID } from './tables'

export async function readActivePlace(connection) {
  const { activePlaceId } = await settingsTable.readRow(connection, SINGLE_ROW_ID)
  return findActivePlace(await placesTable.readAll(connection), activePlaceId)
}

export function activatePlace(connection, placeId) {
  return settingsTable.updateRow(connection, SINGLE_ROW_ID, { activePlaceId: placeId })
}

/** Appends `place` to the list, unless it has a `sortIndex` of its own. */
export async function insertPlace(connection, place) {
  const places = await placesTable.readAll(connection)
  const isDuplicate = place.isCurrentLocation
    ? findCurrentLocation(places) !== null
    : isDuplicatePlace(places, place)
  if (isDuplicate) throw new CodedError('duplicatePlace', `place ${place.id} is a duplicate`)
  const sortIndex = Math.max(-1, ...places.map((other) => other.sortIndex)) + 1
  await placesTable.upsertRow(connection, { sortIndex, ...place })
}

/** Creates the current-location place from `identity`, or moves it. Resolves to its ID. */
export async function upsertCurrentLocation(connection, position, identity) {
  const existing = findCurrentLocation(await placesTable.readAll(connection))
  if (existing) {
    await placesTable.updateRow(connection, existing.id, position)
    return existing.id
  }
  const place = { ...identity, ...position, name: CURRENT_LOCATION_NAME, isCurrentLocation: true }
  await insertPlace(connection, place)
  return place.id
}

export async function deletePlace(connection, placeId) {
  const places = await placesTable.readAll(connection)
  if (places.length === 1) throw new CodedError('lastPlace', `placeId ${placeId} is the only place`)
  if ((await readActivePlace(connection)).id === placeId) {
    await activatePlace(connection, findSuccessor(places, placeId).id)
  }
  await placesTable.deleteRow(connection, placeId)
}
