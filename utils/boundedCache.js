/** A memoization table that evicts its oldest entry once it holds `capacity` entries. */
export function createBoundedCache(capacity) {
  const entries = new Map()
  return {
    getOrCompute(key, computeValue) {
      if (entries.has(key)) return entries.get(key)
      const value = computeValue()
      if (entries.size >= capacity) entries.delete(entries.keys().next().value)
      entries.set(key, value)
      return value
    },
  }
}

/** Memoizes `computeValue(place, date)` by coordinates, time zone and date. */
export function memoizeByPlaceAndDate(capacity, computeValue) {
  const cache = createBoundedCache(capacity)
  return (place, date) =>
    cache.getOrCompute(`${place.latitude},${place.longitude},${place.timeZone},${date}`, () =>
      computeValue(place, date)
    )
}
