import { parseCoordinates } from '../../utils/coordinateParser'

/** `mode` is "<latitude>,<longitude>", "denied" or "timeout". */
export function createFakeLocation(mode) {
  const getPermission = async () => ({ granted: mode !== 'denied', canAskAgain: false })
  return {
    getPermission,
    requestPermission: getPermission,
    getPosition: async () => (mode === 'timeout' ? new Promise(() => {}) : parseCoordinates(mode)),
  }
}
