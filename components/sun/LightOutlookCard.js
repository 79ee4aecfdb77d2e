import { useNowMs } from '../../contexts/ClockContext'
import { useAccess } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { usePaywall } from '../../contexts/PaywallContext'
import { useSpin } from '../../contexts/SpinContext'
import { useWeather } from '../../contexts/WeatherContext'
import { getSpinEndMs } from '../../utils/dialTimeline'
import { getMidpointMs } from '../../utils/intervals'
import { buildLightOutlook } from '../../utils/lightOutlook'
import { roundToMinute } from '../../utils/localDate'
import { ListGroup } from '../ListGroup'
import { ListItem, NavigationItem } from '../ListItem'
import { LightOutlookRow } from './LightOutlookRow'

/** The coming golden hours. `onSelect` is called when a row has moved the dial. */
export function LightOutlookCard({ onSelect }) {
  const { t } = useLocale()
  const { days, maxMs, glideToTime } = useSpin()
  const nowMs = useNowMs()
  const access = useAccess()
  const { openPaywall } = usePaywall()
  const [today] = days
  const range = { startMs: nowMs, endMs: getSpinEndMs(nowMs) }
  const entries = buildLightOutlook(days, range, useWeather().hours)
  const shownEntries = entries.filter((entry) => access.lightOutlook || entry.date <= today.date)

  function selectEntry({ visible }) {
    glideToTime(Math.min(roundToMinute(getMidpointMs(visible)), maxMs))
    onSelect()
  }

  return (
    <ListGroup title={t('outlook.title')}>
      {shownEntries.map((entry) => (
        <LightOutlookRow
          key={entry.date + entry.period}
          entry={entry}
          today={today}
          onPress={() => selectEntry(entry)}
        />
      ))}
      {shownEntries.length < entries.length && (
        <NavigationItem
          isLocked
          icon='camera'
          iconColor='golden'
          title={t('outlook.lockedTitle')}
          subtitle={t('outlook.lockedSubtitle')}
          onPress={() => openPaywall('lightOutlook')}
        />
      )}
      {entries.length === 0 && (
        <ListItem
          icon='camera'
          title={t('outlook.emptyTitle')}
          subtitle={t('outlook.emptySubtitle')}
        />
      )}
    </ListGroup>
  )
}
