import { migrateDatabase } from '../services/database/migrations'
import { placesTable, settingsTable, SINGLE_ROW_ID } from '../services/database/tables'
import { createPlaceSearch } from '../services/placeSearch'
import { convertResultToPlace } from '../utils/placeRules'

/** `text` is a JSON array of Place fields, or search queries separated by semicolons. */
export async function resolvePlaces(text) {
  if (text.startsWith('[')) return JSON.parse(text)
  const resolveQuery = async (query) => {
    const [result] = await createPlaceSearch().searchPlaces(query)
    if (!result) throw new Error(`the places override has no match for "${query}"`)
    return convertResultToPlace(result)
  }
  return Promise.all(text.split(';').filter(Boolean).map(resolveQuery))
}

/** Fills a database in which onboarding has not been completed, and completes it. */
export async function seedDatabase(connection, { loadPlaces, settings }) {
  await migrateDatabase(connection)
  const { onboardingCompleted } = await settingsTable.readRow(connection, SINGLE_ROW_ID)
  if (onboardingCompleted) return
  const places = await loadPlaces()
  await connection.withTransactionAsync(async () => {
    for (const [sortIndex, fields] of places.entries()) {
      const defaults = { id: `seed-${sortIndex}`, subtitle: '', isCurrentLocation: false }
      await placesTable.upsertRow(connection, { ...defaults, createdAt: 0, sortIndex, ...fields })
    }
    const changes = { onboardingCompleted: true, spinTipShown: true, ...settings }
    await settingsTable.updateRow(connection, SINGLE_ROW_ID, changes)
  })
}
