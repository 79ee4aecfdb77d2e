import { screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { createRange } from '../../utils/collections'
import { advanceTime, runAction, SCREEN_WIDTH } from './app'

const DEG_PER_HOUR = 15
const CENTER = (SCREEN_WIDTH - 16) / 2
const STEP_DEG = 15

/** A touch on the ring at the position of `hour` on a 24-hour day. */
function createTouch(hour, radius = 141) {
  const angleRad = (hour / 12) * Math.PI
  return { x: CENTER - radius * Math.sin(angleRad), y: CENTER + radius * Math.cos(angleRad) }
}

export function fireGesture(testId, events) {
  return runAction(() => fireGestureHandler(getByGestureTestId(testId), events))
}

/** Turns a finger by `hourCount` hours, ending at the top, where `velocityX` is clockwise. */
export function spinDial(hourCount, velocityX = 0) {
  const stepCount = Math.ceil(Math.abs(hourCount * DEG_PER_HOUR) / STEP_DEG)
  const touches = createRange(stepCount + 1).map((step) => ({
    ...createTouch(12 - hourCount + (hourCount * step) / stepCount),
    velocityX,
    velocityY: 0,
  }))
  return fireGesture('dial-pan', [
    { ...touches[0], state: State.BEGAN },
    ...touches.map((touch) => ({ ...touch, state: State.ACTIVE })),
    { ...touches.at(-1), state: State.END },
  ])
}

export async function tapDial(hour, radius) {
  const touch = createTouch(hour, radius)
  // Every touch also begins the pan, which then fails.
  const panEvents = [State.BEGAN, State.FAILED].map((state) => ({ ...touch, state }))
  fireGestureHandler(getByGestureTestId('dial-pan'), panEvents)
  await fireGesture(
    'dial-tap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...touch, state }))
  )
  await finishGlide()
}

export function finishGlide() {
  return advanceTime(1000)
}

export function getDial() {
  return screen.getByLabelText('Sun dial')
}

/** What a screen reader says, such as "15:20, Friday 9 April, Daylight, Sunset in 4h 59m". */
export function getDialValue() {
  const { props } = getDial()
  return props['aria-valuetext'] ?? props.accessibilityValue.text
}
