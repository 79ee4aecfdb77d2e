/**
 * Memoizes `computeValue(place, date)` by coordinates, time zone and date. The oldest entry is
 * evicted once there are `capacity` entries.
 */
export function memoizeByPlaceAndDate(capacity, computeValue) {
  const entries = new Map()
  return (place, date) => {
    const key = `${place.latitude},${place.longitude},${place.timeZone},${date}`
    if (!entries.has(key)) {
      if (entries.size >= capacity) entries.delete(entries.keys().next().value)
      entries.set(key, computeValue(place, date))
    }
    return entries.get(key)
  }
}
