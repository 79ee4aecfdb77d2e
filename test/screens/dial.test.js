import { screen } from '@testing-library/react-native'
import * as dialArcs from '../../utils/dialArcs'
import {
  advanceTime,
  launchApp,
  performAccessibilityAction,
  pressControl,
  queryPaywall,
  restartApp,
} from '../support/app'
import { finishGlide, getDial, getDialValue, spinDial, tapDial } from '../support/dial'

afterEach(() => jest.restoreAllMocks())

describe('a drag', () => {
  test('moves the time by the finger’s change of angle', async () => {
    await launchApp()

    await spinDial(2)

    expect(getDialValue()).toBe('17:20, Friday 9 April, Daylight, Sunset in 2h 59m')
  })

  test('stops at 00:00 today, with a caption and one firm haptic', async () => {
    const { haptics } = await launchApp()

    await spinDial(-30)

    expect(getDialValue()).toMatch(/^00:00, Friday 9 April/)
    expect(screen.getByText('Today starts here')).toBeOnTheScreen()
    expect(haptics.playLimit).toHaveBeenCalledTimes(1)
  })

  test.each([
    [2, 0],
    [6, 1],
  ])('of %d hours toward sunset plays %d light haptics', async (hourCount, expectedCount) => {
    const { haptics } = await launchApp()

    await spinDial(hourCount)

    expect(haptics.playTick).toHaveBeenCalledTimes(expectedCount)
  })

  test('of one turn covers a whole 23-hour day', async () => {
    await launchApp({ billing: 'subscribed', now: '2027-03-28T00:00+01:00' })

    await spinDial(24)

    expect(getDialValue()).toMatch(/^00:00, Monday 29 March/)
  })

  test.each([
    ['within a date', 3, 0],
    ['past midnight', 12, 1],
  ])('%s redraws the arcs as often as the date changes', async (_, hourCount, expectedCount) => {
    await launchApp({ billing: 'subscribed' })
    const arcsSpy = jest.spyOn(dialArcs, 'getPhaseArcs')

    await spinDial(hourCount)

    expect(arcsSpy).toHaveBeenCalledTimes(expectedCount)
  })

  test('makes no Intl call', async () => {
    await launchApp({
      billing: 'subscribed',
      settings: { weatherEnabled: true },
      now: '2031-12-29T12:00Z',
    })
    const spies = [
      jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get'),
      jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts'),
      jest.spyOn(Intl.PluralRules.prototype, 'select'),
      jest.spyOn(Intl, 'getCanonicalLocales'),
    ]

    for (let day = 0; day < 5; day += 1) await spinDial(24)

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([])
  })

  test('makes no database write, the first time included', async () => {
    const { connection } = await launchApp({ settings: { spinTipShown: false } })
    const writeSpy = jest.spyOn(connection, 'runAsync')

    await spinDial(3)

    expect(writeSpy).not.toHaveBeenCalled()
  })
})

describe('a fling', () => {
  test('coasts on after the release', async () => {
    await launchApp({ billing: 'subscribed' })

    await spinDial(8, 3000)
    await advanceTime(3000)

    expect(getDialValue()).toContain('Saturday 10 April')
  })

  test('is stopped, not redirected, by a touch on the ring', async () => {
    await launchApp({ billing: 'subscribed' })
    await spinDial(1, 3000)

    await tapDial(6)

    expect(getDialValue()).toMatch(/^2\d:\d\d, Friday 9 April/)
  })

  test('stops a free user at 23:59 without the Paywall', async () => {
    await launchApp()

    await spinDial(8, 3000)
    await advanceTime(3000)

    expect(getDialValue()).toMatch(/^23:59, Friday 9 April/)
    expect(queryPaywall()).toBeNull()
  })
})

test.each([
  ['on the ring moves the sun there', 141, /^09:00/],
  ['in the middle does nothing', 30, /^15:20/],
])('a tap %s', async (_, radius, expectedValue) => {
  await launchApp()

  await tapDial(9, radius)

  expect(getDialValue()).toMatch(expectedValue)
})

test.each([
  ['increment', /^15:50/],
  ['decrement', /^14:50/],
])('a screen reader’s %s moves half an hour', async (actionName, expectedValue) => {
  await launchApp()

  await performAccessibilityAction(getDial(), actionName)

  expect(getDialValue()).toMatch(expectedValue)
})

test('a day chip keeps the time of day', async () => {
  await launchApp({ billing: 'subscribed' })

  await pressControl('Sunday 11 April')
  await finishGlide()

  expect(getDialValue()).toMatch(/^15:20, Sunday 11 April/)
})

test('a day chip pressed during a glide keeps the time of day', async () => {
  await launchApp({ billing: 'subscribed' })

  for (const name of ['Saturday 10 April', 'Monday 12 April', 'Sunday 11 April'])
    await pressControl(name)
  await finishGlide()

  expect(getDialValue()).toMatch(/^15:20, Sunday 11 April/)
})

test('a tap on the ring during a glide applies to the day that the glide leads to', async () => {
  await launchApp({ billing: 'subscribed' })
  await pressControl('Tuesday 13 April')

  await tapDial(18)

  expect(getDialValue()).toMatch(/^18:00, Tuesday 13 April/)
})

test('the last day chip stops at now + 120 h', async () => {
  await launchApp({ billing: 'subscribed' })
  await spinDial(5)

  await pressControl('Wednesday 14 April')
  await finishGlide()

  expect(getDialValue()).toMatch(/^15:20, Wednesday 14 April/)
})

test('Now returns the dial to the running clock', async () => {
  await launchApp()
  await spinDial(3)

  await pressControl('Now')
  await advanceTime(60_000)

  expect(getDialValue()).toMatch(/^15:21/)
})

test('the spin tip appears on the first launch only', async () => {
  const services = await launchApp({ settings: { spinTipShown: false } })
  expect(screen.getByText('Drag to spin the day')).toBeOnTheScreen()

  await restartApp(services)

  expect(screen.queryByText('Drag to spin the day')).toBeNull()
})
