import { decodeNameEntry } from './townFormat'

const MAX_RESULT_COUNT = 12

// A match's cost is the town's population rank, scaled by these factors. Lower is better.
const RANK_OFFSET = 50
const EXACT_MATCH_GAIN_PER_LETTER = 4
const EXACT_ALIAS_PENALTY = 4
const PARTIAL_ALIAS_PENALTY = 500

/** Index of the page on which the lines that start with `prefix` begin. */
function findFirstPageIndex(namePages, prefix) {
  let low = 0
  let high = namePages.length - 1
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (namePages[middle] < prefix) low = middle
    else high = middle - 1
  }
  return low
}

function scanEntries(namePages, prefix) {
  const lines = []
  let pageIndex = findFirstPageIndex(namePages, prefix)
  do {
    lines.push(...namePages[pageIndex].split('\n').filter((line) => line.startsWith(prefix)))
    pageIndex += 1
  } while (namePages[pageIndex]?.startsWith(prefix))
  return lines.map(decodeNameEntry)
}

/** The entries whose key starts with `prefix`; only the best ones for a very common prefix. */
export function findPrefixEntries({ namePages, commonPrefixes }, prefix) {
  if (!Object.hasOwn(commonPrefixes, prefix)) return scanEntries(namePages, prefix)
  return commonPrefixes[prefix].split('\n').map(decodeNameEntry)
}

export function findExactEntries({ namePages }, key) {
  return scanEntries(namePages, `${key}\t`)
}

/**
 * One { key, townId, isAlias, cost } per town and key. An exact match counts for more as the query
 * grows, so "par" leads with Paris and "hallstatt" with Hallstatt.
 */
export function scoreEntries(entries, queryKey) {
  const exactFactor = EXACT_MATCH_GAIN_PER_LETTER ** (1 - queryKey.length)
  const matches = []
  for (const { key, townIds, aliasTownIds } of entries) {
    const factor = key === queryKey ? exactFactor : 1
    const aliasFactor = factor * (key === queryKey ? EXACT_ALIAS_PENALTY : PARTIAL_ALIAS_PENALTY)
    for (const townId of townIds) {
      matches.push({ key, townId, isAlias: false, cost: (townId + RANK_OFFSET) * factor })
    }
    for (const townId of aliasTownIds) {
      matches.push({ key, townId, isAlias: true, cost: (townId + RANK_OFFSET) * aliasFactor })
    }
  }
  return matches
}

/** The cheapest match of each of the best MAX_RESULT_COUNT towns, in ascending cost. */
export function selectBestMatches(matches) {
  const bestByTownId = new Map()
  for (const match of [...matches].sort((first, second) => first.cost - second.cost)) {
    if (bestByTownId.size === MAX_RESULT_COUNT) break
    if (!bestByTownId.has(match.townId)) bestByTownId.set(match.townId, match)
  }
  return [...bestByTownId.values()]
}
