import { AppState, BackHandler, Linking } from 'react-native'
import { createAppState } from '../../services/appState'
import { createBackButton } from '../../services/backButton'
import { createHaptics } from '../../services/haptics'
import { createLinks } from '../../services/links'

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: () => Promise.reject(new Error('unavailable')),
}))

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s counts as foreground: %s', (currentState, expected) => {
  AppState.currentState = currentState

  expect(createAppState().isForeground()).toBe(expected)
})

test.each([
  ['daywheel://sun', 1],
  ['daywheel://other', 0],
])('the URL %s counts as %d widget taps', (url, expectedCount) => {
  const subscribeSpy = jest.spyOn(Linking, 'addEventListener')
  const listener = jest.fn()
  createLinks().subscribeToWidgetTaps(listener)

  subscribeSpy.mock.lastCall[1]({ url })

  expect(listener).toHaveBeenCalledTimes(expectedCount)
})

test('an intercepted back press does not reach the navigator', () => {
  const subscribeSpy = jest.spyOn(BackHandler, 'addEventListener')

  createBackButton().interceptPresses(() => {})

  expect(subscribeSpy.mock.lastCall[1]()).toBe(true)
})

test('a haptic that fails is logged, not thrown', async () => {
  const logger = { warn: jest.fn() }

  await createHaptics(logger).playLimit()

  expect(logger.warn).toHaveBeenCalledWith(new Error('unavailable'))
})
