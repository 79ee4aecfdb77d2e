import { RAD_PER_DEG } from './angles'
import { convertToHorizontal } from './horizon'
import { computeSunCoordinates } from './sunCoordinates'

/** Returns the geometric `elevationDeg` in [-90, 90] and `azimuthDeg` in [0, 360). */
export function computeSunPosition(observer, timeMs) {
  return convertToHorizontal(observer, computeSunCoordinates(timeMs))
}

/** Shadow length divided by object height on level ground; null when `elevationDeg` <= 0. */
export function computeShadowRatio(elevationDeg) {
  return elevationDeg > 0 ? 1 / Math.tan(elevationDeg * RAD_PER_DEG) : null
}
