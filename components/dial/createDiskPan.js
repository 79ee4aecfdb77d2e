import { Gesture } from 'react-native-gesture-handler'
import { convertTouchToPolar, NUMERAL_RADIUS } from '../../utils/dialGeometry'

export const TOUCH_RADIUS = NUMERAL_RADIUS

// Below the distance at which a scroll view takes the touch.
const ACTIVATION_DISTANCE = 4

/** A pan that starts only on the disk of a square view, so the page scrolls from its corners. */
export function createDiskPan(size) {
  return Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onTouchesDown((event, stateManager) => {
      'worklet'
      if (convertTouchToPolar(event.allTouches[0], size).radius > TOUCH_RADIUS) stateManager.fail()
    })
}
