import { createSerialQueue } from '../../utils/promises'
import { migrateDatabase } from './migrations'

/**
 * One connection and one queue for the app and the headless tasks. expo-sqlite lets unrelated
 * queries join an open transaction, and an overlapping transaction rolls back the first.
 */
export function createDatabase(openConnection) {
  const enqueueTask = createSerialQueue()
  let connection = null
  let isMigrated = false

  // A failed step is repeated by the next transaction.
  async function prepareConnection() {
    connection ??= await openConnection()
    if (isMigrated) return
    await connection.execAsync('PRAGMA foreign_keys = ON')
    await migrateDatabase(connection)
    isMigrated = true
  }

  return {
    /** Runs `operation(connection)` atomically and resolves to its result. */
    runTransaction: (operation) =>
      enqueueTask(async () => {
        await prepareConnection()
        let result
        await connection.withTransactionAsync(async () => {
          result = await operation(connection)
        })
        return result
      }),
  }
}
