import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK_NAME = 'daywheel-refresh'
// Registering again has no effect, so a new interval needs a new TASK_NAME.
const MINIMUM_INTERVAL_MINUTES = 180

export function createBackgroundTask() {
  return {
    /** Must run during startup: the system unregisters a task that fires while undefined. */
    registerHandler(runRefresh) {
      defineTask(TASK_NAME, async () =>
        (await runRefresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed
      )
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    },
  }
}
