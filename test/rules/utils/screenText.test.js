import fc from 'fast-check'
import { DEFAULT_THEME } from '../../../theme/themes'
import { buildMonthWeeks } from '../../../utils/calendarMonth'
import { buildDayTimeline } from '../../../utils/dayTimeline'
import { describeDialReadout } from '../../../utils/dialReadout'
import { parseDate } from '../../../utils/localDate'
import { formatDarkSky } from '../../../utils/moonText'
import { buildPlaceDay } from '../../../utils/placeDay'
import { findBearingRange, listEventBearings } from '../../../utils/sunAlignment'
import { buildSunPath } from '../../../utils/sunPath'
import { describeHorizonStat, describePeakStats } from '../../../utils/sunStats'
import { buildTwilightRows } from '../../../utils/twilightRows'
import { buildWidgetSnapshot } from '../../../utils/widgetSnapshot'
import { buildYearChart } from '../../../utils/yearChart'
import { createTestLocale } from '../../support/locale'
import { anyDate, anyPlace, checkProperty } from '../../support/properties'

const locale = createTestLocale()
const widgetInput = {
  settings: { widgetShowGoldenHour: true },
  hours: [],
  theme: DEFAULT_THEME,
  locale,
}

const BUILDERS = {
  'the dial readout': (day) => describeDialReadout(day, day.endMs - 60_000, true, locale),
  'the sunrise stat': (day) => describeHorizonStat('sunrise', day, locale),
  'the peak stats': (day) => describePeakStats(day, locale),
  'the twilight table': (day) => buildTwilightRows(day, true, locale),
  'the timeline': (day) => buildDayTimeline(day, true, locale),
  'the sun path': (day) => buildSunPath(day, 300, 80),
  'the dark-sky hours': (day) => formatDarkSky(day, locale),
  'the month grid': ({ place, date }) => buildMonthWeeks(place, parseDate(date), locale),
  'the year chart': ({ place, date }) => buildYearChart(place, parseDate(date).year, locale),
  'the bearing range': (day) =>
    findBearingRange(listEventBearings(day.place, 'sunrise', day.endMs - 1)),
  'the widget': (day) =>
    buildWidgetSnapshot({ ...widgetInput, place: day.place, nowMs: day.startMs }),
}

test.each(Object.entries(BUILDERS))('%s has no invalid value anywhere on Earth', (_, buildOutput) =>
  checkProperty(
    fc.tuple(anyPlace, anyDate),
    ([place, date]) => {
      const output = buildOutput(buildPlaceDay({ ...place, name: 'Anywhere' }, date))

      const text = JSON.stringify(output, (_key, value) =>
        typeof value === 'number' ? `${value}` : value
      )
      expect(text).not.toMatch(/NaN|Infinity|undefined|\{\{/)
    },
    120
  )
)
