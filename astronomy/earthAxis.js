import { RAD_PER_DEG } from './angles'

/** The main term of the nutation in longitude, and the true obliquity (Meeus 22.2, 25.8). */
export function computeEarthAxis(centuries) {
  const lunarNodeRad = (125.04 - 1934.136 * centuries) * RAD_PER_DEG
  const obliquityDeg = 23.439291 - 0.0130042 * centuries + 0.00256 * Math.cos(lunarNodeRad)
  return {
    nutationDeg: -0.00478 * Math.sin(lunarNodeRad),
    sinObliquity: Math.sin(obliquityDeg * RAD_PER_DEG),
    cosObliquity: Math.cos(obliquityDeg * RAD_PER_DEG),
  }
}
