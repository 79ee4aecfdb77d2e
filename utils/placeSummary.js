import { isAboveHorizon } from '../astronomy/sunEvents'
import { computeSunPosition } from '../astronomy/sunPosition'
import { getPhaseArcs } from './dialArcs'
import { getDialAngle } from './dialGeometry'
import { formatQuantity } from './format/numbers'
import { joinLabel } from './format/text'
import { describeTime, formatEventTime } from './format/times'
import { formatZoneDifference } from './format/zones'
import { getDateInterval, getLocalDate } from './localDate'
import { getPlaceName } from './placeRules'
import { getSunDay } from './sunDay'

/** The dial and text of a place's card at `nowMs`. */
export function describePlace(place, nowMs, goldenHourEnabled, locale) {
  const { t } = locale
  const { timeZone } = place
  const date = getLocalDate(nowMs, timeZone)
  const sunDay = getSunDay(place, date)
  const { elevationDeg } = computeSunPosition(place, nowMs)
  const text = {
    name: getPlaceName(place, t),
    zoneDifference: formatZoneDifference(timeZone, nowMs, locale),
    time: describeTime(nowMs, timeZone, locale),
    sunrise: formatEventTime(sunDay.sunrise, { date, timeZone }, locale),
    sunset: formatEventTime(sunDay.sunset, { date, timeZone }, locale),
    polarState: sunDay.polarState === 'normal' ? null : t(`sun.${sunDay.polarState}`),
  }
  const spokenEvents = ['sunrise', 'sunset'].map((kind) => `${t(`events.${kind}`)} ${text[kind]}`)
  return {
    ...text,
    elevationDeg,
    dial: {
      arcs: getPhaseArcs(place, date, goldenHourEnabled),
      sunAngleDeg: getDialAngle(getDateInterval(date, timeZone), nowMs),
      isSunUp: isAboveHorizon(elevationDeg),
    },
    accessibilityLabel: joinLabel(
      text.name,
      place.subtitle,
      formatQuantity(text.time),
      text.zoneDifference,
      text.polarState ?? joinLabel(...spokenEvents)
    ),
  }
}
