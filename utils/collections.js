/** The integers from 0 to `count` - 1. */
export function createRange(count) {
  return Array.from({ length: count }, (_, index) => index)
}

/** A Map from each `getKey(item)` to its items, in order of first appearance. */
export function groupItems(items, getKey) {
  const groups = new Map()
  for (const item of items) {
    const key = getKey(item)
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(item)
  }
  return groups
}

/** The first item with the lowest `getValue(item)`, or null when `items` is empty. */
export function findMinimum(items, getValue) {
  let minimumItem = null
  let minimumValue = Infinity
  for (const item of items) {
    const value = getValue(item)
    if (value < minimumValue) {
      minimumItem = item
      minimumValue = value
    }
  }
  return minimumItem
}

export function findMaximum(items, getValue) {
  return findMinimum(items, (item) => -getValue(item))
}

/** Splits `items` into runs in which `isAdjacent(previous, item)` holds for each pair. */
export function splitIntoRuns(items, isAdjacent) {
  const runs = []
  items.forEach((item, index) => {
    if (index > 0 && isAdjacent(items[index - 1], item)) runs.at(-1).push(item)
    else runs.push([item])
  })
  return runs
}
