import * as Location from 'expo-location'
import { createLocation } from '../../services/location'
import { createPendingPromise } from '../support/promises'

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}))

const getFix = async () => ({ coords: { latitude: 59.9, longitude: 10.7, altitude: 20 } })

test.each([
  ['there is no recent position', async () => null, getFix],
  ['the recent position hangs', createPendingPromise, getFix],
  ['the current position hangs', getFix, createPendingPromise],
])('a position is found when %s', async (_, getLastKnown, getCurrent) => {
  Location.getLastKnownPositionAsync.mockImplementation(getLastKnown)
  Location.getCurrentPositionAsync.mockImplementation(getCurrent)

  expect(await createLocation().getPosition()).toEqual({ latitude: 59.9, longitude: 10.7 })
})

test('disabled location services reject as locationOff', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false)

  await expect(createLocation().getPosition()).rejects.toMatchObject({ code: 'locationOff' })
})
