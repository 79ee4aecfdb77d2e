import { findExactEntries, findPrefixEntries, scoreEntries, selectBestMatches } from './nameIndex'
import { abbreviateSearchKey, createSearchKey } from './searchKey'
import { decodeTown } from './townFormat'

// Keeps "san fr" on San Francisco, ahead of a village called San in France.
const PARTIAL_QUALIFIER_COST = 1e6

/** The cost of reading `qualifiers` as the town's region and country; Infinity if they differ. */
function scoreQualifiers(townData, townId, qualifiers) {
  const { region, regionCode, countryCode } = decodeTown(townData, townId)
  const regionKey = createSearchKey(`${region} ${regionCode}`)
  const words = ` ${regionKey} ${townData.countries[countryCode].searchKey} `
  if (qualifiers.every((qualifier) => words.includes(` ${qualifier} `))) return 0
  const isPartial = qualifiers.every((qualifier) => words.includes(` ${qualifier}`))
  return isPartial ? PARTIAL_QUALIFIER_COST : Infinity
}

/** Reads "paris texas" as a whole name followed by region or country words, at every split. */
function findQualifiedMatches(townData, queryKey) {
  const words = queryKey.split(' ')
  return words.slice(1).flatMap((_, index) => {
    const nameKey = words.slice(0, index + 1).join(' ')
    const qualifiers = words.slice(index + 1)
    return scoreEntries(findExactEntries(townData, nameKey), nameKey)
      .map(({ townId, cost }) => ({
        townId,
        cost: cost + scoreQualifiers(townData, townId, qualifiers),
      }))
      .filter(({ cost }) => cost < Infinity)
  })
}

/** The towns that match `query`, best first. */
export function searchTowns(townData, query) {
  const queryKey = createSearchKey(query)
  if (queryKey === '') return []
  const matches = [...new Set([queryKey, abbreviateSearchKey(queryKey)])].flatMap((key) => [
    ...scoreEntries(findPrefixEntries(townData, key), key),
    ...findQualifiedMatches(townData, key),
  ])
  return selectBestMatches(matches).map(({ townId }) => decodeTown(townData, townId))
}
