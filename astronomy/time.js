export const MINUTE_MS = 60_000
export const HOUR_MS = 3_600_000
export const DAY_MS = 86_400_000
export const MINUTES_PER_DAY = 1440

const J2000_MS = Date.UTC(2000, 0, 1, 12)
const CENTURY_MS = 36_525 * DAY_MS

// Terrestrial Time minus UTC since 2017. An error of 10 s moves the moon by 0.0015°.
const DELTA_T_MS = 69_184

/** Julian centuries of Terrestrial Time since J2000.0, the argument of every series. */
export function getJulianCenturies(timeMs) {
  return (timeMs + DELTA_T_MS - J2000_MS) / CENTURY_MS
}

/** Greenwich mean sidereal time, not wrapped (Meeus, Astronomical Algorithms, 12.4). */
export function computeSiderealTimeDeg(timeMs) {
  return 280.46061837 + (360.98564736629 * (timeMs - J2000_MS)) / DAY_MS
}
