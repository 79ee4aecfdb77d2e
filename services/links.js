import { Linking } from 'react-native'
import { WIDGET_URL } from '../widgets/identifiers'

export function createLinks() {
  return {
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),

    subscribeToWidgetTaps(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (url === WIDGET_URL) listener()
      })
      return () => subscription.remove()
    },
  }
}
