import { findExactEntries, findPrefixEntries, scoreEntries, selectBestMatches } from './nameIndex'
import { abbreviateSearchKey, createSearchKey } from './searchKey'
import { decodeTown } from './townFormat'

// Keeps "san fr" on San Francisco, ahead of a village called San in France.
const PARTIAL_QUALIFIER_COST = 1e6
const UNKNOWN_QUALIFIER_COST = 1e9

/** The cost of reading `qualifiers` as the town's region, its initials, and its country. */
function scoreQualifiers(townData, townId, qualifiers) {
  const { region, regionCode, countryCode } = decodeTown(townData, townId)
  const initials = region.replace(/[^A-Z]/g, '')
  const regionKey = createSearchKey(
    `${region} ${regionCode} ${initials.length > 1 ? initials : ''}`
  )
  const words = ` ${regionKey} ${townData.countries[countryCode].searchKey} `
  if (qualifiers.every((qualifier) => words.includes(` ${qualifier} `))) return 0
  const isPartial = qualifiers.every((qualifier) => words.includes(` ${qualifier}`))
  return isPartial ? PARTIAL_QUALIFIER_COST : UNKNOWN_QUALIFIER_COST
}

/** Reads "paris texas" as a whole name followed by region or country words, at every split. */
function findQualifiedMatches(townData, queryKey) {
  const words = queryKey.split(' ')
  return words.slice(1).flatMap((_, index) => {
    const nameKey = words.slice(0, index + 1).join(' ')
    const qualifiers = words.slice(index + 1)
    return scoreEntries(findExactEntries(townData, nameKey), nameKey).map(({ townId, cost }) => ({
      townId,
      cost: cost + scoreQualifiers(townData, townId, qualifiers),
    }))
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
  // A postcode or a region's local name is ignored, but only when nothing else matches.
  const fullMatches = matches.filter(({ cost }) => cost < UNKNOWN_QUALIFIER_COST)
  const bestMatches = selectBestMatches(fullMatches.length > 0 ? fullMatches : matches)
  return bestMatches.map(({ townId }) => decodeTown(townData, townId))
}
