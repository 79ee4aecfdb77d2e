import { applyRefraction } from '../astronomy/horizon'
import { computeSunPosition } from '../astronomy/sunPosition'
import { formatBearing, formatElevation } from './format/angles'
import { describeEventTime } from './format/times'
import { getPhaseAt, listCrossings } from './lightPhases'

const MAJOR_EVENTS = ['sunrise', 'solarNoon', 'sunset']

/** The translation keys of each crossing's names, in order of precedence. */
const EVENT_KEYS = {
  civilDawn: ['civilDawn', 'blueStart'],
  goldenStartAm: ['goldenStart', 'blueEnd'],
  goldenEndAm: ['goldenEnd'],
  goldenStartPm: ['goldenStart'],
  goldenEndPm: ['goldenEnd', 'blueStart'],
  civilDusk: ['civilDusk', 'blueEnd'],
}

function formatMeasurement({ name, timeMs }, { place, sunDay }, locale) {
  if (name === 'solarNoon') return formatElevation(applyRefraction(sunDay.noonElevationDeg), locale)
  return formatBearing(computeSunPosition(place, timeMs).azimuthDeg, locale)
}

/** The events of `day` in order, each with its text and the phases before and after it. */
export function buildDayTimeline(day, goldenHourEnabled, locale) {
  const { place, date, sunDay } = day
  const getPhase = (timeMs) => {
    const detailedPhase = getPhaseAt(place, date, timeMs, true)
    const isShown = goldenHourEnabled || detailedPhase !== 'golden'
    return isShown ? detailedPhase : getPhaseAt(place, date, timeMs, false)
  }
  return [...listCrossings(sunDay), { name: 'solarNoon', timeMs: sunDay.solarNoon }]
    .sort((first, second) => first.timeMs - second.timeMs)
    .map((event) => {
      const [title, secondName] = (EVENT_KEYS[event.name] ?? [event.name])
        .filter((key) => goldenHourEnabled || !key.startsWith('golden'))
        .map((key) => locale.t(`events.${key}`))
      const isMajor = MAJOR_EVENTS.includes(event.name)
      return {
        name: event.name,
        title,
        isMajor,
        time: describeEventTime(event.timeMs, day, locale),
        detail: isMajor ? formatMeasurement(event, day, locale) : secondName,
        phaseBefore: getPhase(event.timeMs - 1),
        phaseAfter: getPhase(event.timeMs),
      }
    })
    .filter(({ title }) => title !== undefined)
}
