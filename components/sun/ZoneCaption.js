import { useMemo } from 'react'
import { useLocale } from '../../contexts/LocaleContext'
import { useSelectedDay, useSelectedMs } from '../../contexts/SelectionContext'
import { useSpin } from '../../contexts/SpinContext'
import { NO_BREAK_SPACE } from '../../utils/format/numbers'
import { joinDetails } from '../../utils/format/text'
import { formatClockChange, formatZoneLabel } from '../../utils/format/zones'
import { Text } from '../Text'

function formatCaption(day, timeMs, locale) {
  return joinDetails(formatZoneLabel(day.timeZone, timeMs, locale), formatClockChange(day, locale))
}

function SelectedCaption() {
  const caption = formatCaption(useSelectedDay(), useSelectedMs(), useLocale())
  return (
    <Text variant='secondary' color='skyMuted'>
      {caption || NO_BREAK_SPACE}
    </Text>
  )
}

/** Reserves its line if any reachable day needs it, so the dial never moves under a finger. */
export function ZoneCaption() {
  const { days } = useSpin()
  const locale = useLocale()
  const isNeeded = useMemo(() => {
    const listCaptions = (day) =>
      [day.startMs, day.endMs].map((ms) => formatCaption(day, ms, locale))
    return days.flatMap(listCaptions).some(Boolean)
  }, [days, locale])
  return isNeeded ? <SelectedCaption /> : null
}
