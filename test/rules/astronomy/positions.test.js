import { applyRefraction } from '../../../astronomy/horizon'
import { computeMoonPosition } from '../../../astronomy/moonPosition'
import { computeSeasonEvents } from '../../../astronomy/seasons'
import { computeShadowRatio, computeSunPosition } from '../../../astronomy/sunPosition'

const BODIES = {
  sun: { computePosition: computeSunPosition, toleranceDeg: 0.01 },
  moon: { computePosition: computeMoonPosition, toleranceDeg: 0.05 },
}

// Azimuth and refracted topocentric elevation from JPL Horizons.
test.each([
  ['sun', '2026-03-20T06:00Z', 78.22334, 15.64689, 103.5197, 2.8857],
  ['sun', '2026-12-21T12:00Z', 50.45466, 30.5238, 208.8036, 11.2638],
  ['sun', '2026-07-06T06:00Z', -37.814, 144.96332, 310.6414, 11.2847],
  ['moon', '2026-01-25T00:00Z', 78.22334, 15.64689, 304.485, 3.4404],
  ['moon', '2026-01-25T18:00Z', 64.13548, -21.89541, 163.1783, 39.503],
  ['moon', '2026-01-03T00:00Z', -12.04318, -77.02824, 58.6221, 8.8518],
  ['moon', '2026-09-23T18:00Z', -77.846, 166.676, 245.9688, 8.0073],
])(
  'the %s at %s from %d, %d matches JPL',
  (body, time, latitude, longitude, azimuthDeg, elevationDeg) => {
    const { computePosition, toleranceDeg } = BODIES[body]

    const position = computePosition({ latitude, longitude }, Date.parse(time))

    expect(Math.abs(position.azimuthDeg - azimuthDeg)).toBeLessThan(toleranceDeg)
    expect(Math.abs(applyRefraction(position.elevationDeg) - elevationDeg)).toBeLessThan(
      toleranceDeg
    )
  }
)

// Instants from the US Naval Observatory.
test.each([
  ['marchEquinox', '2027-03-20T20:25Z'],
  ['juneSolstice', '2027-06-21T14:11Z'],
  ['septemberEquinox', '2026-09-23T00:05Z'],
  ['decemberSolstice', '2035-12-22T01:31Z'],
])('the %s is within 5 minutes of %s', (name, time) => {
  const events = computeSeasonEvents(new Date(time).getUTCFullYear())

  const { timeMs } = events.find((event) => event.name === name)
  expect(Math.abs(timeMs - Date.parse(time))).toBeLessThan(300_000)
})

test('a shadow is as long as its object at 45°', () => {
  expect(computeShadowRatio(45)).toBeCloseTo(1)
})

test('there is no shadow with the sun below the horizon', () => {
  expect(computeShadowRatio(-1)).toBeNull()
})
