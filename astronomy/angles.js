export const RAD_PER_DEG = Math.PI / 180

/** Wraps an angle into [0, 360). */
export function wrapDegrees(angleDeg) {
  'worklet'
  return ((angleDeg % 360) + 360) % 360
}

/** Wraps an angle into [-180, 180), which makes a difference of angles the shortest rotation. */
export function wrapSignedDegrees(angleDeg) {
  'worklet'
  return angleDeg - 360 * Math.round(angleDeg / 360)
}
