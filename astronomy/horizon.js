import { RAD_PER_DEG, wrapDegrees } from './angles'

const LOWEST_REFRACTED_ELEVATION_DEG = -1
const REFRACTION_FADE_DEG = 3

/** Geometric geocentric elevation, and azimuth clockwise from north (Meeus 13.5, 13.6). */
export function convertToHorizontal({ latitude, longitude }, coordinates) {
  const { sinDeclination, greenwichHourAngleDeg } = coordinates
  const cosDeclination = Math.sqrt(1 - sinDeclination ** 2)
  const sinLatitude = Math.sin(latitude * RAD_PER_DEG)
  const cosLatitude = Math.cos(latitude * RAD_PER_DEG)
  const hourAngleRad = (greenwichHourAngleDeg + longitude) * RAD_PER_DEG
  const meridianComponent = cosDeclination * Math.cos(hourAngleRad)
  const up = sinLatitude * sinDeclination + cosLatitude * meridianComponent
  const north = cosLatitude * sinDeclination - sinLatitude * meridianComponent
  const east = -cosDeclination * Math.sin(hourAngleRad)
  return {
    elevationDeg: Math.atan2(up, Math.hypot(north, east)) / RAD_PER_DEG,
    azimuthDeg: wrapDegrees(Math.atan2(east, north) / RAD_PER_DEG),
  }
}

/**
 * Apparent elevation in a standard atmosphere (Sæmundsson; Meeus 16.4). The formula is invalid
 * below -1°, so the correction fades linearly from there to zero at -4°.
 */
export function applyRefraction(elevationDeg) {
  const validDeg = Math.max(elevationDeg, LOWEST_REFRACTED_ELEVATION_DEG)
  const refractionDeg = 1.02 / 60 / Math.tan((validDeg + 10.3 / (validDeg + 5.11)) * RAD_PER_DEG)
  const weight = Math.max(0, 1 - (validDeg - elevationDeg) / REFRACTION_FADE_DEG)
  return elevationDeg + refractionDeg * weight
}
