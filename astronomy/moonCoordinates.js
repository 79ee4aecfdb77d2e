import { RAD_PER_DEG } from './angles'
import { computeEarthAxis } from './earthAxis'
import { LATITUDE_TERMS, LONGITUDE_DISTANCE_TERMS } from './moonTerms'
import { computeSiderealTimeDeg, getJulianCenturies } from './time'

const { atan2, cos, sin, tan } = Math

const MEAN_DISTANCE_KM = 385_001

/** Geocentric ecliptic position for the mean equinox of date (Meeus 47.1 to 47.5). */
function computeEclipticPosition(centuries) {
  const elongationRad = (297.8501921 + 445267.1114034 * centuries) * RAD_PER_DEG
  const solarAnomalyRad = (357.5291092 + 35999.0502909 * centuries) * RAD_PER_DEG
  const lunarAnomalyRad = (134.9633964 + 477198.8675055 * centuries) * RAD_PER_DEG
  const latitudeArgumentRad = (93.272095 + 483202.0175233 * centuries) * RAD_PER_DEG
  const getArgumentRad = (term) =>
    term[0] * elongationRad +
    term[1] * solarAnomalyRad +
    term[2] * lunarAnomalyRad +
    term[3] * latitudeArgumentRad

  const venusTermDeg = 0.003958 * sin((119.75 + 131.849 * centuries) * RAD_PER_DEG)
  let longitudeDeg = 218.3164477 + 481267.88123421 * centuries + venusTermDeg
  let latitudeDeg = 0
  let distanceKm = MEAN_DISTANCE_KM
  for (const term of LONGITUDE_DISTANCE_TERMS) {
    const argumentRad = getArgumentRad(term)
    longitudeDeg += term[4] * sin(argumentRad)
    distanceKm += term[5] * cos(argumentRad)
  }
  for (const term of LATITUDE_TERMS) latitudeDeg += term[4] * sin(getArgumentRad(term))
  return { longitudeDeg, latitudeDeg, distanceKm }
}

/** Apparent geocentric coordinates of the moon (Meeus 13.3, 13.4). Angles are not wrapped. */
export function computeMoonCoordinates(timeMs) {
  const centuries = getJulianCenturies(timeMs)
  const { nutationDeg, sinObliquity, cosObliquity } = computeEarthAxis(centuries)
  const { longitudeDeg, latitudeDeg, distanceKm } = computeEclipticPosition(centuries)
  const eclipticLongitudeDeg = longitudeDeg + nutationDeg
  const longitudeRad = eclipticLongitudeDeg * RAD_PER_DEG
  const latitudeRad = latitudeDeg * RAD_PER_DEG
  const rightAscensionRad = atan2(
    sin(longitudeRad) * cosObliquity - tan(latitudeRad) * sinObliquity,
    cos(longitudeRad)
  )
  const siderealTimeDeg = computeSiderealTimeDeg(timeMs) + nutationDeg * cosObliquity
  return {
    eclipticLongitudeDeg,
    eclipticLatitudeDeg: latitudeDeg,
    distanceKm,
    sinDeclination:
      sin(latitudeRad) * cosObliquity + cos(latitudeRad) * sinObliquity * sin(longitudeRad),
    greenwichHourAngleDeg: siderealTimeDeg - rightAscensionRad / RAD_PER_DEG,
  }
}
