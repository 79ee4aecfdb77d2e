// targets/widget/Snapshot.swift decodes this format. Change both together and raise the version.
import { isAboveHorizon } from '../astronomy/sunEvents'
import { computeSunPosition } from '../astronomy/sunPosition'
import { HOUR_MS } from '../astronomy/time'
import { getSkyColors } from '../theme/sky'
import { getPhaseArcs, LOGO_ARCS } from './dialArcs'
import { getDialAngle } from './dialGeometry'
import { classifyConditions, getConditionsIcon, getWeatherHour } from './forecast'
import { formatTemperature } from './format/weather'
import { containsTime, getMidpointMs } from './intervals'
import { listGoldenHours } from './lightPhases'
import { addDays, getDateInterval, getLocalDate, listDates, roundToMinute } from './localDate'
import { listSurroundingEvents } from './sunDay'
import { describeWidgetPeriod } from './widgetText'

export const SNAPSHOT_VERSION = 1

// Today and seven more dates, because background refresh is not guaranteed.
const SNAPSHOT_DAY_COUNT = 8
const WEATHER_RANGE_MS = 48 * HOUR_MS
const ENTRY_STEP_MS = HOUR_MS / 2
const COLOR_TOKENS = [
  ...['text', 'thumb', 'sunCore', 'sunEdge'],
  ...['night', 'astronomical', 'nautical', 'civil', 'golden', 'day'],
]

function roundAngle(angleDeg) {
  return Math.round(angleDeg * 100) / 100
}

/** Splits a date wherever the text changes: at sunrise, sunset and the end of a golden hour. */
function splitIntoPeriods(place, date, goldenHours) {
  const day = getDateInterval(date, place.timeZone)
  const eventTimesMs = [
    ...listSurroundingEvents(place, date).map(({ timeMs }) => timeMs),
    ...goldenHours.map(({ endMs }) => endMs),
  ].map(roundToMinute)
  const startTimesMs = [...new Set([day.startMs, ...eventTimesMs])]
    .filter((timeMs) => containsTime(day, timeMs))
    .sort((first, second) => first - second)
  return startTimesMs.map((startMs, index) => ({
    date,
    day,
    startMs,
    endMs: startTimesMs[index + 1] ?? day.endMs,
  }))
}

/** `startMs`, then every half hour before `endMs`. */
function listEntryTimes(startMs, endMs) {
  const timesMs = [startMs]
  const firstStepMs = (Math.floor(startMs / ENTRY_STEP_MS) + 1) * ENTRY_STEP_MS
  for (let timeMs = firstStepMs; timeMs < endMs; timeMs += ENTRY_STEP_MS) timesMs.push(timeMs)
  return timesMs
}

function buildEntries(period, { place, settings, hours, theme, locale, nowMs }) {
  const isSunUp = isAboveHorizon(computeSunPosition(place, getMidpointMs(period)).elevationDeg)
  return listEntryTimes(Math.max(period.startMs, nowMs), period.endMs).map((startMs) => {
    const hasWeather = settings.widgetShowWeather && startMs < nowMs + WEATHER_RANGE_MS
    const hour = getWeatherHour(hasWeather ? hours : [], startMs)
    const hasTemperature = hour.temperatureC !== null
    return {
      startMs,
      sunAngleDeg: roundAngle(getDialAngle(period.day, startMs)),
      isSunUp,
      skyColors: getSkyColors(theme.colors, computeSunPosition(place, startMs).elevationDeg),
      temperature: hasTemperature
        ? formatTemperature(hour.temperatureC, settings.units, locale)
        : null,
      weatherIcon: hasTemperature ? getConditionsIcon(classifyConditions(hour), isSunUp) : null,
    }
  })
}

function buildPeriods(input) {
  const { place, settings, locale, nowMs, dayCount = SNAPSHOT_DAY_COUNT } = input
  const today = getLocalDate(nowMs, place.timeZone)
  const goldenHours = settings.widgetShowGoldenHour
    ? listGoldenHours(place, listDates(addDays(today, -1), dayCount + 2))
    : []
  return listDates(today, dayCount)
    .flatMap((date) => splitIntoPeriods(place, date, goldenHours))
    .filter(({ endMs }) => endMs > nowMs)
    .map((period) => ({
      endMs: period.endMs,
      text: describeWidgetPeriod({ place, period, goldenHours, locale }),
      arcs: getPhaseArcs(place, period.date, settings.widgetShowGoldenHour).map((arc) => ({
        phase: arc.phase,
        startDeg: roundAngle(arc.startDeg),
        endDeg: roundAngle(arc.endDeg),
      })),
      entries: buildEntries(period, input),
    }))
}

/** A snapshot without periods, for which a widget shows `message`. */
export function buildEmptySnapshot({ colors }, message) {
  return {
    version: SNAPSHOT_VERSION,
    colors: Object.fromEntries(COLOR_TOKENS.map((token) => [token, colors[token]])),
    fallback: { message, arcs: LOGO_ARCS, skyColors: [colors.skyNightTop, colors.skyNightBottom] },
    periods: [],
  }
}

/**
 * Everything that a widget draws from `nowMs` on, as finished text, colors and angles. `input` is
 * { place, settings, hours, theme, locale, nowMs, dayCount }, and `place` may be null.
 */
export function buildWidgetSnapshot(input) {
  const { place, theme, locale } = input
  if (!place) return buildEmptySnapshot(theme, locale.t('sun.empty.title'))
  return { ...buildEmptySnapshot(theme, locale.t('widget.expired')), periods: buildPeriods(input) }
}

/** The { period, entry } to draw at `nowMs`; null when the snapshot is empty or has expired. */
export function findWidgetContent({ periods }, nowMs) {
  const period = periods.find(({ endMs }) => endMs > nowMs)
  if (!period) return null
  const entry = period.entries.findLast(({ startMs }) => startMs <= nowMs) ?? period.entries[0]
  return { period, entry }
}
