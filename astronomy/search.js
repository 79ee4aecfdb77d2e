import { wrapDegrees, wrapSignedDegrees } from './angles'

const BISECTION_TOLERANCE_MS = 1000
const ANGLE_ITERATION_COUNT = 6

function bisectChange(isMatch, lowMs, highMs) {
  const lowState = isMatch(lowMs)
  while (highMs - lowMs > BISECTION_TOLERANCE_MS) {
    const middleMs = (lowMs + highMs) / 2
    if (isMatch(middleMs) === lowState) lowMs = middleMs
    else highMs = middleMs
  }
  return Math.round((lowMs + highMs) / 2)
}

/**
 * The intervals within `range` in which `isMatch(timeMs)` holds, to the second. An interval or a
 * gap shorter than `stepMs` can be missed.
 */
export function findIntervals(isMatch, range, stepMs) {
  const intervals = []
  let startMs = isMatch(range.startMs) ? range.startMs : null
  for (let lowMs = range.startMs; lowMs < range.endMs; lowMs += stepMs) {
    const highMs = Math.min(lowMs + stepMs, range.endMs)
    const isOpen = startMs !== null
    if (isMatch(highMs) === isOpen) continue
    const changeMs = bisectChange(isMatch, lowMs, highMs)
    if (isOpen) intervals.push({ startMs, endMs: changeMs })
    startMs = isOpen ? null : changeMs
  }
  if (startMs !== null) intervals.push({ startMs, endMs: range.endMs })
  return intervals
}

/** When an angle that gains 360° per `periodMs` first reaches `targetDeg` after `startMs`. */
export function findNextAngleTime({ getAngleDeg, periodMs, targetDeg, startMs }) {
  const msPerDeg = periodMs / 360
  let timeMs = startMs + wrapDegrees(targetDeg - getAngleDeg(startMs)) * msPerDeg
  for (let iteration = 0; iteration < ANGLE_ITERATION_COUNT; iteration += 1) {
    timeMs += wrapSignedDegrees(targetDeg - getAngleDeg(timeMs)) * msPerDeg
  }
  return Math.round(timeMs)
}
