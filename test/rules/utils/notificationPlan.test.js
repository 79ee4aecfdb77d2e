import fc from 'fast-check'
import { DAY_MS, MINUTE_MS } from '../../../astronomy/time'
import { planNotifications, reconcileNotifications } from '../../../utils/notificationPlan'
import { NOTIFICATION_KINDS } from '../../../utils/notificationPreferences'
import { describeNotification } from '../../../utils/notificationText'
import { createTestLocale, normalizeSpaces } from '../../support/locale'
import { KYOTO, LONGYEARBYEN, OSLO, REYKJAVIK } from '../../support/places'
import { anyDate, anyPlace, checkProperty } from '../../support/properties'

const NOW = '2027-04-09T15:20+02:00'

function createPreference(kind, changes) {
  return { kind, enabled: true, offsetMinutes: 0, summaryTime: '07:00', ...changes }
}

function planKind(kind, { place = OSLO, now = NOW, ...changes } = {}) {
  return planNotifications({
    place,
    preferences: [createPreference(kind, changes)],
    nowMs: Date.parse(now),
  })
}

describe('planNotifications', () => {
  test.each([
    ['sunrise', 7],
    ['sunset', 7],
    ['summary', 7],
    ['goldenHour', 14],
  ])('%s has %d alerts in a week', (kind, expectedCount) => {
    expect(planKind(kind)).toHaveLength(expectedCount)
  })

  test('a disabled kind has none', () => {
    expect(planKind('sunset', { enabled: false })).toEqual([])
  })

  test('a null event has none', () => {
    expect(planKind('sunset', { place: LONGYEARBYEN, now: '2027-06-21T12:00Z' })).toEqual([])
  })

  test('an offset counts from the displayed minute', () => {
    expect(planKind('sunset', { offsetMinutes: -15 })[0].triggerMs).toBe(
      Date.parse('2027-04-09T20:04+02:00')
    )
  })

  test('last night’s sunset is still announced after midnight', () => {
    const [first] = planKind('sunset', { place: REYKJAVIK, now: '2027-06-22T00:01Z' })

    expect(first).toMatchObject({
      id: 'sunset-2027-06-21',
      triggerMs: Date.parse('2027-06-22T00:04Z'),
    })
  })

  test('an alert that its offset moves across midnight is kept', () => {
    const [first] = planKind('sunset', { now: '2027-06-22T00:10+02:00', offsetMinutes: 120 })

    expect(first.triggerMs).toBe(Date.parse('2027-06-22T00:44+02:00'))
  })

  test('the summary is due in the zone of the place', () => {
    expect(planKind('summary', { place: KYOTO })[0].triggerMs).toBe(
      Date.parse('2027-04-10T07:00+09:00')
    )
  })

  test('the summary keeps its clock time across a clock change', () => {
    const [saturday, sunday] = planKind('summary', { now: '2027-03-27T00:00Z' })

    expect(sunday.triggerMs - saturday.triggerMs).toBe(DAY_MS - 60 * MINUTE_MS)
  })

  describe('with every kind on, anywhere', () => {
    const anyPlan = fc
      .tuple(anyPlace, anyDate, fc.nat(1439), fc.integer({ min: -120, max: 120 }))
      .map(([place, date, minute, offsetMinutes]) => {
        const nowMs = Date.parse(date) + minute * MINUTE_MS
        const preferences = NOTIFICATION_KINDS.map((kind) =>
          createPreference(kind, { offsetMinutes })
        )
        return { nowMs, plan: planNotifications({ place, preferences, nowMs }) }
      })

    test('the plan fits the iOS limit of 64', () =>
      checkProperty(anyPlan, ({ plan }) => expect(plan.length).toBeLessThanOrEqual(64)))

    test('IDs are unique', () =>
      checkProperty(anyPlan, ({ plan }) =>
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length)
      ))

    test('nothing is in the past', () =>
      checkProperty(anyPlan, ({ plan, nowMs }) => expect(plan[0].triggerMs).toBeGreaterThan(nowMs)))
  })
})

describe('reconcileNotifications', () => {
  const nowMs = Date.parse(NOW)

  test.each([
    ['keeps an alert that fell due 119 minutes ago', { triggerMs: nowMs - 119 * MINUTE_MS }, []],
    ['keeps an imminent alert', { triggerMs: nowMs + 2000 }, []],
    [
      'cancels an alert that fell due 121 minutes ago',
      { triggerMs: nowMs - 121 * MINUTE_MS },
      ['alert'],
    ],
    ['cancels an unplanned future alert', { triggerMs: nowMs + MINUTE_MS }, ['alert']],
    ['cancels a due alert for another place', { placeId: KYOTO.id }, ['alert']],
    ['cancels a due alert of a disabled kind', { kind: 'sunrise' }, ['alert']],
  ])('%s', (_, changes, expectedIds) => {
    const pending = [
      { id: 'alert', kind: 'sunset', placeId: OSLO.id, triggerMs: nowMs, ...changes },
    ]
    const preferences = [createPreference('sunset')]

    const { idsToCancel } = reconcileNotifications({
      planned: [],
      pending,
      place: OSLO,
      preferences,
      nowMs,
    })

    expect(idsToCancel).toEqual(expectedIds)
  })
})

describe('describeNotification', () => {
  function describeFirst(kind, options = {}) {
    const [notification] = planKind(kind, options)
    return describeNotification(
      notification,
      options.place ?? OSLO,
      createTestLocale(options.device)
    )
  }

  test.each([
    ['sunset', 0, 'Sunset', 'Sunset at 20:19 · Oslo'],
    ['sunset', -15, 'Sunset in 15 min', 'Sunset at 20:19 · Oslo'],
    ['sunrise', 30, 'Sunrise was 30 min ago', 'Sunrise at 06:16 · Oslo'],
    ['goldenHour', -30, 'Golden hour in 30 min', 'From 19:24 to 20:46 · Oslo'],
    ['goldenHour', 10, 'Golden hour began 10 min ago', 'From 19:24 to 20:46 · Oslo'],
  ])('%s at an offset of %d reads "%s"', (kind, offsetMinutes, title, body) => {
    expect(describeFirst(kind, { offsetMinutes })).toEqual({ title, body })
  })

  test('day and night add up to 24 hours', () =>
    checkProperty(fc.tuple(anyPlace, anyDate), ([place, date]) => {
      const { body } = describeFirst('summary', { place, now: date })

      const lengths = [...body.matchAll(/(?:Day|night) (\d+)h(?: (\d+)m)?/g)]
      const [dayMinutes, nightMinutes] = lengths.map(
        ([, hours, minutes = 0]) => hours * 60 + Number(minutes)
      )
      expect(dayMinutes + nightMinutes).toBe(1440)
    }))

  test('the text follows the language', () => {
    const { body } = describeFirst('summary', { device: { language: 'fr' } })

    expect(normalizeSpaces(body)).toBe('Jour 14 h 05 (+5 min 25 s), nuit 9 h 55.')
  })

  test('a place name stays text', () => {
    const name = '<b>{{time}} $t(common.appName) $&'

    expect(describeFirst('sunset', { place: { ...OSLO, name } }).body).toBe(
      `Sunset at 20:19 · ${name}`
    )
  })
})
