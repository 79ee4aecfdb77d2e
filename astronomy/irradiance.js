import { RAD_PER_DEG } from './angles'
import { computeSunPosition } from './sunPosition'
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time'

const SOLAR_CONSTANT_W_M2 = 1361
const INTEGRATION_STEP_MS = 15 * MINUTE_MS

/**
 * Irradiance on level ground in W/m²: Meinel's clear-sky model, reduced by `cloudFraction` in
 * [0, 1] after Kasten and Czeplak.
 */
export function estimateSolarPower(elevationDeg, cloudFraction = 0) {
  if (elevationDeg <= 0) return 0
  const sinElevation = Math.sin(elevationDeg * RAD_PER_DEG)
  const airMass = 1 / sinElevation
  const clearSkyPower = SOLAR_CONSTANT_W_M2 * 0.7 ** (airMass ** 0.678) * sinElevation
  return clearSkyPower * (1 - 0.75 * cloudFraction ** 3.4)
}

/** Clear-sky UV index after Madronich, rounded to an integer. */
export function estimateUvIndex(elevationDeg) {
  if (elevationDeg <= 0) return 0
  return Math.round(12.5 * Math.sin(elevationDeg * RAD_PER_DEG) ** 2.42)
}

/** Clear-sky energy in kWh/m² over the solar day around `solarNoonMs`, by the midpoint rule. */
export function estimateDailyEnergy(observer, solarNoonMs) {
  const firstSampleMs = solarNoonMs - DAY_MS / 2 + INTEGRATION_STEP_MS / 2
  let powerSum = 0
  for (let offsetMs = 0; offsetMs < DAY_MS; offsetMs += INTEGRATION_STEP_MS) {
    const { elevationDeg } = computeSunPosition(observer, firstSampleMs + offsetMs)
    powerSum += estimateSolarPower(elevationDeg)
  }
  return (powerSum * INTEGRATION_STEP_MS) / HOUR_MS / 1000
}
