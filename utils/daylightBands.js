import { SUN_THRESHOLDS } from '../astronomy/sunEvents'
import { HOUR_MS } from '../astronomy/time'
import { getClockHours } from './localDate'

const findThreshold = (name) => SUN_THRESHOLDS.find(({ rising }) => rising === name)

/** Nested from the outermost to the innermost. Each phase is also a color token. */
export const BAND_THRESHOLDS = {
  astronomical: findThreshold('astroDawn'),
  nautical: findThreshold('nauticalDawn'),
  civil: findThreshold('civilDawn'),
  day: findThreshold('sunrise'),
}

export function getNoonHours(sunDay, timeZone) {
  return getClockHours(sunDay.solarNoon, sunDay.date, timeZone)
}

/**
 * When the sun is above `threshold` during a solar day, in clock hours at the offset of its noon.
 * The bounds can lie outside [0, 24], and coincide when the sun stays below.
 */
export function getBand(sunDay, noonHours, threshold) {
  const risingMs = sunDay[threshold.rising]
  const settingMs = sunDay[threshold.setting]
  if (risingMs === null && settingMs === null && sunDay.noonElevationDeg < threshold.elevationDeg) {
    return { startHours: noonHours, endHours: noonHours }
  }
  return {
    startHours: noonHours + (risingMs === null ? -12 : (risingMs - sunDay.solarNoon) / HOUR_MS),
    endHours: noonHours + (settingMs === null ? 12 : (settingMs - sunDay.solarNoon) / HOUR_MS),
  }
}

export function getDaylightBand(sunDay, timeZone) {
  return getBand(sunDay, getNoonHours(sunDay, timeZone), BAND_THRESHOLDS.day)
}
