import {
  estimateDailyEnergy,
  estimateSolarPower,
  estimateUvIndex,
} from '../../../astronomy/irradiance'
import { LONGYEARBYEN } from '../../support/places'

test.each([
  [90, 952.7],
  [30, 384.6],
  [0, 0],
  [-20, 0],
])('clear-sky power at %d° is %d W/m²', (elevationDeg, expectedPower) => {
  expect(estimateSolarPower(elevationDeg)).toBeCloseTo(expectedPower, 0)
})

test('full cloud cover leaves a quarter of the power', () => {
  expect(estimateSolarPower(90, 1)).toBeCloseTo(238.2, 1)
})

test.each([
  [90, 13],
  [60, 9],
  [30, 2],
  [-5, 0],
])('the UV estimate at %d° is %d', (elevationDeg, expectedIndex) => {
  expect(estimateUvIndex(elevationDeg)).toBe(expectedIndex)
})

test('daily energy at the pole in June is 24 hours at the power of 23.44°', () => {
  const energy = estimateDailyEnergy(
    { latitude: 90, longitude: 0 },
    Date.parse('2027-06-21T12:00Z')
  )

  expect(energy).toBeCloseTo((278 * 24) / 1000, 1)
})

test('daily energy is zero in polar night', () => {
  expect(estimateDailyEnergy(LONGYEARBYEN, Date.parse('2027-12-21T11:00Z'))).toBe(0)
})
