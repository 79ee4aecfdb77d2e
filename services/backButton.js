import { BackHandler } from 'react-native'

export function createBackButton() {
  return {
    /** Calls `listener` instead of navigating back, until the returned function is called. */
    interceptPresses(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener()
        return true
      })
      return () => subscription.remove()
    },
  }
}
