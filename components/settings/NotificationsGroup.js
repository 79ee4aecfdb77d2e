import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useNotifications } from '../../contexts/NotificationsContext'
import { useLinks } from '../../contexts/useLinks'
import { NOTIFICATION_KINDS } from '../../utils/notificationPreferences'
import { Banner } from '../Banner'
import { GroupTitle, ListGroup } from '../ListGroup'
import { NotificationItem } from './NotificationItem'

/** The Banner props for whatever keeps alerts from arriving on time; null when nothing does. */
function useDeliveryHint() {
  const { t } = useLocale()
  const { preferences, isBlocked, isExact, hasScheduleFailed, retrySchedule } = useNotifications()
  const { openSystemSettings, openExactAlarmSettings } = useLinks()
  const createHint = (icon, messageKey, labelKey, onPress) => ({
    icon,
    message: t(messageKey),
    action: { label: t(labelKey), onPress },
  })

  if (isBlocked) {
    return createHint(
      'notifications-off',
      'notifications.blocked',
      'common.openSettings',
      openSystemSettings
    )
  }
  if (!preferences.some(({ enabled }) => enabled)) return null
  if (hasScheduleFailed) {
    return createHint('alert-circle', 'errors.notificationsFailed', 'common.retry', retrySchedule)
  }
  if (isExact) return null
  return createHint(
    'alarm',
    'notifications.inexact',
    'notifications.allowExact',
    openExactAlarmSettings
  )
}

export function NotificationsGroup() {
  const { t } = useLocale()
  const { preferences } = useNotifications()
  const hint = useDeliveryHint()
  return (
    <View>
      <GroupTitle>{t('notifications.title')}</GroupTitle>
      <View className='gap-2.5'>
        {hint && <Banner {...hint} />}
        <ListGroup>
          {NOTIFICATION_KINDS.map((kind) => (
            <NotificationItem
              key={kind}
              preference={preferences.find((item) => item.kind === kind)}
            />
          ))}
        </ListGroup>
      </View>
    </View>
  )
}
