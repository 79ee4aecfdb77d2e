import { once } from 'node:events'
import { createServer } from 'node:http'
import { createWeatherClient } from '../../services/weatherClient'
import { buildForecastBody } from '../support/forecasts'
import { OSLO } from '../support/places'
import { createPendingPromise } from '../support/promises'

const BODY = buildForecastBody(Date.parse('2027-04-09T13:20Z'))
const BODY_TEXT = JSON.stringify(BODY)

describe('against a local HTTP server', () => {
  let server

  async function startServer(respond, apiKey) {
    const requestUrls = []
    server = createServer((request, response) => {
      requestUrls.push(new URL(request.url, 'http://localhost'))
      respond(response)
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')
    const origin = `http://127.0.0.1:${server.address().port}`
    return { client: createWeatherClient({ fetch, origin, apiKey }), requestUrls }
  }

  const createResponder = (status, text) => (response) => response.writeHead(status).end(text)

  afterEach(() => {
    server.closeAllConnections()
    server.close()
  })

  test('the request holds rounded coordinates and nothing else about the user', async () => {
    const { client, requestUrls } = await startServer(createResponder(200, BODY_TEXT))

    await client.fetchForecast(OSLO)

    expect(requestUrls[0].pathname).toBe('/v1/forecast')
    expect(Object.fromEntries(requestUrls[0].searchParams)).toEqual({
      latitude: '59.91',
      longitude: '10.75',
      hourly:
        'temperature_2m,precipitation,precipitation_probability,wind_speed_10m,' +
        'relative_humidity_2m,uv_index,cloud_cover',
      wind_speed_unit: 'ms',
      timezone: 'GMT',
      timeformat: 'unixtime',
      past_hours: '25',
      forecast_hours: '123',
    })
  })

  test('a configured key is sent as one parameter', async () => {
    const { client, requestUrls } = await startServer(createResponder(200, BODY_TEXT), 'a&b=c')

    await client.fetchForecast(OSLO)

    expect(requestUrls[0].searchParams.get('apikey')).toBe('a&b=c')
  })

  test('an hour takes its rain and UV from the following row', async () => {
    const { client } = await startServer(createResponder(200, BODY_TEXT))

    const hours = await client.fetchForecast(OSLO)

    expect(hours).toContainEqual({
      time: Date.parse('2027-04-09T14:00Z'),
      temperatureC: 14,
      precipitationMm: 1.5,
      precipitationProbability: 15,
      windSpeedMs: 7,
      humidity: 64,
      uvIndex: 0,
      cloudCover: 100,
    })
  })

  test('concurrent calls for one place share a request', async () => {
    const { client, requestUrls } = await startServer(createResponder(200, BODY_TEXT))

    await Promise.all([client.fetchForecast(OSLO), client.fetchForecast(OSLO)])

    expect(requestUrls).toHaveLength(1)
  })

  test('status 429 rejects as rateLimited', async () => {
    const { client } = await startServer(createResponder(429, '{"error":true,"reason":"Minutely"}'))

    await expect(client.fetchForecast(OSLO)).rejects.toMatchObject({ code: 'rateLimited' })
  })

  test('a connection that drops during the body rejects', async () => {
    const { client } = await startServer((response) =>
      response.write(BODY_TEXT.slice(0, 500), () => response.destroy())
    )

    await expect(client.fetchForecast(OSLO)).rejects.toThrow('terminated')
  })
})

test('a request is aborted after 10 s', async () => {
  jest.useFakeTimers()
  const fetch = jest.fn(createPendingPromise)
  const outcome = createWeatherClient({ fetch })
    .fetchForecast(OSLO)
    .catch((error) => error)

  await jest.advanceTimersByTimeAsync(10_000)

  expect(await outcome).toMatchObject({ code: 'timeout' })
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true)
})
