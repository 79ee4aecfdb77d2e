import { formatNumber } from './numbers'

function selectCompassName(names, azimuthDeg) {
  return names[Math.round((azimuthDeg / 360) * names.length) % names.length]
}

export function formatElevation(elevationDeg, locale) {
  return `${formatNumber(elevationDeg, 1, locale)}°`
}

export function formatAzimuth(azimuthDeg) {
  return `${Math.round(azimuthDeg) % 360}°`
}

/** For example "73° ENE". */
export function formatBearing(azimuthDeg, { symbols }) {
  return `${formatAzimuth(azimuthDeg)} ${selectCompassName(symbols.compassPoints, azimuthDeg)}`
}

/** For example "South-west". */
export function formatDirection(azimuthDeg, { symbols }) {
  return selectCompassName(symbols.directions, azimuthDeg)
}
