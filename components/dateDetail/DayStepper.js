import { useLocale } from '../../contexts/LocaleContext'
import { isDateInCalendar } from '../../utils/calendarMonth'
import { addDays } from '../../utils/localDate'
import { CircleButton } from '../CircleButton'

const STEPS = [
  { dayCount: -1, icon: 'chevron-back', labelKey: 'detail.previousDay' },
  { dayCount: 1, icon: 'chevron-forward', labelKey: 'detail.nextDay' },
]

export function DayStepper({ date, today, onChange }) {
  const { t } = useLocale()
  return STEPS.map(({ dayCount, icon, labelKey }) => (
    <CircleButton
      key={icon}
      icon={icon}
      label={t(labelKey)}
      disabled={!isDateInCalendar(addDays(date, dayCount), today)}
      onPress={() => onChange(addDays(date, dayCount))}
    />
  ))
}
