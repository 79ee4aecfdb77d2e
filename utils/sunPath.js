import { HORIZON_ELEVATION_DEG } from '../astronomy/sunEvents'
import { computeSunPosition } from '../astronomy/sunPosition'
import { MINUTE_MS } from '../astronomy/time'
import { createRange } from './collections'
import { getElapsedFraction } from './intervals'
import { getPhaseIntervals } from './lightPhases'

const SAMPLE_STEP_MS = 20 * MINUTE_MS
// Keeps a nearly flat polar path from being stretched to the full height.
const MIN_ELEVATION_EXTENT_DEG = 12

export function convertElevationToY({ topDeg, pointsPerDeg }, elevationDeg) {
  'worklet'
  return (topDeg - elevationDeg) * pointsPerDeg
}

function sampleInterval(day, { startMs, endMs }, width) {
  const stepCount = Math.ceil((endMs - startMs) / SAMPLE_STEP_MS)
  return createRange(stepCount + 1).map((step) => {
    const timeMs = startMs + ((endMs - startMs) * step) / stepCount
    const { elevationDeg } = computeSunPosition(day.place, timeMs)
    return { x: (getElapsedFraction(day, timeMs) * width).toFixed(1), elevationDeg }
  })
}

/** SVG paths of the solar elevation over `day`, in a box of `width` by `height`. */
export function buildSunPath(day, width, height) {
  const samples = sampleInterval(day, day, width)
  const elevationsDeg = samples.map(({ elevationDeg }) => elevationDeg)
  const topDeg = Math.max(MIN_ELEVATION_EXTENT_DEG, ...elevationsDeg)
  const bottomDeg = Math.min(-MIN_ELEVATION_EXTENT_DEG, ...elevationsDeg)
  const scale = { topDeg, pointsPerDeg: height / (topDeg - bottomDeg) }
  const horizonY = convertElevationToY(scale, HORIZON_ELEVATION_DEG)

  const formatPoint = ({ x, elevationDeg }) =>
    `${x} ${convertElevationToY(scale, elevationDeg).toFixed(1)}`
  const buildLine = (points) => `M${points.map(formatPoint).join('L')}`
  const daylightRuns = getPhaseIntervals(day.place, day.date, false)
    .filter(({ phase }) => phase === 'day')
    .map((interval) => sampleInterval(day, interval, width))
  return {
    scale,
    horizonY,
    fullPath: buildLine(samples),
    daylightPath: daylightRuns.map(buildLine).join(''),
    areaPath: daylightRuns.map((run) => `${buildLine(run)}V${horizonY}H${run[0].x}Z`).join(''),
  }
}
