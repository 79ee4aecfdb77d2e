/**
 * Schema version N is the result of the first N scripts. A released script never changes; add a
 * new one instead.
 */
export const MIGRATIONS = [
  `CREATE TABLE places (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    subtitle TEXT NOT NULL,
    latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    timeZone TEXT NOT NULL,
    isCurrentLocation INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    sortIndex INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX singleCurrentLocation ON places (isCurrentLocation) WHERE isCurrentLocation;
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    activePlaceId TEXT,
    themeId TEXT NOT NULL DEFAULT 'sky',
    goldenHourEnabled INTEGER NOT NULL DEFAULT 0,
    weatherEnabled INTEGER NOT NULL DEFAULT 0,
    units TEXT CHECK (units IN ('metric', 'imperial')),
    widgetThemeId TEXT NOT NULL DEFAULT 'sky',
    widgetShowWeather INTEGER NOT NULL DEFAULT 1,
    widgetShowGoldenHour INTEGER NOT NULL DEFAULT 0,
    onboardingCompleted INTEGER NOT NULL DEFAULT 0,
    spinTipShown INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO settings (id) VALUES (1);`,

  `CREATE TABLE forecasts (
    placeId TEXT PRIMARY KEY REFERENCES places (id) ON DELETE CASCADE,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    fetchedAt TEXT NOT NULL,
    hours TEXT NOT NULL
  );
  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    active INTEGER NOT NULL,
    productId TEXT NOT NULL,
    expiresAt TEXT,
    inTrial INTEGER NOT NULL,
    willRenew INTEGER NOT NULL,
    checkedAt TEXT NOT NULL
  );`,

  `CREATE TABLE notificationPreferences (
    kind TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL DEFAULT 0,
    offsetMinutes INTEGER NOT NULL DEFAULT 0 CHECK (offsetMinutes BETWEEN -120 AND 120),
    summaryTime TEXT NOT NULL DEFAULT '07:00'
  );
  INSERT INTO notificationPreferences (kind) VALUES ('sunrise'), ('sunset'), ('summary');
  CREATE TABLE widgetSnapshot (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    snapshot TEXT NOT NULL
  );`,

  `INSERT INTO notificationPreferences (kind, offsetMinutes) VALUES ('goldenHour', -30);`,
]

/** Applies each pending script in a transaction of its own, together with its version number. */
export async function migrateDatabase(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version')
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${version}`)
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(MIGRATIONS[index])
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`)
    })
  }
}
