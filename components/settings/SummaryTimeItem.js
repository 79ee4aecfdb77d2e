import { useState } from 'react'
import { useLocale } from '../../contexts/LocaleContext'
import { useNotifications } from '../../contexts/NotificationsContext'
import { formatQuantity } from '../../utils/format/numbers'
import { describeClockReading } from '../../utils/format/times'
import { parseSummaryTime, shiftSummaryTime } from '../../utils/notificationPreferences'
import { Button } from '../Button'
import { ListGroup } from '../ListGroup'
import { ListItem, NavigationItem } from '../ListItem'
import { Quantity } from '../Quantity'
import { Sheet, SheetWindow } from '../Sheet'
import { Stepper } from '../Stepper'

const STEP_MINUTES = { hour: 60, minutes: 5 }

export function SummaryTimeItem({ preference: { kind, summaryTime } }) {
  const locale = useLocale()
  const { t } = locale
  const { updatePreference } = useNotifications()
  const [isOpen, setIsOpen] = useState(false)
  const time = describeClockReading(parseSummaryTime(summaryTime), locale)
  const closeSheet = () => setIsOpen(false)
  const shiftTime = (deltaMinutes) =>
    updatePreference(kind, { summaryTime: shiftSummaryTime(summaryTime, deltaMinutes) })

  return (
    <>
      <NavigationItem
        title={t('notifications.summaryTime')}
        value={formatQuantity(time)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SheetWindow onClose={closeSheet}>
          <Sheet
            title={t('notifications.switches.summary')}
            message={t('notifications.summaryTimeMessage')}
            onClose={closeSheet}
          >
            <Quantity {...time} variant='display' aria-live='polite' className='text-center' />
            <ListGroup>
              {Object.entries(STEP_MINUTES).map(([field, stepMinutes]) => (
                <ListItem key={field} title={t(`time.${field}`)}>
                  <Stepper
                    label={t(`time.${field}`)}
                    onStep={(direction) => shiftTime(direction * stepMinutes)}
                  />
                </ListItem>
              ))}
            </ListGroup>
            <Button label={t('common.done')} onPress={closeSheet} />
          </Sheet>
        </SheetWindow>
      )}
    </>
  )
}
