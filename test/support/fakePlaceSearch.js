import { KYOTO, NEW_YORK, OSLO } from './places'

export function convertPlaceToResult({ name, subtitle, latitude, longitude, timeZone }) {
  return { name, region: '', country: subtitle, latitude, longitude, timeZone }
}

export function createFakePlaceSearch() {
  const results = [OSLO, KYOTO, NEW_YORK].map(convertPlaceToResult)
  return {
    searchPlaces: jest.fn(async (query) =>
      results.filter(({ name }) => name.toLowerCase().startsWith(query.toLowerCase()))
    ),
    describePosition: jest.fn(async (position) => ({ ...results[0], ...position })),
  }
}
