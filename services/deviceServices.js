import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'
import { createAndroidWidget } from './androidWidget'
import { createBackgroundTask } from './backgroundTask'
import { createAppStoreBilling, createUnavailableBilling } from './billing'
import { createServices } from './createServices'
import { createIosWidget } from './iosWidget'
import { createNotifier } from './notifier'

function createIosServices({ clock }) {
  return {
    billing: createAppStoreBilling({ nativeStore: requireNativeModule('DaywheelStore'), clock }),
    notifier: createNotifier(),
    widget: createIosWidget(),
    backgroundTask: createBackgroundTask(),
  }
}

function createAndroidServices(baseServices) {
  const nativeAlarms = requireNativeModule('DaywheelAlarms')
  return {
    billing: createUnavailableBilling(baseServices),
    notifier: createNotifier({ nativeAlarms }),
    widget: createAndroidWidget({ ...baseServices, nativeAlarms }),
    backgroundTask: createBackgroundTask(),
  }
}

export function createDeviceServices(replacements) {
  const factories = { ios: createIosServices, android: createAndroidServices }
  return createServices(Platform.select(factories), replacements)
}
