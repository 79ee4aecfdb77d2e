import fc from 'fast-check'
import townData from '../../assets/data/towns.json'
import { createPlaceSearch } from '../../services/placeSearch'
import { findNearestTown } from '../../utils/towns/nearbyTowns'
import { decodeTown, TOWNS_PER_PAGE } from '../../utils/towns/townFormat'
import { isZoneSupported } from '../../utils/zoneOffset'
import { checkProperty } from '../support/properties'

const { searchPlaces, describePosition } = createPlaceSearch()
const anyTown = fc
  .nat((townData.townPages.length - 1) * TOWNS_PER_PAGE)
  .map((townId) => decodeTown(townData, townId))

test.each([
  ['oslo', 'Oslo', 'Oslo'],
  [' OSLO ', 'Oslo', 'Oslo'],
  ['tromso', 'Tromsø', 'Troms'],
  ['München', 'Munich', 'Bavaria'],
  ['Munich', 'Munich', 'Bavaria'],
  ['Kiev', 'Kyiv', 'Kyiv City'],
  ['東京', 'Tokyo', 'Tokyo'],
  ['sao paulo', 'São Paulo', 'São Paulo'],
  ['Paris Texas', 'Paris', 'Texas'],
  ['Portland, Maine', 'Portland', 'Maine'],
  ['cambridge, MA', 'Cambridge', 'Massachusetts'],
  ['Saint Moritz', 'St. Moritz', 'Grisons'],
  ['Utqiagvik', 'Utqiagvik', 'Alaska'],
  ['Hallstatt', 'Hallstatt', 'Upper Austria'],
  ['Kiritimati', 'Kiritimati', 'Line Islands'],
  ['hanoi', 'Hanoi', 'Hanoi'],
  ['Geneva', 'Genève', 'Geneva'],
  ['Victoria BC', 'Victoria', 'British Columbia'],
  ['München, Bayern', 'Munich', 'Bavaria'],
  ['San Francisco, CA 94103', 'San Francisco', 'California'],
  ['coeur d alene', "Coeur d'Alene", 'Idaho'],
  ['Sienne', 'Siena', 'Tuscany'],
  ['par', 'Paris', 'Île-de-France'],
  ['san fr', 'San Francisco', 'California'],
])('"%s" finds %s, %s first', async (query, name, region) => {
  const [result] = await searchPlaces(query)

  expect(result).toMatchObject({ name, region })
})

test('a result has its country, coordinates and zone', async () => {
  const [result] = await searchPlaces('oslo')

  expect(result).toMatchObject({
    country: 'Norway',
    latitude: 59.9127,
    longitude: 10.7461,
    timeZone: 'Europe/Oslo',
  })
})

test('the country is named in the requested language', async () => {
  const [result] = await searchPlaces('oslo', 'fr')

  expect(result.country).toBe('Norvège')
})

test.each(['', '  ', '%', 'xqzzy', 'constructor'])('"%s" finds nothing', async (query) => {
  expect(await searchPlaces(query)).toEqual([])
})

test('a query over 100 characters is refused', async () => {
  await expect(searchPlaces('a'.repeat(101))).rejects.toMatchObject({ code: 'queryTooLong' })
})

test.each([
  ['Yuma', '32.69, -114.62', 'America/Phoenix'],
  ['Dili', '-8.56, 125.57', 'Asia/Dili'],
  ['Pago Pago', '-14.28, -170.70', 'Pacific/Pago_Pago'],
  ['the mid-Atlantic', '20N 30W', 'Etc/GMT+2'],
])('coordinates in %s take the right zone', async (_, query, expectedZone) => {
  expect(await searchPlaces(query)).toMatchObject([{ timeZone: expectedZone }])
})

test('coordinates are described by the nearest town', async () => {
  expect(await searchPlaces('78N 15E')).toMatchObject([
    { name: '78° N, 15° E', region: 'Longyearbyen' },
  ])
})

test('the nearest town can lie across the date line', () => {
  expect(findNearestTown(townData, { latitude: -16.43, longitude: -179.99 }, 100).name).toBe(
    'Labasa'
  )
})

test.each([
  ['used nearby', 'Europe/Stockholm', 'Europe/Stockholm'],
  ['far away', 'Asia/Tokyo', 'Europe/Helsinki'],
])('a position in Tornio with a device zone %s', async (_, deviceTimeZone, expectedZone) => {
  const result = await describePosition({ latitude: 65.85, longitude: 24.16 }, deviceTimeZone)

  expect(result.timeZone).toBe(expectedZone)
})

test('every zone in the town list is a known zone', () => {
  const zones = new Set(townData.areas.map((area) => area.split('\t').at(-1)))

  expect([...zones].filter((zone) => !isZoneSupported(zone))).toEqual([])
})

test('any town is found by its name in upper case and its region', () =>
  checkProperty(anyTown, async ({ name, region, latitude }) => {
    const results = await searchPlaces(` ${name.toUpperCase()},  ${region}`)

    expect(results).toContainEqual(expect.objectContaining({ name, latitude }))
  }))

test('any text gives at most 12 results or a coded error', () =>
  checkProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (query) => {
    const outcome = await searchPlaces(query).catch((error) => error)

    expect(outcome.name === 'CodedError' || outcome.length <= 12).toBe(true)
  }))
