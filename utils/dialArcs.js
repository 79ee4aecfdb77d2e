import { convertIntervalToArc } from './dialGeometry'
import { getPhaseIntervals } from './lightPhases'
import { getDateInterval } from './localDate'

/**
 * The ring of a date as { phase, startDeg, endDeg }. Each phase is also a color token. Blue hour
 * is the part of civil twilight that golden hour leaves, and is drawn as civil twilight.
 */
export function getPhaseArcs(place, date, goldenHourEnabled) {
  const day = getDateInterval(date, place.timeZone)
  return getPhaseIntervals(place, date, goldenHourEnabled).map((interval) => ({
    phase: interval.phase === 'blue' ? 'civil' : interval.phase,
    ...convertIntervalToArc(day, interval),
  }))
}

const LOGO_PHASE_STARTS = [
  ['night', 0],
  ['astronomical', 52],
  ['nautical', 70],
  ['civil', 84],
  ['golden', 88],
  ['day', 109],
  ['golden', 291],
  ['civil', 312],
  ['nautical', 316],
  ['astronomical', 331],
  ['night', 349],
]

/** The ring of the Daywheel logo. It is an illustration and belongs to no place. */
export const LOGO_ARCS = LOGO_PHASE_STARTS.map(([phase, startDeg], index) => ({
  phase,
  startDeg,
  endDeg: LOGO_PHASE_STARTS[index + 1]?.[1] ?? 360,
}))

/** The logo as arguments of buildMiniDialSvg. */
export const LOGO_DIAL = { arcs: LOGO_ARCS, sunAngleDeg: 220, isSunUp: true, variant: 'icon' }
