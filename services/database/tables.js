const BOOLEAN = { encode: Number, decode: Boolean }
const INSTANT = { encode: (timeMs) => new Date(timeMs).toISOString(), decode: Date.parse }
const JSON_VALUE = { encode: JSON.stringify, decode: JSON.parse }
const WEATHER_HOURS = {
  encode: (hours) =>
    JSON.stringify(hours.map((hour) => ({ ...hour, time: INSTANT.encode(hour.time) }))),
  decode: (json) => JSON.parse(json).map((hour) => ({ ...hour, time: INSTANT.decode(hour.time) })),
}

/** The key of the only row of `settings`, `entitlement` and `widgetSnapshot`. */
export const SINGLE_ROW_ID = 1

/** Maps records to rows of the same field names. Every value is a bound parameter. */
function defineTable({ name, key = 'id', orderBy = key, codecs }) {
  const convertFields = (record, direction) =>
    Object.entries(record).map(([field, value]) => [
      field,
      value !== null && codecs[field] ? codecs[field][direction](value) : value,
    ])
  const encodeValues = (record) => convertFields(record, 'encode').map(([, value]) => value)
  const decodeRow = (row) => Object.fromEntries(convertFields(row, 'decode'))

  return {
    async readAll(connection) {
      const rows = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY ${orderBy}`)
      return rows.map(decodeRow)
    },
    async readRow(connection, id) {
      const row = await connection.getFirstAsync(`SELECT * FROM ${name} WHERE ${key} = ?`, [id])
      return row && decodeRow(row)
    },
    upsertRow(connection, record) {
      const fields = Object.keys(record)
      const assignments = fields.map((field) => `${field} = excluded.${field}`)
      return connection.runAsync(
        `INSERT INTO ${name} (${fields.join()}) VALUES (${fields.map(() => '?').join()})
         ON CONFLICT (${key}) DO UPDATE SET ${assignments.join()}`,
        encodeValues(record)
      )
    },
    updateRow(connection, id, changes) {
      const assignments = Object.keys(changes).map((field) => `${field} = ?`)
      const sql = `UPDATE ${name} SET ${assignments.join()} WHERE ${key} = ?`
      return connection.runAsync(sql, [...encodeValues(changes), id])
    },
    deleteRow: (connection, id) =>
      connection.runAsync(`DELETE FROM ${name} WHERE ${key} = ?`, [id]),
  }
}

export const placesTable = defineTable({
  name: 'places',
  orderBy: 'isCurrentLocation DESC, sortIndex, createdAt',
  codecs: { isCurrentLocation: BOOLEAN, createdAt: INSTANT },
})

export const settingsTable = defineTable({
  name: 'settings',
  codecs: {
    goldenHourEnabled: BOOLEAN,
    weatherEnabled: BOOLEAN,
    widgetShowWeather: BOOLEAN,
    widgetShowGoldenHour: BOOLEAN,
    onboardingCompleted: BOOLEAN,
    spinTipShown: BOOLEAN,
  },
})

export const forecastsTable = defineTable({
  name: 'forecasts',
  key: 'placeId',
  codecs: { fetchedAt: INSTANT, hours: WEATHER_HOURS },
})

export const entitlementTable = defineTable({
  name: 'entitlement',
  codecs: {
    active: BOOLEAN,
    expiresAt: INSTANT,
    inTrial: BOOLEAN,
    willRenew: BOOLEAN,
    checkedAt: INSTANT,
  },
})

export const notificationPreferencesTable = defineTable({
  name: 'notificationPreferences',
  key: 'kind',
  codecs: { enabled: BOOLEAN },
})

export const widgetSnapshotTable = defineTable({
  name: 'widgetSnapshot',
  codecs: { snapshot: JSON_VALUE },
})
