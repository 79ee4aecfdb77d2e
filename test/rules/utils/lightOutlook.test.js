import { buildTimeline, getSpinEndMs } from '../../../utils/dialTimeline'
import { buildLightOutlook } from '../../../utils/lightOutlook'
import { buildWeatherHours } from '../../support/forecasts'
import { OSLO } from '../../support/places'

function buildOutlook(time, getValues) {
  const nowMs = Date.parse(`2027-04-09T${time}+02:00`)
  const { days } = buildTimeline(OSLO, '2027-04-09')
  const hours = getValues ? buildWeatherHours(nowMs, getValues) : []
  return buildLightOutlook(days, { startMs: nowMs, endMs: getSpinEndMs(nowMs) }, hours)
}

test('five days hold ten golden hours', () => {
  expect(buildOutlook('15:20')).toHaveLength(10)
})

test.each([
  ['20:00', { date: '2027-04-09', period: 'evening' }],
  ['21:00', { date: '2027-04-10', period: 'morning' }],
])('at %s the first is the one that has not ended', (time, expected) => {
  expect(buildOutlook(time)[0]).toMatchObject(expected)
})

test.each([
  [10, 0, 'clear'],
  [50, 10, 'partlyCloudy'],
  [95, 20, 'overcast'],
  [60, 70, 'rainLikely'],
  [null, null, null],
])(
  '%s%% cloud and a %s%% chance of rain is %s',
  (cloudCover, precipitationProbability, expected) => {
    expect(
      buildOutlook('15:20', () => ({ cloudCover, precipitationProbability }))[0].conditions
    ).toBe(expected)
  }
)

test('cloud cover is weighted by the minutes in each hour', () => {
  // 36 of the 82 minutes from 19:24 to 20:46 are before 20:00.
  const getValues = (timeMs) => ({
    cloudCover: timeMs < Date.parse('2027-04-09T20:00+02:00') ? 100 : 0,
  })

  expect(buildOutlook('15:20', getValues)[0].cloudCover).toBe(44)
})
