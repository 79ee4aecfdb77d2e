import { applyRefraction } from '../astronomy/horizon'
import { estimateDailyEnergy, estimateUvIndex } from '../astronomy/irradiance'
import { computeShadowRatio, computeSunPosition } from '../astronomy/sunPosition'
import { formatBearing, formatElevation } from './format/angles'
import { formatDate } from './format/dates'
import { formatDayLength, formatDayLengthChange } from './format/durations'
import { formatNumber } from './format/numbers'
import { describeEventTime, formatEventTime } from './format/times'
import { getLocalDate } from './localDate'
import { findNextEvent } from './sunDay'
import { getUvCategory } from './sunExposure'

const MAX_SHADOW_RATIO = 99

/** An event's bearing. For an absent event, the date on which it next occurs, if it is next. */
function formatEventDetail(kind, day, locale) {
  const timeMs = day.sunDay[kind]
  if (timeMs !== null)
    return formatBearing(computeSunPosition(day.place, timeMs).azimuthDeg, locale)
  const next = findNextEvent(day.horizonEvents, day.sunDay.solarNoon)
  if (next.kind !== kind) return ''
  const date = formatDate(getLocalDate(next.timeMs, day.timeZone), 'dayMonth', locale)
  return locale.t('sun.nextDate', { date })
}

/** The StatStrip entry for "sunrise" or "sunset". */
export function describeHorizonStat(kind, day, locale) {
  return {
    label: locale.t(`events.${kind}`),
    ...describeEventTime(day.sunDay[kind], day, locale),
    detail: formatEventDetail(kind, day, locale),
  }
}

/** The color token for a day that is longer, shorter or as long as the one before. */
export function getChangeColor(changeSec) {
  if (changeSec === 0) return 'muted'
  return changeSec > 0 ? 'positive' : 'temperature'
}

export function describeDayLengthStat({ sunDay, dayLengthChangeSec }, locale) {
  const isNormal = sunDay.polarState === 'normal'
  return {
    label: locale.t('sun.dayLength'),
    value: formatDayLength(sunDay.dayLengthSec, locale),
    detail: isNormal
      ? formatDayLengthChange(dayLengthChangeSec, locale)
      : locale.t(`sun.polarNames.${sunDay.polarState}`),
    detailColor: getChangeColor(isNormal ? dayLengthChangeSec : 0),
  }
}

export function describeSolarNoon(day, locale) {
  return {
    elevation: formatElevation(applyRefraction(day.sunDay.noonElevationDeg), locale),
    time: formatEventTime(day.sunDay.solarNoon, day, locale),
  }
}

/** The StatStrip entries for maximum elevation, clear-sky energy and clear-sky peak UV. */
export function describePeakStats(day, locale) {
  const { t } = locale
  const noon = describeSolarNoon(day, locale)
  const uvIndex = estimateUvIndex(day.sunDay.noonElevationDeg)
  return [
    { label: t('detail.maxElevation'), value: noon.elevation, detail: t('time.at', noon) },
    {
      label: t('detail.solarEnergy'),
      value: formatNumber(estimateDailyEnergy(day.place, day.sunDay.solarNoon), 1, locale),
      detail: t('units.energy'),
    },
    {
      label: t('detail.peakUv'),
      value: String(uvIndex),
      detail: t(`sun.uv.categories.${getUvCategory(uvIndex)}`),
    },
  ]
}

export function formatShadow(apparentElevationDeg, locale) {
  const ratio = computeShadowRatio(apparentElevationDeg)
  if (ratio === null) return locale.t('sun.belowHorizon')
  if (ratio > MAX_SHADOW_RATIO) return locale.t('sun.onHorizon')
  return locale.t('sun.shadow', { ratio: formatNumber(ratio, ratio < 10 ? 1 : 0, locale) })
}
