import { RAD_PER_DEG } from './angles'
import { computeEarthAxis } from './earthAxis'
import { computeSiderealTimeDeg, getJulianCenturies } from './time'

const { atan2, cos, sin } = Math

const ABERRATION_DEG = -0.00569

/** Geometric longitude (Meeus, Astronomical Formulae for Calculators, chapter 18). */
function computeTrueLongitudeDeg(centuries) {
  // This series counts centuries from 1900.
  const t = centuries + 1
  const meanLongitudeDeg = 279.69668 + (36000.76892 + 0.0003025 * t) * t
  const anomalyRad = (358.47583 + (35999.04975 - 0.00015 * t) * t) * RAD_PER_DEG
  const equationOfCenterDeg =
    (1.91946 - 0.004789 * t) * sin(anomalyRad) +
    (0.020094 - 0.0001 * t) * sin(2 * anomalyRad) +
    0.000293 * sin(3 * anomalyRad)
  const perturbationDeg =
    0.00134 * cos((153.23 + 22518.7541 * t) * RAD_PER_DEG) + // Venus
    0.00154 * cos((216.57 + 45037.5082 * t) * RAD_PER_DEG) + // Venus
    0.002 * cos((312.69 + 32964.3577 * t) * RAD_PER_DEG) + // Jupiter
    0.00179 * sin((350.74 + 445267.1142 * t) * RAD_PER_DEG) + // Moon
    0.00178 * sin((231.19 + 20.2 * t) * RAD_PER_DEG) // Long-period term
  return meanLongitudeDeg + equationOfCenterDeg + perturbationDeg
}

/** Apparent geocentric coordinates of the sun (Meeus 25.6, 25.7). Angles are not wrapped. */
export function computeSunCoordinates(timeMs) {
  const centuries = getJulianCenturies(timeMs)
  const { nutationDeg, sinObliquity, cosObliquity } = computeEarthAxis(centuries)
  const eclipticLongitudeDeg = computeTrueLongitudeDeg(centuries) + ABERRATION_DEG + nutationDeg
  const longitudeRad = eclipticLongitudeDeg * RAD_PER_DEG
  const sinLongitude = sin(longitudeRad)
  const rightAscensionDeg = atan2(cosObliquity * sinLongitude, cos(longitudeRad)) / RAD_PER_DEG
  const siderealTimeDeg = computeSiderealTimeDeg(timeMs) + nutationDeg * cosObliquity
  return {
    eclipticLongitudeDeg,
    sinDeclination: sinObliquity * sinLongitude,
    greenwichHourAngleDeg: siderealTimeDeg - rightAscensionDeg,
  }
}
