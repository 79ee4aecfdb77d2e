import { getTemperatureColor } from '../../../theme/temperatureScale'
import { DEFAULT_THEME } from '../../../theme/themes'
import { createRange } from '../../../utils/collections'
import { RINGS } from '../../../utils/dialGeometry'
import { buildPlaceDay } from '../../../utils/placeDay'
import { buildWeatherRings } from '../../../utils/weatherRings'
import { buildWeatherHours } from '../../support/forecasts'
import { DELHI, KATHMANDU, OSLO } from '../../support/places'

function buildRings(place, date, getValues) {
  const day = buildPlaceDay(place, date)
  return buildWeatherRings(day, buildWeatherHours(day.startMs, getValues))
}

/** The dial angle at which each subpath starts. */
function listStartAngles(path) {
  return [...path.matchAll(/M(-?[\d.]+) (-?[\d.]+)/g)].map(
    ([, x, y]) => ((Math.atan2(-x, y) * 180) / Math.PI + 360) % 360
  )
}

/** The distance from the center to the first point of an SVG path. */
function measureStartRadius(path) {
  return Math.hypot(
    ...path
      .match(/-?[\d.]+/g)
      .slice(0, 2)
      .map(Number)
  )
}

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s has %d equal segments', (date, hourCount) => {
  const expectedDeg = createRange(hourCount).map((hour) =>
    expect.closeTo((hour * 360) / hourCount, 1)
  )

  expect(listStartAngles(buildRings(OSLO, date).temperatureBands[0].areaPath)).toEqual(expectedDeg)
})

test.each([
  [DELHI, 7.5],
  [KATHMANDU, 11.25],
])('a fractional zone starts the day with part of an hour (%#)', (place, expectedEndDeg) => {
  const [{ areaPath }] = buildRings(place, '2027-04-09').temperatureBands

  expect(listStartAngles(areaPath)[1]).toBeCloseTo(expectedEndDeg, 1)
})

test('a missing hour leaves a gap in every ring', () => {
  const gap = { temperatureC: null, precipitationMm: null, windSpeedMs: null, humidity: null }
  const gapMs = Date.parse('2027-04-09T10:00Z')

  const rings = buildRings(OSLO, '2027-04-09', (timeMs) => timeMs === gapMs && gap)

  expect(rings.temperatureBands[0].areaPath.match(/M/g)).toHaveLength(23)
  expect(rings.humidityBands[0].path.match(/M/g)).toHaveLength(23)
  expect(rings.precipitation.baselinePath.match(/M/g)).toHaveLength(23)
  expect(rings.wind.linePath.match(/M/g)).toHaveLength(2)
})

test('a downpour and a storm stay inside their rings', () => {
  const rings = buildRings(OSLO, '2027-04-09', () => ({ precipitationMm: 90, windSpeedMs: 50 }))

  expect(measureStartRadius(rings.precipitation.barsPath)).toBeCloseTo(RINGS.precipitation.outer, 1)
  expect(measureStartRadius(rings.wind.linePath)).toBeCloseTo(RINGS.wind.outer, 1)
})

test('drizzle draws a visible bar', () => {
  const { precipitation } = buildRings(OSLO, '2027-04-09', () => ({ precipitationMm: 0.1 }))

  expect(measureStartRadius(precipitation.barsPath)).toBeGreaterThan(RINGS.precipitation.inner + 2)
})

test('every step of 5 °C from −40 to 45 has its own color', () => {
  const colors = Array.from({ length: 18 }, (_, step) =>
    getTemperatureColor(DEFAULT_THEME.colors, step * 5 - 40)
  )

  expect(new Set(colors).size).toBe(18)
})
