function definePlace(name, subtitle, latitude, longitude, timeZone) {
  return { id: name, name, subtitle, latitude, longitude, timeZone, isCurrentLocation: false }
}

export const OSLO = definePlace('Oslo', 'Norway', 59.9127, 10.7461, 'Europe/Oslo')
export const KYOTO = definePlace('Kyoto', 'Japan', 35.0211, 135.7538, 'Asia/Tokyo')
export const NEW_YORK = definePlace(
  'New York',
  'United States',
  40.7143,
  -74.006,
  'America/New_York'
)
export const SYDNEY = definePlace('Sydney', 'Australia', -33.8679, 151.2073, 'Australia/Sydney')
export const SINGAPORE = definePlace('Singapore', '', 1.2897, 103.8501, 'Asia/Singapore')
export const KATHMANDU = definePlace('Kathmandu', 'Nepal', 27.7017, 85.3206, 'Asia/Kathmandu')
export const DELHI = definePlace('Delhi', 'India', 28.6519, 77.2315, 'Asia/Kolkata')
export const REYKJAVIK = definePlace(
  'Reykjavík',
  'Iceland',
  64.1355,
  -21.8954,
  'Atlantic/Reykjavik'
)
export const TROMSO = definePlace('Tromsø', 'Norway', 69.6489, 18.9551, 'Europe/Oslo')
export const LONGYEARBYEN = definePlace('Longyearbyen', '', 78.2233, 15.6469, 'Arctic/Longyearbyen')

export const CURRENT_LOCATION = {
  ...OSLO,
  id: 'current',
  name: 'Current location',
  isCurrentLocation: true,
}
