import fc from 'fast-check'

const SEED = 20270101

/** Checks `assertProperty` on the same pseudo-random values in every run. */
export function checkProperty(arbitrary, assertProperty, numRuns = 500) {
  const property = fc.asyncProperty(arbitrary, async (value) => {
    await assertProperty(value)
  })
  return fc.assert(property, { seed: SEED, numRuns })
}

/** Uniform in [`min`, `max`], with four decimals. */
export function generateDegrees(min, max) {
  return fc.integer({ min: min * 10_000, max: max * 10_000 }).map((units) => units / 10_000)
}

const ZONES = [
  ...['UTC', 'Europe/Oslo', 'America/Santiago', 'Asia/Kathmandu', 'Australia/Lord_Howe'],
  ...['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Antarctica/McMurdo', 'Antarctica/Troll'],
]

/** Any point on Earth, with extra weight on the poles and the date line, in an unrelated zone. */
export const anyPlace = fc.record({
  latitude: fc.oneof(
    generateDegrees(-90, 90),
    generateDegrees(-90, 90),
    generateDegrees(88, 90),
    fc.constantFrom(-90, 90, 0)
  ),
  longitude: fc.oneof(generateDegrees(-180, 180), fc.constantFrom(-180, 180, 0)),
  timeZone: fc.constantFrom(...ZONES),
})

export const anyDate = fc.oneof(
  fc
    .integer({ min: 1, max: 3650 })
    .map((day) => new Date(Date.UTC(2025, 0, day)).toISOString().slice(0, 10)),
  fc.constantFrom(
    '2027-03-18',
    '2027-03-28',
    '2027-04-03',
    '2027-09-05',
    '2027-09-25',
    '2027-10-31'
  )
)
