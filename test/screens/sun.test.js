import { screen } from '@testing-library/react-native'
import { MINUTE_MS } from '../../astronomy/time'
import * as dialReadout from '../../utils/dialReadout'
import { advanceTime, launchApp, openTab, pressControl, reopenApp, runAction } from '../support/app'
import { finishGlide, getDialValue, spinDial } from '../support/dial'
import { CURRENT_LOCATION, KYOTO, LONGYEARBYEN, OSLO, REYKJAVIK, TROMSO } from '../support/places'
import { createPendingPromise } from '../support/promises'

afterEach(() => jest.restoreAllMocks())

test('the cards show the sun data for the present', async () => {
  await launchApp({ prepare: ({ fetch }) => fetch.mockImplementation(createPendingPromise) })

  for (const label of [
    'Sunrise, 06:19, 73° ENE',
    'Day length, 14h 0m, +5m 26s',
    'Sunset, 20:19, 287° WNW',
    'Elevation, 33.0°, Shadow 1.5× height',
    'Azimuth, 217°, South-west',
    /^Solar power, 43[12] W\/m².*Clear-sky estimate$/,
    /^UV index, 3 Moderate, 3 or more \d\d:\d\d–\d\d:\d\d, Clear-sky estimate$/,
    'Nautical twilight, 04:38–05:35, 21:04–22:02',
    'Sun path. The sun is highest at 13:19, at 37.7°.',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen()
  }
})

test.each([
  ['a sunset after midnight', REYKJAVIK, '2027-06-21', /^Sunset, 00:04 \+1/],
  ['the end of polar day', LONGYEARBYEN, '2027-06-21', 'Sunset, —, Next 25 Aug'],
  ['the end of polar night', LONGYEARBYEN, '2027-12-21', 'Sunrise, —, Next 16 Feb'],
  [
    'a golden hour across noon as one interval',
    TROMSO,
    '2027-12-21',
    /^Golden hour, [\d:]+–[\d:]+$/,
  ],
])('shows %s', async (_, place, date, expectedLabel) => {
  await launchApp({ places: [place], now: `${date}T10:00Z`, settings: { goldenHourEnabled: true } })

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
})

test('a place in another zone shows its own time and the zone label', async () => {
  await launchApp({ places: [KYOTO] })

  expect(getDialValue()).toMatch(/^22:20/)
  expect(screen.getByText('UTC+9 · 7h ahead')).toBeOnTheScreen()
})

test('the place name opens Places', async () => {
  await launchApp()

  await pressControl('Oslo, change place')

  expect(screen.getByLabelText('Places')).toBeSelected()
})

test('without a place, the screen asks for one', async () => {
  await launchApp({ places: [] })

  expect(screen.getByText('Add a place to begin')).toBeOnTheScreen()
})

test('launch waits on no network, store or location fix', async () => {
  await launchApp({
    places: [CURRENT_LOCATION],
    prepare({ fetch, billing, location }) {
      fetch.mockImplementation(createPendingPromise)
      billing.getEntitlement = createPendingPromise
      location.getPosition = createPendingPromise
    },
  })

  expect(getDialValue()).toMatch(/^15:20/)
})

describe('the clock', () => {
  test.each([
    ['midnight', '2027-04-09T23:59+02:00', /^00:00, Saturday 10 April/],
    ['a clock change', '2027-03-28T01:59+01:00', /^03:00, Sunday 28 March/],
  ])('is followed across %s', async (_, now, expectedValue) => {
    await launchApp({ now })

    await advanceTime(MINUTE_MS)

    expect(getDialValue()).toMatch(expectedValue)
  })

  test.each([
    [9, /^17:20/],
    [10, /^15:30/],
  ])(
    'after %d minutes in the background, a spun dial reads %s',
    async (minuteCount, expectedValue) => {
      const services = await launchApp()
      await spinDial(2)

      await reopenApp(services, minuteCount * MINUTE_MS)

      expect(getDialValue()).toMatch(expectedValue)
    }
  )

  test('is followed again after a change of place', async () => {
    await launchApp({ places: [OSLO, TROMSO], billing: 'subscribed' })
    await spinDial(2)

    await openTab('Places')
    await pressControl(/^Tromsø/)

    expect(getDialValue()).toMatch(/^15:20/)
  })

  test.each([
    ['once a minute when idle', true, 3],
    ['not at all in the background', false, 0],
  ])('renders the dial %s', async (_, isForeground, expectedCount) => {
    const { appState } = await launchApp()
    await runAction(() => appState.setForeground(isForeground))
    const renderSpy = jest.spyOn(dialReadout, 'describeDialReadout')

    for (let step = 0; step < 6; step += 1) await advanceTime(MINUTE_MS / 2)

    expect(renderSpy).toHaveBeenCalledTimes(expectedCount)
  })
})

describe('the light outlook', () => {
  const settings = { goldenHourEnabled: true }

  test('spins the dial to a tapped golden hour', async () => {
    await launchApp({ settings, billing: 'subscribed' })

    await pressControl(/^Sunday evening, 19:28–20:52, Overcast, 100% cloud · 19% rain$/)
    await finishGlide()

    expect(getDialValue()).toMatch(/^20:10, Sunday 11 April, Golden hour/)
  })

  test('shows a free user only today', async () => {
    await launchApp({ settings })

    expect(screen.getAllByRole('button', { name: /^\w+ (morning|evening),/ })).toHaveLength(1)
  })

  test('shows the times alone without a forecast', async () => {
    await launchApp({
      settings,
      prepare: ({ fetch }) => fetch.mockRejectedValue(new TypeError('offline')),
    })

    expect(screen.getByRole('button', { name: 'This evening, 19:24–20:46' })).toBeOnTheScreen()
  })
})
