import { screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { launchApp, openTab, pressControl } from '../support/app'
import { fireGesture } from '../support/dial'
import { KYOTO, LONGYEARBYEN } from '../support/places'

async function openCalendar(options) {
  await launchApp({ billing: 'subscribed', ...options })
  await openTab('Calendar')
}

async function openDate(name, options) {
  await openCalendar(options)
  await pressControl(new RegExp(`^${name},`))
}

describe('the calendar', () => {
  test('marks today in the zone of the place', async () => {
    await openCalendar({ places: [KYOTO], now: '2027-04-09T20:00Z' })

    expect(screen.getByLabelText(/^Saturday 10 April, .*, today$/)).toBeOnTheScreen()
  })

  test.each([
    [-250, 'May 2027'],
    [250, 'March 2027'],
    [-40, 'April 2027'],
  ])('shows, after a swipe of %d points, %s', async (translationX, expectedTitle) => {
    await openCalendar()

    await fireGesture(
      'month-pan',
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationX, velocityX: 0 }))
    )

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
  })

  test.each([
    ['December', 'Next month', 'December 2028'],
    ['January', 'Previous month', 'January 2026'],
  ])('stops at the %s end of the three years', async (month, arrow, expectedTitle) => {
    await openCalendar()

    for (const name of [month, arrow, month]) await pressControl(name)

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
    expect(screen.getByLabelText(arrow)).toBeDisabled()
  })

  test('returns to today', async () => {
    await openCalendar()
    await pressControl('Next month')

    await pressControl('Back to today')

    expect(screen.getByText('April 2027')).toBeOnTheScreen()
  })

  test('mounts only the visible month and its neighbours', async () => {
    await openCalendar()

    await pressControl('Next month')

    const firstDays = screen.getAllByLabelText(/^\w+day 1 /, { hidden: true })
    expect(firstDays.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual([
      'Thursday 1 April',
      'Saturday 1 May',
      'Tuesday 1 June',
    ])
  })
})

describe('Date Detail', () => {
  test('shows the light of the whole date', async () => {
    await openDate('Sunday 11 April')

    expect(screen.getByText('+5m 25s from Saturday')).toBeOnTheScreen()
    for (const label of [
      'Astronomical dawn, 03:16',
      'Civil dawn, 05:29, Blue hour begins',
      'Blue hour ends, 05:46',
      'Solar noon, 13:18, 38.4°',
      'Peak UV, 4, Moderate',
      /^Solar energy, (3\.9|4\.0), kWh\/m²$/,
      /^Moonrise, \d\d:\d\d$/,
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen()
    }
  })

  test('offers the golden hour switch inline', async () => {
    await openDate('Sunday 11 April')

    await pressControl(/^Golden hour/, 'switch')

    expect(screen.getByLabelText('Golden hour begins, 05:46, Blue hour ends')).toBeOnTheScreen()
  })

  test('steps to the next day', async () => {
    await openDate('Friday 30 April')

    await pressControl('Next day')

    expect(screen.getByText('Saturday 1 May')).toBeOnTheScreen()
  })

  test.each([
    ['Sunday 11 April', 24],
    ['Wednesday 14 April', 18],
    ['Friday 16 April', 0],
  ])('shows on %s %d hours of weather', async (name, expectedCount) => {
    await openDate(name)

    expect(screen.queryAllByLabelText(/^\d\d:00, Overcast/)).toHaveLength(expectedCount)
  })

  test('says when the forecast covers only part of the day', async () => {
    await openDate('Wednesday 14 April')

    expect(
      screen.getByText('The forecast covers only part of this day: 00:00–18:00')
    ).toBeOnTheScreen()
  })

  test('lists the twilights of a polar night', async () => {
    await openDate('Tuesday 21 December', { places: [LONGYEARBYEN], now: '2027-12-01T12:00Z' })

    for (const text of ['Sun down all day', '0h', 'Nautical dawn']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
  })
})
