import { MISSING_VALUE } from './format/numbers'
import { joinLabel } from './format/text'
import { formatInterval } from './format/times'
import { getPhasePeriods } from './lightPhases'

const PHASES = ['golden', 'blue', 'civil', 'nautical', 'astronomical']

/** Each row has a morning and an evening cell, or a single cell when its phase spans noon. */
export function buildTwilightRows(day, goldenHourEnabled, locale) {
  return PHASES.filter((phase) => goldenHourEnabled || phase !== 'golden').map((phase) => {
    const intervals = getPhasePeriods(day.place, day.date, phase)
    const texts = Object.fromEntries(
      intervals.map((interval) => [interval.period, formatInterval(interval, day, locale)])
    )
    const spokenTexts = intervals.length > 0 ? Object.values(texts) : [locale.t('common.none')]
    return {
      phase,
      isAbsent: intervals.length === 0,
      name: locale.t(`sun.twilight.${phase}`),
      cells: texts.midday
        ? [texts.midday]
        : [texts.morning ?? MISSING_VALUE, texts.evening ?? MISSING_VALUE],
      accessibilityLabel: joinLabel(locale.t(`phases.${phase}`), ...spokenTexts),
    }
  })
}
