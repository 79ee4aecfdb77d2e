import { HOUR_MS } from '../astronomy/time'
import { createRange, groupItems, splitIntoRuns } from './collections'
import {
  buildArcPath,
  buildSectorPath,
  convertIntervalToArc,
  extendArc,
  formatDialPoint,
  getDialAngle,
  RINGS,
} from './dialGeometry'
import { getWeatherHour, listHoursWithin } from './forecast'
import { listClockHours } from './localDate'

// Square-root scales keep drizzle and a breeze visible beside a downpour and a gale.
const FULL_SCALE_PRECIPITATION_MM = 8
const FULL_SCALE_WIND_MPS = 21
const SEGMENT_GAP_DEG = 1.2
const WIND_STEPS_PER_HOUR = 4
const TEMPERATURE_LABEL_STEP_HOURS = 2

function scaleRadius(value, fullScaleValue, { inner, outer }) {
  return inner + (outer - inner) * Math.sqrt(Math.min(1, Math.max(0, value) / fullScaleValue))
}

function insetArc({ startDeg, endDeg }) {
  return { startDeg: startDeg + SEGMENT_GAP_DEG, endDeg: endDeg - SEGMENT_GAP_DEG }
}

function buildPrecipitationPaths(segments) {
  const ring = RINGS.precipitation
  const buildBarPath = ({ arc, precipitationMm }) =>
    buildSectorPath(insetArc(arc), {
      inner: ring.inner,
      outer: Number(scaleRadius(precipitationMm, FULL_SCALE_PRECIPITATION_MM, ring).toFixed(2)),
    })
  return {
    // The baseline tells a dry hour from a missing one.
    baselinePath: segments.map(({ arc }) => buildArcPath(insetArc(arc), ring.inner)).join(''),
    barsPath: segments
      .filter(({ precipitationMm }) => precipitationMm > 0)
      .map(buildBarPath)
      .join(''),
  }
}

function sampleWindRun(day, run) {
  return run.flatMap(({ time, startMs, endMs, windSpeedMs }, index) => {
    const changeMps = (run[index + 1]?.windSpeedMs ?? windSpeedMs) - windSpeedMs
    return createRange(WIND_STEPS_PER_HOUR + 1).map((step) => {
      const timeMs = startMs + ((endMs - startMs) * step) / WIND_STEPS_PER_HOUR
      const speedMps = windSpeedMs + (changeMps * (timeMs - time)) / HOUR_MS
      return {
        angleDeg: getDialAngle(day, timeMs),
        radius: scaleRadius(speedMps, FULL_SCALE_WIND_MPS, RINGS.wind),
      }
    })
  })
}

function buildWindPaths(day, segments) {
  const runs = splitIntoRuns(segments, (previous, next) => previous.endMs === next.startMs)
  const outlines = runs.map((run) => {
    const samples = sampleWindRun(day, run)
    const line = samples.map(({ angleDeg, radius }) => formatDialPoint(angleDeg, radius))
    const base = samples.map(({ angleDeg }) => formatDialPoint(angleDeg, RINGS.wind.inner))
    return { line: `M${line.join('L')}`, base: `L${base.reverse().join('L')}Z` }
  })
  return {
    linePath: outlines.map(({ line }) => line).join(''),
    areaPath: outlines.map(({ line, base }) => line + base).join(''),
  }
}

/** Hours of the same whole degree share a path, which keeps the number of SVG nodes small. */
function buildTemperatureBands(segments) {
  const groups = groupItems(segments, ({ temperatureC }) => Math.round(temperatureC))
  return [...groups].map(([temperatureC, group]) => ({
    temperatureC,
    areaPath: group.map(({ arc }) => buildSectorPath(arc, RINGS.temperature)).join(''),
    edgePath: group
      .map(({ arc }) => buildSectorPath(extendArc(arc), RINGS.temperatureEdge))
      .join(''),
  }))
}

function buildHumidityBands(segments) {
  const groups = groupItems(segments, ({ humidity }) => Math.round(humidity / 10) / 10)
  return [...groups].map(([fraction, group]) => ({
    opacity: 0.1 + 0.9 * fraction ** 2,
    path: group.map(({ arc }) => buildSectorPath(insetArc(arc), RINGS.humidity)).join(''),
  }))
}

function listTemperatureLabels(day, hours) {
  return listClockHours(day.date, day.timeZone)
    .filter(({ hour }) => hour % TEMPERATURE_LABEL_STEP_HOURS === 0)
    .map(({ timeMs }) => ({
      angleDeg: getDialAngle(day, timeMs),
      temperatureC: getWeatherHour(hours, timeMs).temperatureC,
    }))
    .filter(({ temperatureC }) => temperatureC !== null)
}

/** Geometry of the four rings for `day`. Hours are placed by instant; a null leaves a gap. */
export function buildWeatherRings(day, hours) {
  const segments = listHoursWithin(hours, day).map((hour) => ({
    ...hour,
    arc: convertIntervalToArc(day, hour),
  }))
  const listKnown = (field) => segments.filter((segment) => segment[field] !== null)
  return {
    temperatureBands: buildTemperatureBands(listKnown('temperatureC')),
    temperatureLabels: listTemperatureLabels(day, hours),
    precipitation: buildPrecipitationPaths(listKnown('precipitationMm')),
    wind: buildWindPaths(day, listKnown('windSpeedMs')),
    humidityBands: buildHumidityBands(listKnown('humidity')),
  }
}
