import { ExtensionStorage } from '@bacons/apple-targets'
import { APP_GROUP, SNAPSHOT_KEY } from '../widgets/identifiers'

export function createIosWidget() {
  return {
    // WidgetKit runs the extension in a process of its own, without JavaScript.
    registerHandler() {},

    async publishSnapshot(snapshot) {
      // ExtensionStorage truncates numbers and drops booleans, so the value is one JSON string.
      new ExtensionStorage(APP_GROUP).set(SNAPSHOT_KEY, JSON.stringify(snapshot))
      ExtensionStorage.reloadWidget()
    },
  }
}
