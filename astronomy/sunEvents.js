import { RAD_PER_DEG, wrapSignedDegrees } from './angles'
import { computeSunCoordinates } from './sunCoordinates'
import { DAY_MS } from './time'

const { abs, acos, asin, cos, round, sin, sqrt, PI } = Math

export const HORIZON_ELEVATION_DEG = -0.833

export function isAboveHorizon(elevationDeg) {
  'worklet'
  return elevationDeg > HORIZON_ELEVATION_DEG
}

/** Geometric elevations in ascending order, with the names of their two crossings. */
export const SUN_THRESHOLDS = [
  { elevationDeg: -18, rising: 'astroDawn', setting: 'astroDusk' },
  { elevationDeg: -12, rising: 'nauticalDawn', setting: 'nauticalDusk' },
  { elevationDeg: -6, rising: 'civilDawn', setting: 'civilDusk' },
  { elevationDeg: -4, rising: 'goldenStartAm', setting: 'goldenEndPm' },
  { elevationDeg: HORIZON_ELEVATION_DEG, rising: 'sunrise', setting: 'sunset' },
  { elevationDeg: 6, rising: 'goldenEndAm', setting: 'goldenStartPm' },
].map((threshold) => ({ ...threshold, sinElevation: sin(threshold.elevationDeg * RAD_PER_DEG) }))

const HALF_DAY_MS = DAY_MS / 2
const MS_PER_DEG = DAY_MS / 360
const MAX_ITERATION_COUNT = 40
// Away from the poles a step is over 100 times larger than the error that it leaves.
const STEP_TOLERANCE = 10_000 / HALF_DAY_MS

/** The declination at `meanTimeMs`, and the nearby instant of the given local hour angle. */
function sampleTransit(longitude, meanTimeMs, hourAngleDeg) {
  const { sinDeclination, greenwichHourAngleDeg } = computeSunCoordinates(meanTimeMs)
  const equationOfTimeDeg = wrapSignedDegrees(greenwichHourAngleDeg + longitude - hourAngleDeg)
  return { sinDeclination, timeMs: meanTimeMs - equationOfTimeDeg * MS_PER_DEG }
}

/**
 * Models one solar day as two quadratics through three samples. Their argument `x` is the hour
 * angle divided by 180°: -1 and 1 at the solar midnights, 0 at solar noon.
 */
function createSolarDayModel({ latitude, longitude }, meanNoonMs) {
  const start = sampleTransit(longitude, meanNoonMs - HALF_DAY_MS, -180)
  const noon = sampleTransit(longitude, meanNoonMs, 0)
  const end = sampleTransit(longitude, meanNoonMs + HALF_DAY_MS, 180)
  const timeSlope = (end.timeMs - start.timeMs) / 2
  const timeCurvature = (end.timeMs + start.timeMs) / 2 - noon.timeMs
  const slope = (end.sinDeclination - start.sinDeclination) / 2
  const curvature = (end.sinDeclination + start.sinDeclination) / 2 - noon.sinDeclination
  const intercept = noon.sinDeclination + (slope * (noon.timeMs - meanNoonMs)) / HALF_DAY_MS
  const sinLatitude = sin(latitude * RAD_PER_DEG)
  const cosLatitude = cos(latitude * RAD_PER_DEG)
  return {
    getTimeMs: (x) => round(noon.timeMs + (timeSlope + timeCurvature * x) * x),
    getSinElevation(x, cosHourAngle) {
      const sinDeclination = intercept + (slope + curvature * x) * x
      const cosDeclination = sqrt(1 - sinDeclination * sinDeclination)
      return sinLatitude * sinDeclination + cosLatitude * cosDeclination * cosHourAngle
    },
  }
}

function createNearestSolarDayModel(observer, noonMs) {
  const firstMeanNoonMs = HALF_DAY_MS - observer.longitude * MS_PER_DEG
  const meanNoonMs = firstMeanNoonMs + round((noonMs - firstMeanNoonMs) / DAY_MS) * DAY_MS
  const model = createSolarDayModel(observer, meanNoonMs)
  // The equation of time can bring the adjacent solar noon closer to `noonMs`.
  const dayOffset = round((noonMs - model.getTimeMs(0)) / DAY_MS)
  return dayOffset === 0 ? model : createSolarDayModel(observer, meanNoonMs + dayOffset * DAY_MS)
}

/**
 * Solves for the crossing between solar noon and the midnight at `side` (-1 or 1) by false
 * position. The residual is almost linear in the cosine of the hour angle, so one or two steps
 * suffice, and the bracket guarantees convergence at the poles.
 */
function solveCrossingMs(model, sinThreshold, side, noonResidual, midnightResidual) {
  let noonBound = 1
  let midnightBound = -1
  let x = Infinity
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const weight = noonResidual / (noonResidual - midnightResidual)
    const cosHourAngle = noonBound + (midnightBound - noonBound) * weight
    const previousX = x
    x = (side * acos(cosHourAngle)) / PI
    if (abs(x - previousX) < STEP_TOLERANCE) break
    const residual = model.getSinElevation(x, cosHourAngle) - sinThreshold
    if (residual * noonResidual > 0) {
      noonBound = cosHourAngle
      noonResidual = residual
    } else {
      midnightBound = cosHourAngle
      midnightResidual = residual
    }
  }
  return model.getTimeMs(x)
}

function computeDayLengthSec({ sunrise, sunset }, model) {
  const spanMs = (sunset ?? model.getTimeMs(1)) - (sunrise ?? model.getTimeMs(-1))
  return round(Math.min(spanMs, DAY_MS) / 1000)
}

/**
 * Events of the solar day around the solar noon nearest `noonMs`, in epoch milliseconds. An event
 * is null when its threshold is not crossed in its direction between the two solar midnights.
 */
export function computeSunEvents(observer, noonMs) {
  const model = createNearestSolarDayModel(observer, noonMs)
  const sinStart = model.getSinElevation(-1, -1)
  const sinNoon = model.getSinElevation(0, 1)
  const sinEnd = model.getSinElevation(1, -1)
  const events = {
    sunrise: null,
    sunset: null,
    solarNoon: model.getTimeMs(0),
    civilDawn: null,
    civilDusk: null,
    nauticalDawn: null,
    nauticalDusk: null,
    astroDawn: null,
    astroDusk: null,
    goldenStartAm: null,
    goldenEndAm: null,
    goldenStartPm: null,
    goldenEndPm: null,
    noonElevationDeg: asin(Math.min(sinNoon, 1)) / RAD_PER_DEG,
    dayLengthSec: 0,
    polarState: 'polarNight',
  }

  for (const { sinElevation, rising, setting } of SUN_THRESHOLDS) {
    const start = sinStart - sinElevation
    const noon = sinNoon - sinElevation
    const end = sinEnd - sinElevation
    // Near a pole the sun can set before solar noon or rise after it.
    if (start * noon < 0) {
      events[noon > 0 ? rising : setting] = solveCrossingMs(model, sinElevation, -1, noon, start)
    }
    if (end * noon < 0) {
      events[noon > 0 ? setting : rising] = solveCrossingMs(model, sinElevation, 1, noon, end)
    }
  }

  if (events.sunrise !== null || events.sunset !== null) {
    events.dayLengthSec = computeDayLengthSec(events, model)
    events.polarState = 'normal'
  } else if (isAboveHorizon(events.noonElevationDeg)) {
    events.dayLengthSec = DAY_MS / 1000
    events.polarState = 'polarDay'
  }
  return events
}
