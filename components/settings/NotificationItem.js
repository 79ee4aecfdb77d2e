import { View } from 'react-native'
import { useNowMs } from '../../contexts/ClockContext'
import { useAccess } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { useNotifications } from '../../contexts/NotificationsContext'
import { usePaywall } from '../../contexts/PaywallContext'
import { usePlaces } from '../../contexts/PlacesContext'
import { isNotificationLocked, NOTIFICATION_FEATURES } from '../../utils/access'
import { formatNextAlert } from '../../utils/notificationText'
import { NavigationItem, SwitchItem } from '../ListItem'
import { useScreenMetrics } from '../useScreenMetrics'
import { OffsetItem } from './OffsetItem'
import { SummaryTimeItem } from './SummaryTimeItem'

const ICONS = {
  sunrise: { icon: 'sunny', iconColor: 'sunrise' },
  sunset: { icon: 'moon', iconColor: 'sunset' },
  goldenHour: { icon: 'camera', iconColor: 'golden' },
  summary: { icon: 'newspaper', iconColor: 'positive' },
}

export function NotificationItem({ preference }) {
  const { kind, enabled } = preference
  const locale = useLocale()
  const { t } = locale
  const nowMs = useNowMs()
  const { activePlace } = usePlaces()
  const { openPaywall } = usePaywall()
  const { isBlocked, enableNotification, updatePreference } = useNotifications()
  const { isLargeText } = useScreenMetrics()
  const item = {
    ...ICONS[kind],
    title: t(`notifications.switches.${kind}`),
    subtitle: kind in NOTIFICATION_FEATURES ? t(`notifications.descriptions.${kind}`) : null,
  }

  if (isNotificationLocked(kind, useAccess())) {
    const unlockKind = () =>
      openPaywall(NOTIFICATION_FEATURES[kind], () => enableNotification(kind))
    return <NavigationItem {...item} isLocked onPress={unlockKind} />
  }

  const TimingItem = kind === 'summary' ? SummaryTimeItem : OffsetItem
  return (
    <>
      <SwitchItem
        {...item}
        subtitle={enabled ? formatNextAlert(preference, activePlace, nowMs, locale) : item.subtitle}
        isOn={enabled}
        disabled={isBlocked}
        onChange={(isOn) =>
          isOn ? enableNotification(kind) : updatePreference(kind, { enabled: false })
        }
      />
      {enabled && (
        <View className={`border-t border-border ${isLargeText ? '' : 'ml-11'}`}>
          <TimingItem preference={preference} />
        </View>
      )}
    </>
  )
}
