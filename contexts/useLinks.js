import { useServices } from './ServicesContext'
import { useAttempt } from './ToastContext'

/** Opens pages outside the app, and tells the user when that fails. */
export function useLinks() {
  const { links, notifier } = useServices()
  const attempt = useAttempt()
  return {
    openUrl: (url) => attempt(links.openUrl(url), 'openFailed'),
    openSystemSettings: () => attempt(links.openSystemSettings(), 'openFailed'),
    openExactAlarmSettings: () => attempt(notifier.openExactAlarmSettings(), 'openFailed'),
  }
}
