import { View } from 'react-native'
import { useLinks } from '../../contexts/useLinks'
import { InfoCard } from '../InfoCard'
import { Text } from '../Text'
import { TextButton } from '../TextButton'
import { OPEN_METEO_URL } from '../weather/WeatherCredit'

const CC_BY = { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' }

/** Keyed by section. The labels are proper names, which are the same in every language. */
const SECTION_LINKS = {
  forecasts: [{ label: 'open-meteo.com/en/terms', url: `${OPEN_METEO_URL}en/terms` }],
  weatherData: [{ label: 'Open-Meteo.com', url: OPEN_METEO_URL }, CC_BY],
  townData: [{ label: 'GeoNames.org', url: 'https://www.geonames.org/' }, CC_BY],
  zoneData: [{ label: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' }],
  typeface: [{ label: 'SIL Open Font License', url: 'https://openfontlicense.org/' }],
}

export function LegalSection({ name, title, body }) {
  const { openUrl } = useLinks()
  return (
    <InfoCard>
      <Text variant='subheading' role='heading'>
        {title}
      </Text>
      <Text variant='callout' color='muted' className='mt-1' style={{ lineHeight: 21 }}>
        {body}
      </Text>
      {name in SECTION_LINKS && (
        <View className='-mb-2.5 flex-row flex-wrap gap-x-5'>
          {SECTION_LINKS[name].map(({ label, url }) => (
            <TextButton
              key={url}
              role='link'
              color='sunrise'
              label={label}
              onPress={() => openUrl(url)}
            />
          ))}
        </View>
      )}
    </InfoCard>
  )
}
