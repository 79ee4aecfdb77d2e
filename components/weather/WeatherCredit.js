import { View } from 'react-native'
import { useNowMs } from '../../contexts/ClockContext'
import { useLocale } from '../../contexts/LocaleContext'
import { useLinks } from '../../contexts/useLinks'
import { useWeather } from '../../contexts/WeatherContext'
import { formatUpdateTime } from '../../utils/weatherStats'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { TextButton } from '../TextButton'

export const OPEN_METEO_URL = 'https://open-meteo.com/'

/** The forecast's age, and the link that its licence requires beside weather data. */
export function WeatherCredit({ timeZone }) {
  const locale = useLocale()
  const { openUrl } = useLinks()
  const { status, fetchedAt } = useWeather()
  const isStale = status === 'stale'
  return (
    <View className='flex-row flex-wrap items-start justify-between gap-x-3 px-4 pt-3.5'>
      <View className='max-w-full flex-row items-center gap-1.5'>
        {isStale && <Icon name='cloud-offline' size={14} color='sunrise' />}
        <Text variant='caption' color={isStale ? 'sunrise' : 'muted'} className='shrink'>
          {formatUpdateTime(fetchedAt, useNowMs(), timeZone, locale)}
        </Text>
      </View>
      <View className='-mt-3.5 max-w-full'>
        <TextButton
          role='link'
          variant='caption'
          label={locale.t('weather.credit')}
          onPress={() => openUrl(OPEN_METEO_URL)}
        />
      </View>
    </View>
  )
}
