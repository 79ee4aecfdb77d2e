import { DEFAULT_THEME } from '../../theme/themes'
import { buildWidgetSnapshot } from '../../utils/widgetSnapshot'
import { buildWeatherHours } from './forecasts'
import { createTestLocale } from './locale'
import { LONGYEARBYEN, OSLO } from './places'

export const SNAPSHOT_NOW_MS = Date.parse('2027-04-09T15:20+02:00')

export function buildTestSnapshot({ nowMs = SNAPSHOT_NOW_MS, settings, ...changes } = {}) {
  return buildWidgetSnapshot({
    place: OSLO,
    settings: { units: 'metric', widgetShowWeather: true, widgetShowGoldenHour: true, ...settings },
    hours: buildWeatherHours(nowMs),
    theme: DEFAULT_THEME,
    locale: createTestLocale(),
    nowMs,
    ...changes,
  })
}

function defineState(input, ageMs = 0) {
  return { snapshot: buildTestSnapshot(input), nowMs: (input.nowMs ?? SNAPSHOT_NOW_MS) + ageMs }
}

/** Each state of the widget, as a snapshot and the time at which it is drawn. */
export const WIDGET_STATES = {
  day: defineState({}),
  night: defineState({}, 8 * 3_600_000),
  '12-hour clock': defineState({ locale: createTestLocale({ hourCycle: 'h12' }) }),
  'no weather': defineState({ hours: [] }),
  polar: defineState({ place: LONGYEARBYEN, nowMs: Date.parse('2027-06-21T10:00Z') }),
  'no place': defineState({ place: null }),
  expired: defineState({}, 9 * 86_400_000),
}
