import { createContext, use, useEffect, useMemo, useState } from 'react'
import { resolvePreferences } from '../utils/access'
import { useAccess } from './EntitlementContext'
import { useLocale } from './LocaleContext'
import { useIsForeground, useServices, useStoredState } from './ServicesContext'
import { useAttemptAction } from './ToastContext'
import { useOutputSync } from './useOutputSync'

const INITIAL_PERMISSION = { granted: false, canAskAgain: true }

const NotificationsContext = createContext(null)

export function NotificationsProvider({ children }) {
  const { notifier, storage, logger } = useServices()
  const storedPreferences = useStoredState('notificationPreferences')
  const access = useAccess()
  const { t } = useLocale()
  const attemptAction = useAttemptAction()
  const isForeground = useIsForeground()
  const [{ granted, canAskAgain }, setPermission] = useState(INITIAL_PERMISSION)
  const [isExact, setIsExact] = useState(true)
  const { hasScheduleFailed, retrySchedule } = useOutputSync(granted)

  useEffect(() => {
    async function readPermissions() {
      setPermission(await notifier.getPermission())
      setIsExact(notifier.canScheduleExactAlarms())
    }
    if (isForeground) readPermissions().catch(logger.warn)
  }, [isForeground, logger, notifier])

  const value = useMemo(() => {
    const updatePreference = (kind, changes) =>
      attemptAction(storage.updateNotificationPreference(kind, changes))

    async function requestAndEnable(kind) {
      await notifier.configureChannel(t('notifications.channel'))
      const permission = await notifier.requestPermission()
      setPermission(permission)
      if (permission.granted) await updatePreference(kind, { enabled: true })
    }

    return {
      // Without permission a toggle reads as off, and turning it on asks again.
      preferences: resolvePreferences(storedPreferences, access).map((preference) => ({
        ...preference,
        enabled: preference.enabled && granted,
      })),
      isBlocked: !granted && !canAskAgain,
      isExact,
      hasScheduleFailed,
      retrySchedule,
      updatePreference,
      enableNotification: (kind) => attemptAction(requestAndEnable(kind), 'notificationsFailed'),
    }
  }, [
    access,
    attemptAction,
    canAskAgain,
    granted,
    hasScheduleFailed,
    isExact,
    notifier,
    retrySchedule,
    storage,
    storedPreferences,
    t,
  ])

  return <NotificationsContext value={value}>{children}</NotificationsContext>
}

export function useNotifications() {
  return use(NotificationsContext)
}
