import { useLocale } from '../../contexts/LocaleContext'
import { useNotifications } from '../../contexts/NotificationsContext'
import { MAX_OFFSET_MINUTES, stepOffset } from '../../utils/notificationPreferences'
import { ListItem } from '../ListItem'
import { Stepper } from '../Stepper'

const OFFSET_KEYS = { '-1': 'before', 0: 'onTime', 1: 'after' }

export function OffsetItem({ preference: { kind, offsetMinutes } }) {
  const { t } = useLocale()
  const { updatePreference } = useNotifications()
  const key = `notifications.offset.${OFFSET_KEYS[Math.sign(offsetMinutes)]}`
  return (
    <ListItem title={t(key, { minutes: Math.abs(offsetMinutes) })}>
      <Stepper
        label={t(`notifications.kinds.${kind}`)}
        canDecrease={offsetMinutes > -MAX_OFFSET_MINUTES}
        canIncrease={offsetMinutes < MAX_OFFSET_MINUTES}
        onStep={(direction) =>
          updatePreference(kind, { offsetMinutes: stepOffset(offsetMinutes, direction) })
        }
      />
    </ListItem>
  )
}
