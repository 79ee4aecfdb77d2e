// Dial coordinates have their origin at the center. An angle is 0° at midnight, at the bottom,
// and grows clockwise.
import { RAD_PER_DEG, wrapDegrees } from '../astronomy/angles'
import { getElapsedFraction } from './intervals'

/** The side of the dial's view box; every radius is in these units. */
export const DIAL_SIZE = 374
export const DIAL_VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`
export const NUMERAL_RADIUS = 171

export const RINGS = {
  tick: { inner: 168, outer: 174 },
  phase: { inner: 128, outer: 154 },
  narrowPhase: { inner: 138, outer: 154 },
  temperature: { inner: 114, outer: 133 },
  temperatureEdge: { inner: 114, outer: 117 },
  precipitation: { inner: 92, outer: 111 },
  wind: { inner: 73, outer: 90 },
  humidity: { inner: 63, outer: 69 },
}

export function getMiddleRadius({ inner, outer }) {
  return (inner + outer) / 2
}

/** One turn is one local date, whatever its length. */
export function getDialAngle(day, timeMs) {
  'worklet'
  return getElapsedFraction(day, timeMs) * 360
}

export function getDialPoint(angleDeg, radius) {
  const angleRad = angleDeg * RAD_PER_DEG
  return { x: -radius * Math.sin(angleRad), y: radius * Math.cos(angleRad) }
}

/** Converts a touch in a square view of side `viewSize` to a dial angle and radius. */
export function convertTouchToPolar({ x, y }, viewSize) {
  'worklet'
  const offsetX = x - viewSize / 2
  const offsetY = y - viewSize / 2
  return {
    angleDeg: wrapDegrees(Math.atan2(-offsetX, offsetY) / RAD_PER_DEG),
    radius: (Math.hypot(offsetX, offsetY) * DIAL_SIZE) / viewSize,
  }
}

/** The clockwise speed of a touch around the center, in degrees per second. */
export function computeAngularVelocity({ x, y, velocityX, velocityY }, viewSize) {
  'worklet'
  const offsetX = x - viewSize / 2
  const offsetY = y - viewSize / 2
  // The lower bound keeps a release near the center from giving an unbounded speed.
  const radius = Math.max(Math.hypot(offsetX, offsetY), viewSize / 6)
  return (offsetX * velocityY - offsetY * velocityX) / radius ** 2 / RAD_PER_DEG
}

export function formatDialPoint(angleDeg, radius) {
  const { x, y } = getDialPoint(angleDeg, radius)
  return `${x.toFixed(2)} ${y.toFixed(2)}`
}

/** Draws two halves, because a single SVG arc cannot span a full circle. */
function buildArcCommands(fromDeg, toDeg, radius) {
  const command = `A${radius} ${radius} 0 0 ${toDeg > fromDeg ? 1 : 0} `
  const middlePoint = formatDialPoint((fromDeg + toDeg) / 2, radius)
  return command + middlePoint + command + formatDialPoint(toDeg, radius)
}

export function buildArcPath({ startDeg, endDeg }, radius) {
  return `M${formatDialPoint(startDeg, radius)}${buildArcCommands(startDeg, endDeg, radius)}`
}

export function buildSectorPath(arc, { inner, outer }) {
  const innerArc = buildArcCommands(arc.endDeg, arc.startDeg, inner)
  return `${buildArcPath(arc, outer)}L${formatDialPoint(arc.endDeg, inner)}${innerArc}Z`
}

/** Runs an arc half a degree under the next one, which hides the antialiasing seam between them. */
export function extendArc({ startDeg, endDeg }) {
  return { startDeg, endDeg: Math.min(endDeg + 0.5, startDeg + 360) }
}

export function buildRadialLinePath(angleDeg, { inner, outer }) {
  return `M${formatDialPoint(angleDeg, inner)}L${formatDialPoint(angleDeg, outer)}`
}

export function convertIntervalToArc(day, { startMs, endMs }) {
  return { startDeg: getDialAngle(day, startMs), endDeg: getDialAngle(day, endMs) }
}
