import { useServices } from './ServicesContext'
import { useAttemptAction } from './ToastContext'

/** Opens pages outside the app, and tells the user when that fails. */
export function useLinks() {
  const { links, notifier } = useServices()
  const attemptAction = useAttemptAction()
  return {
    openUrl: (url) => attemptAction(links.openUrl(url), 'openFailed'),
    openSystemSettings: () => attemptAction(links.openSystemSettings(), 'openFailed'),
    openExactAlarmSettings: () => attemptAction(notifier.openExactAlarmSettings(), 'openFailed'),
  }
}
