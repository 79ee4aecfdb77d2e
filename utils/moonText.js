import { formatDate } from './format/dates'
import { joinDetails, joinLabel } from './format/text'
import { formatEventTime, formatInterval } from './format/times'
import { findDarkSky } from './moonDay'

/** The illumination, and whether the moon stays up or down when it neither rises nor sets. */
export function formatMoonSummary({ illumination, moonrise, moonset, isEverUp }, { t }) {
  return joinDetails(
    t('moon.illumination', { percent: Math.round(illumination * 100) }),
    moonrise === null && moonset === null && t(isEverUp ? 'moon.upAllDay' : 'moon.downAllDay')
  )
}

/** The moon's times and next phases on `day`, as { label, value }[]. */
export function listMoonFacts(day, locale) {
  const { moonrise, moonset, nextFullMoonDate, nextNewMoonDate } = day.moonDay
  return [
    ['moonrise', formatEventTime(moonrise, day, locale)],
    ['moonset', formatEventTime(moonset, day, locale)],
    ['nextFull', formatDate(nextFullMoonDate, 'short', locale)],
    ['nextNew', formatDate(nextNewMoonDate, 'short', locale)],
  ].map(([key, value]) => ({ label: locale.t(`moon.${key}`), value }))
}

/** The dark-sky hours of the night after `day`, or the reason why there are none. */
export function formatDarkSky(day, locale) {
  const { hasNight, intervals } = findDarkSky(day.place, day.date)
  if (!hasNight) return locale.t('moon.darkSky.noNight')
  if (intervals.length === 0) return locale.t('moon.darkSky.moonUp')
  return joinLabel(...intervals.map((interval) => formatInterval(interval, day, locale)))
}
