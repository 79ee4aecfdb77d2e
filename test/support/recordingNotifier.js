import { createFakeNotifier } from '../../dev/standIns/notifier'
import { createEmitter } from '../../utils/emitter'

/** Records schedules. `mode` is that of createFakeNotifier. */
export function createRecordingNotifier(mode) {
  const notifier = createFakeNotifier(mode)
  const taps = createEmitter()
  return {
    ...notifier,
    subscribeToTaps: taps.subscribe,
    tapNotification: taps.emit,
    /** What the system would have delivered by now. */
    listDue: async () =>
      (await notifier.listPending()).filter(({ triggerMs }) => triggerMs <= Date.now()),
  }
}
