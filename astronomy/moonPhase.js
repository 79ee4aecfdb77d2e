import { RAD_PER_DEG, wrapDegrees } from './angles'
import { computeMoonCoordinates } from './moonCoordinates'
import { findNextAngleTime } from './search'
import { computeSunCoordinates } from './sunCoordinates'
import { DAY_MS } from './time'

export const NEW_MOON_DEG = 0
export const FULL_MOON_DEG = 180

const SYNODIC_MONTH_MS = 29.530589 * DAY_MS

/**
 * `phaseDeg` is the moon's longitude minus the sun's, in [0, 360). `illumination` is the lit
 * fraction of the disk in [0, 1] (Meeus 48.1, 48.2, with the sun at infinite distance).
 */
export function computeMoonPhase(timeMs) {
  const moon = computeMoonCoordinates(timeMs)
  const sun = computeSunCoordinates(timeMs)
  const phaseDeg = wrapDegrees(moon.eclipticLongitudeDeg - sun.eclipticLongitudeDeg)
  const cosElongation =
    Math.cos(moon.eclipticLatitudeDeg * RAD_PER_DEG) * Math.cos(phaseDeg * RAD_PER_DEG)
  return { phaseDeg, illumination: (1 - cosElongation) / 2 }
}

/** The first instant from `startMs` at which the phase equals `targetDeg`. */
export function findNextMoonPhase(startMs, targetDeg) {
  return findNextAngleTime({
    getAngleDeg: (timeMs) => computeMoonPhase(timeMs).phaseDeg,
    periodMs: SYNODIC_MONTH_MS,
    targetDeg,
    startMs,
  })
}
