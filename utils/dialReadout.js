import { DAY_MS } from '../astronomy/time'
import { formatDate } from './format/dates'
import { formatDuration } from './format/durations'
import { describeTime } from './format/times'
import { getPhaseAt } from './lightPhases'
import { getLocalDate, roundToMinute } from './localDate'
import { findNextEvent } from './sunDay'

// An event in the first half of the selected minute is displayed as that minute.
const MINUTE_ROUNDING_MS = 29_999

function formatNextEvent(day, timeMs, locale) {
  const { t } = locale
  const { kind, timeMs: eventMs } = findNextEvent(day.horizonEvents, timeMs)
  const remainingMs = roundToMinute(eventMs) - timeMs
  if (remainingMs < DAY_MS) {
    return t(`sun.countdown.${kind}`, { duration: formatDuration(remainingMs / 1000, locale) })
  }
  if (day.sunDay.polarState !== 'normal') return t(`sun.${day.sunDay.polarState}`)
  const date = formatDate(getLocalDate(eventMs, day.timeZone), 'dayMonth', locale)
  return t(`sun.nextOn.${kind}`, { date })
}

/** The text in the middle of the dial for `timeMs`, which lies within `day`. */
export function describeDialReadout(day, timeMs, goldenHourEnabled, locale) {
  const phase = getPhaseAt(day.place, day.date, timeMs + MINUTE_ROUNDING_MS, goldenHourEnabled)
  return {
    time: describeTime(timeMs, day.timeZone, locale),
    phaseName: locale.t(`phases.${phase}`),
    isBright: phase === 'day' || phase === 'golden',
    nextEvent: formatNextEvent(day, timeMs, locale),
  }
}
