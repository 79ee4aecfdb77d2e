import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions, Modal } from 'react-native'
import App from '../../App'
import { createTestServices } from './testServices'

export const SCREEN_WIDTH = 390

const FRAME_SETTLE_MS = 100

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Lets promises, effects and the next animation frames run, and presents any open modal. */
export async function flushUpdates() {
  await advanceTime(FRAME_SETTLE_MS)
  screen.UNSAFE_queryAllByType(Modal).forEach((modal) => fireEvent(modal, 'show'))
  await advanceTime(FRAME_SETTLE_MS)
}

/** Takes the options of createTestServices, `fontScale`, and `prepare(services)` to run first. */
export async function launchApp({ prepare, fontScale = 1, ...options } = {}) {
  const services = await createTestServices(options)
  await prepare?.(services)
  Dimensions.set({ window: { width: SCREEN_WIDTH, height: 844, scale: 3, fontScale } })
  render(<App services={services} />)
  await flushUpdates()
  return services
}

export function restartApp({ connection }, options) {
  screen.unmount()
  return launchApp({ connection, ...options })
}

export async function runAction(action) {
  await act(async () => action())
  await flushUpdates()
}

/** Sends the app to the background for `durationMs`, then back. */
export async function reopenApp({ appState }, durationMs = 0) {
  await runAction(() => appState.setForeground(false))
  await advanceTime(durationMs)
  await runAction(() => appState.setForeground(true))
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await flushUpdates()
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name))
  await flushUpdates()
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await flushUpdates()
}

export async function searchPlaces(query) {
  await openTab('Places')
  await typeText('City or coordinates', query)
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
  await flushUpdates()
}

export function getPlaceCard(name) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) })
}

export function queryPaywall() {
  return screen.queryByText('Plan around the light')
}

/** Buys on the open Paywall, and waits for it to close and for any glide to end. */
export async function completePurchase() {
  await pressControl('Start free trial')
  await advanceTime(1500)
  await advanceTime(1000)
  await flushUpdates()
}
