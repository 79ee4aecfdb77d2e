import { AppState } from 'react-native'

export function createAppState() {
  return {
    // iOS reports "inactive" under a system prompt, where the app is still visible.
    isForeground: () => AppState.currentState !== 'background',

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener)
      return () => subscription.remove()
    },
  }
}
