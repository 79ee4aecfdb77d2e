/** A waxing moon is lit from the right north of the equator, and from the left south of it. */
export function isLitFromRight(phaseDeg, latitude) {
  const isWaxing = phaseDeg < 180
  return latitude >= 0 ? isWaxing : !isWaxing
}

/** SVG path of the lit part of a disk at the origin: half the limb, closed by the terminator. */
export function buildMoonPath({ phaseDeg, illumination }, latitude, radius) {
  const limbSweep = isLitFromRight(phaseDeg, latitude) ? 1 : 0
  const terminatorSweep = illumination > 0.5 ? limbSweep : 1 - limbSweep
  const terminatorRadius = (radius * Math.abs(1 - 2 * illumination)).toFixed(2)
  return (
    `M0 ${-radius}A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}` +
    `A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}Z`
  )
}
