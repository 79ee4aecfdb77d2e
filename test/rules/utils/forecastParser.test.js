import fc from 'fast-check'
import { parseForecast } from '../../../utils/forecastParser'
import { buildForecastBody } from '../../support/forecasts'
import { checkProperty } from '../../support/properties'

const createBody = () => buildForecastBody(Date.parse('2027-04-09T13:20Z'))
const INVALID_FORECAST = expect.objectContaining({ code: 'invalidForecast' })

test('a null stays null', () => {
  const body = createBody()
  body.hourly.temperature_2m[3] = null

  expect(parseForecast(body)[3].temperatureC).toBeNull()
})

test('the last hour has no rain or UV, which would come from the row after it', () => {
  expect(parseForecast(createBody()).at(-1)).toMatchObject({ precipitationMm: null, uvIndex: null })
})

test('a body of nothing but nulls is refused', () => {
  const body = createBody()
  for (const [name, values] of Object.entries(body.hourly)) if (name !== 'time') values.fill(null)

  expect(() => parseForecast(body)).toThrow(INVALID_FORECAST)
})

test('local time labels are refused', () => {
  const body = createBody()
  body.hourly.time = body.hourly.time.map(() => '2027-04-09T14:00')

  expect(() => parseForecast(body)).toThrow(INVALID_FORECAST)
})

test('arbitrary JSON is refused as an invalid forecast', () =>
  checkProperty(fc.jsonValue(), (body) => {
    expect(() => parseForecast(body)).toThrow(INVALID_FORECAST)
  }))

test('any cell that is neither a number nor null is refused', () => {
  const anyColumn = fc.constantFrom(...Object.keys(createBody().hourly))
  const anyValue = fc.jsonValue().filter((value) => value !== null && typeof value !== 'number')

  return checkProperty(fc.tuple(anyColumn, fc.nat(147), anyValue), ([name, rowIndex, value]) => {
    const body = createBody()
    body.hourly[name][rowIndex] = value

    expect(() => parseForecast(body)).toThrow(INVALID_FORECAST)
  })
})
