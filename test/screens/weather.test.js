import { screen } from '@testing-library/react-native'
import { MINUTE_MS } from '../../astronomy/time'
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  reopenApp,
  restartApp,
  runAction,
} from '../support/app'
import { spinDial } from '../support/dial'
import { buildForecastBody, createResponse } from '../support/forecasts'
import { CURRENT_LOCATION, KYOTO, OSLO } from '../support/places'
import { createDeferred, createPendingPromise } from '../support/promises'
import { DEFAULT_NOW } from '../support/testServices'

const BODY = buildForecastBody(Date.parse(DEFAULT_NOW))

const launchWithWeather = (options) => launchApp({ settings: { weatherEnabled: true }, ...options })
const disconnectNetwork = ({ fetch }) =>
  fetch.mockRejectedValue(new TypeError('Network request failed'))
const queryTemperature = () => screen.queryByLabelText(/^Temp, \d+°/)

test.each([
  ['00:00 today', -30],
  ['now + 120 h', 130],
])('there are values at %s', async (_, hourCount) => {
  await launchWithWeather({ billing: 'subscribed' })

  await spinDial(hourCount)

  expect(screen.getByLabelText(/^Precip, \d\.\d mm/)).toBeOnTheScreen()
})

test('UV and solar power use the forecast with the switch off', async () => {
  await launchApp()

  expect(
    screen.getByLabelText('UV index, 6 High, 3 or more 11:00–16:00, Forecast')
  ).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Solar power, 108 W\/m².*With forecast cloud$/)).toBeOnTheScreen()
})

test('units follow the device until the user chooses', async () => {
  await launchWithWeather({ device: { defaultUnits: 'imperial' } })

  expect(screen.getByLabelText(/^Temp, 55°/)).toBeOnTheScreen()
})

test('the credit links to Open-Meteo', async () => {
  const { links } = await launchWithWeather()

  await pressControl('Weather data by Open-Meteo.com', 'link')

  expect(links.openUrl).toHaveBeenCalledWith('https://open-meteo.com/')
})

describe('the cache', () => {
  test('shows at launch without a request while it is fresh', async () => {
    const { fetch } = await restartApp(await launchWithWeather(), { now: '2027-04-09T13:49Z' })

    expect(queryTemperature()).toBeOnTheScreen()
    expect(fetch).not.toHaveBeenCalled()
  })

  test.each([
    [29, 1],
    [31, 2],
  ])('after %d minutes there have been %d requests', async (minuteCount, expectedCount) => {
    const { fetch } = await launchWithWeather()

    await advanceTime(minuteCount * MINUTE_MS)

    expect(fetch).toHaveBeenCalledTimes(expectedCount)
  })

  test('refreshes once on return from two hours in the background', async () => {
    const services = await launchWithWeather()

    await reopenApp(services, 120 * MINUTE_MS)

    expect(services.fetch).toHaveBeenCalledTimes(2)
    expect(screen.getByText('Updated 17:20')).toBeOnTheScreen()
  })

  test('names its day when that is not today', async () => {
    await restartApp(await launchWithWeather(), {
      now: '2027-04-10T07:00Z',
      prepare: disconnectNetwork,
    })

    expect(screen.getByText('Updated yesterday 15:20')).toBeOnTheScreen()
  })

  test('is unusable once all its hours are past', async () => {
    await restartApp(await launchWithWeather(), {
      now: '2027-04-16T07:00Z',
      prepare: disconnectNetwork,
    })

    expect(screen.getByRole('switch', { name: 'Weather unavailable' })).toBeOnTheScreen()
  })

  test.each([
    ['a truncated body', createResponse(JSON.stringify(BODY).slice(0, 900))],
    ['a captive portal', createResponse('<!doctype html><title>Sign in</title>')],
    ['an error body', createResponse({ error: true, reason: 'No data' })],
    ['status 503', createResponse({ error: true, reason: 'Overloaded' }, 503)],
    ['arrays of unequal length', createResponse({ hourly: { ...BODY.hourly, uv_index: [1] } })],
  ])('survives %s', async (_, response) => {
    const { fetch, storage } = await launchWithWeather()
    const { forecast } = storage.getState()
    fetch.mockResolvedValue(response)

    await advanceTime(31 * MINUTE_MS)

    expect(fetch).toHaveBeenCalledTimes(2)
    expect(storage.getState().forecast).toEqual(forecast)
  })
})

test('a retry after "Weather unavailable" loads the forecast', async () => {
  await launchWithWeather({
    prepare: ({ fetch }) => fetch.mockRejectedValueOnce(new TypeError('offline')),
  })
  expect(screen.getByText('Weather unavailable')).toBeOnTheScreen()

  await pressControl('Try again')

  expect(queryTemperature()).toBeOnTheScreen()
})

test.each([
  [59, 1],
  [60, 2],
  [900, 4],
])('%d s after a 429 there have been %d requests', async (elapsedSec, expectedCount) => {
  const prepare = ({ fetch }) => fetch.mockResolvedValue(createResponse({ error: true }, 429))
  const { fetch } = await launchWithWeather({ prepare })

  await advanceTime(elapsedSec * 1000)

  expect(fetch).toHaveBeenCalledTimes(expectedCount)
})

test('a slow reply for one place never shows under another', async () => {
  const osloReply = createDeferred()
  await launchWithWeather({
    places: [OSLO, KYOTO],
    billing: 'subscribed',
    prepare: ({ fetch }) =>
      fetch.mockImplementation(createPendingPromise).mockReturnValueOnce(osloReply.promise),
  })
  await openTab('Places')
  await pressControl(/^Kyoto/)

  await runAction(() => osloReply.resolve(createResponse(BODY)))

  expect(screen.getByText('Getting the forecast…')).toBeOnTheScreen()
})

test.each([
  [22, true],
  [28, false],
])(
  'after a move of %d km, the old forecast shows during the refetch: %s',
  async (distanceKm, expected) => {
    const services = await launchWithWeather({ places: [CURRENT_LOCATION] })
    services.fetch.mockImplementation(createPendingPromise)
    services.location.getPosition = async () => ({
      latitude: OSLO.latitude + distanceKm / 111.2,
      longitude: OSLO.longitude,
    })

    await reopenApp(services)

    expect(services.fetch).toHaveBeenCalledTimes(2)
    expect(queryTemperature() !== null).toBe(expected)
  }
)
