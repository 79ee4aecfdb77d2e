import { scoreEntries, selectBestMatches } from '../../utils/towns/nameIndex'
import { abbreviateSearchKey, createSearchKey } from '../../utils/towns/searchKey'
import { encodeNameEntry } from '../../utils/towns/townFormat'

const ALTERNATE_NAME_MIN_POPULATION = 40_000
const WORD_MATCH_MIN_POPULATION = 100_000
const POLAR_LATITUDE_DEG = 63
// A prefix of more entries than this gets precomputed results.
const MAX_SCANNED_ENTRY_COUNT = 200

function listKeys(names) {
  const keys = names.map(createSearchKey).filter(Boolean)
  return new Set([...keys, ...keys.map(abbreviateSearchKey)])
}

/** "Rio de Janeiro" also answers to "de janeiro", "janeiro" and "riodejaneiro". */
function listWordVariants(name) {
  const words = createSearchKey(name).split(' ')
  return [words.join(''), ...words.map((_, index) => words.slice(index).join(' '))]
}

function listAliases({ name, alternateNames, population, isCapital, latitude }) {
  const isNotable =
    isCapital ||
    population >= ALTERNATE_NAME_MIN_POPULATION ||
    Math.abs(latitude) >= POLAR_LATITUDE_DEG
  return [
    ...(isNotable ? alternateNames : []),
    ...(population >= WORD_MATCH_MIN_POPULATION ? listWordVariants(name) : []),
  ]
}

function groupIntoEntries(matches) {
  const entries = new Map()
  for (const { key, townId, isAlias } of matches) {
    if (!entries.has(key)) entries.set(key, { key, townIds: [], aliasTownIds: [] })
    entries.get(key)[isAlias ? 'aliasTownIds' : 'townIds'].push(townId)
  }
  return [...entries.values()].sort((first, second) => (first.key < second.key ? -1 : 1))
}

function precomputeCommonPrefixes(entries) {
  const entriesByPrefix = new Map()
  for (const entry of entries) {
    for (let length = 1; length <= entry.key.length; length += 1) {
      const prefix = entry.key.slice(0, length)
      if (!entriesByPrefix.has(prefix)) entriesByPrefix.set(prefix, [])
      entriesByPrefix.get(prefix).push(entry)
    }
  }
  return Object.fromEntries(
    [...entriesByPrefix]
      .filter(([prefix, group]) => group.length > MAX_SCANNED_ENTRY_COUNT && !prefix.endsWith(' '))
      .map(([prefix, group]) => {
        const bestEntries = groupIntoEntries(selectBestMatches(scoreEntries(group, prefix)))
        return [prefix, bestEntries.map(encodeNameEntry).join('\n')]
      })
  )
}

/** The sorted lines of the name index, and the best lines for each very common prefix. */
export function buildNameIndex(towns) {
  const entries = groupIntoEntries(
    towns.flatMap((town, townId) => {
      const nameKeys = listKeys([town.name, town.asciiName, town.name.replace(/['’]/g, ' ')])
      const keys = new Set([...nameKeys, ...listKeys(listAliases(town))])
      return [...keys].map((key) => ({ key, townId, isAlias: !nameKeys.has(key) }))
    })
  )
  return { lines: entries.map(encodeNameEntry), commonPrefixes: precomputeCommonPrefixes(entries) }
}
