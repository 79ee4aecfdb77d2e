import initSqlJs from 'sql.js'

const sqlPromise = initSqlJs()

/** An in-memory SQLite database behind expo-sqlite's asynchronous method names. */
export async function openMemoryConnection() {
  const database = new (await sqlPromise).Database()

  function selectRows(sql, parameters) {
    const [result] = database.exec(sql, parameters)
    return (result?.values ?? []).map((values) =>
      Object.fromEntries(values.map((value, index) => [result.columns[index], value]))
    )
  }

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => selectRows(sql, parameters)[0] ?? null,
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN')
        await task()
        database.exec('COMMIT')
      } catch (error) {
        database.exec('ROLLBACK')
        throw error
      }
    },
  }
}
