import { DAY_MS } from '../astronomy/time'
import { formatDate } from './format/dates'
import { formatDayLength, formatDayLengthChange } from './format/durations'
import { formatQuantity } from './format/numbers'
import { joinLabel } from './format/text'
import { describeTime, formatInterval } from './format/times'
import { getLocalDate, roundToMinute } from './localDate'
import { getPlaceName } from './placeRules'
import { findNextEvent, getDayLengthChangeSec, getSunDay, listSurroundingEvents } from './sunDay'

/** A clock time when the event is close enough to be unambiguous, otherwise its date. */
function describeNextEvent(event, { startMs }, timeZone, locale) {
  if (event.timeMs - startMs < DAY_MS) return describeTime(event.timeMs, timeZone, locale)
  return { value: formatDate(getLocalDate(event.timeMs, timeZone), 'dayMonth', locale), unit: '' }
}

function formatGoldenHour(goldenHours, period, timeZone, locale) {
  const goldenHour = goldenHours.find(({ endMs }) => roundToMinute(endMs) > period.startMs)
  if (!goldenHour || goldenHour.startMs - period.startMs > DAY_MS) return null
  const date = goldenHour.date > period.date ? goldenHour.date : period.date
  const interval = formatInterval(goldenHour, { date, timeZone }, locale)
  return locale.t('widget.goldenHour', { interval })
}

/** The finished text of one widget period, which is { date, startMs, endMs }. */
export function describeWidgetPeriod({ place, period, goldenHours, locale }) {
  const { t } = locale
  const { dayLengthSec, polarState } = getSunDay(place, period.date)
  const event = findNextEvent(listSurroundingEvents(place, period.date), period.startMs)
  const eventTime = describeNextEvent(event, period, place.timeZone, locale)
  const change = formatDayLengthChange(getDayLengthChangeSec(place, period.date), locale)
  const text = {
    placeName: getPlaceName(place, t),
    eventLabel: t(`events.${event.kind}`),
    eventValue: eventTime.value,
    eventUnit: eventTime.unit,
    dayLengthLabel: t('sun.dayLength'),
    dayLength: formatDayLength(dayLengthSec, locale),
    dayLengthDetail:
      polarState === 'normal' ? t('widget.change', { change }) : t(`sun.${polarState}`),
    goldenHour: formatGoldenHour(goldenHours, period, place.timeZone, locale),
  }
  const accessibilityLabel = joinLabel(
    text.placeName,
    `${text.eventLabel} ${formatQuantity(eventTime)}`,
    `${text.dayLengthLabel} ${text.dayLength}`,
    text.dayLengthDetail,
    text.goldenHour
  )
  return { ...text, accessibilityLabel }
}
