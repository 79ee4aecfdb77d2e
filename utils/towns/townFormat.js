// The encoding of assets/data/towns.json, shared by its generator and its readers. Records are
// packed into strings, because parsing 200,000 objects would delay the first search by seconds.

export const TOWNS_PER_PAGE = 32

const BANDS_PER_DEG = 10
const RADIX = 36
const UNITS_PER_DEG = 10_000

export function encodeInteger(value) {
  return value.toString(RADIX)
}

export function decodeInteger(text) {
  return parseInt(text, RADIX)
}

function decodeIntegers(text) {
  return text ? text.split(',').map(decodeInteger) : []
}

/** Non-ASCII letters are percent-encoded, so Hermes stores one byte per character. */
export function encodeTown({ name, latitude, longitude, areaIndex }) {
  const coordinates = [latitude, longitude].map((valueDeg) => Math.round(valueDeg * UNITS_PER_DEG))
  const numbers = [...coordinates, areaIndex].map(encodeInteger)
  return `${name.replace(/[^ -~]+|%/g, encodeURIComponent)}\t${numbers.join(',')}`
}

/** A town's ID is its rank by population, from 0. */
export function decodeTown({ townPages, areas }, townId) {
  const row = townPages[Math.floor(townId / TOWNS_PER_PAGE)].split('\n')[townId % TOWNS_PER_PAGE]
  const [name, numbers] = row.split('\t')
  const [latitudeUnits, longitudeUnits, areaIndex] = decodeIntegers(numbers)
  const [region, regionCode, countryCode, timeZone] = areas[areaIndex].split('\t')
  return {
    name: decodeURIComponent(name),
    latitude: latitudeUnits / UNITS_PER_DEG,
    longitude: longitudeUnits / UNITS_PER_DEG,
    region,
    regionCode,
    countryCode,
    timeZone,
  }
}

/** One line of the name index: the towns called `key`, then those that have it as an alias. */
export function encodeNameEntry({ key, townIds, aliasTownIds }) {
  const lists = [townIds, aliasTownIds].map((ids) => ids.map(encodeInteger).join(','))
  return [key, ...lists].join('\t').trimEnd()
}

export function decodeNameEntry(line) {
  const [key, townIds, aliasTownIds] = line.split('\t')
  return { key, townIds: decodeIntegers(townIds), aliasTownIds: decodeIntegers(aliasTownIds) }
}

/** Each latitude band lists the IDs of its towns from west to east. */
export function getBandIndex(latitude) {
  return Math.floor((latitude + 90) * BANDS_PER_DEG)
}
