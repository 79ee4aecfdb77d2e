import { formatCoordinates, parseCoordinates } from '../utils/coordinateParser'
import { CodedError } from '../utils/errors'
import { MAX_QUERY_LENGTH } from '../utils/placeRules'
import { findNearbyTowns, findNearestTown } from '../utils/towns/nearbyTowns'
import { searchTowns } from '../utils/towns/townSearch'

const TOWN_ZONE_RADIUS_KM = 5
const NEARBY_RADIUS_KM = 50
const WEST_LETTERS = { en: 'W', fr: 'O', es: 'O' }

// Top-level imports would evaluate these tables at every launch, headless ones included.
const loadTownData = () => require('../assets/data/towns.json')
const lookUpZone = ({ latitude, longitude }) => require('tz-lookup')(latitude, longitude)

function getCountryName(town, language) {
  return loadTownData().countries[town.countryCode].names[language]
}

function describeTown(town, language) {
  const { name, region, latitude, longitude, timeZone } = town
  return { name, region, country: getCountryName(town, language), latitude, longitude, timeZone }
}

/** `region` holds the nearest town. tz-lookup is coarse at borders, so a close town's zone wins. */
function describeCoordinates({ latitude, longitude }, language) {
  const center = { latitude, longitude }
  const nearestTown = findNearestTown(loadTownData(), center, NEARBY_RADIUS_KM)
  const isInTown = nearestTown !== null && nearestTown.distanceKm <= TOWN_ZONE_RADIUS_KM
  return {
    name: formatCoordinates(center, WEST_LETTERS[language]),
    region: nearestTown?.name ?? '',
    country: nearestTown ? getCountryName(nearestTown, language) : '',
    latitude,
    longitude,
    timeZone: isInTown ? nearestTown.timeZone : lookUpZone(center),
  }
}

/** Offline search over the bundled GeoNames towns. */
export function createPlaceSearch() {
  return {
    /** Accepts a town name or typed coordinates. Rejects with a CodedError for invalid input. */
    async searchPlaces(query, language = 'en') {
      if (query.length > MAX_QUERY_LENGTH) {
        const message = `query length must be at most ${MAX_QUERY_LENGTH}, received ${query.length}`
        throw new CodedError('queryTooLong', message)
      }
      const coordinates = parseCoordinates(query, WEST_LETTERS[language])
      if (coordinates) return [describeCoordinates(coordinates, language)]
      return searchTowns(loadTownData(), query).map((town) => describeTown(town, language))
    },

    /** A coarse fix can cross a zone border, so the device's zone wins if it is used nearby. */
    async describePosition(position, deviceTimeZone, language = 'en') {
      const result = describeCoordinates(position, language)
      const usesDeviceZone =
        result.timeZone === deviceTimeZone ||
        findNearbyTowns(loadTownData(), position, NEARBY_RADIUS_KM).some(
          (town) => town.timeZone === deviceTimeZone
        )
      return usesDeviceZone ? { ...result, timeZone: deviceTimeZone } : result
    },
  }
}
