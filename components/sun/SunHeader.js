import { useNavigation } from '@react-navigation/native'
import { Pressable, View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useSelectedDay } from '../../contexts/SelectionContext'
import { useSpin } from '../../contexts/SpinContext'
import { formatAdjacentDay, formatDate } from '../../utils/format/dates'
import { capitalizeText, joinLabel } from '../../utils/format/text'
import { getPlaceName } from '../../utils/placeRules'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'
import { WeatherSwitch } from '../weather/WeatherSwitch'
import { ZoneCaption } from './ZoneCaption'

// The date must stay on one line, or the dial would move during a drag.
const LONGEST_DATE_WIDTH = 250

export function SunHeader() {
  const navigation = useNavigation()
  const locale = useLocale()
  const { place, date } = useSelectedDay()
  const [today] = useSpin().days
  const { isNarrow, contentWidth } = useScreenMetrics()
  const name = getPlaceName(place, locale.t)
  const dateText = joinLabel(
    formatAdjacentDay(date, today.date, locale),
    formatDate(date, 'long', locale)
  )
  const fontSize = (name.length > 12 ? 21 : 26) - (isNarrow ? 2 : 0)

  return (
    <View className='px-4 pt-0.5'>
      <View className='flex-row items-center justify-between gap-2'>
        <Pressable
          role='button'
          aria-label={joinLabel(name, locale.t('sun.changePlace'))}
          onPress={() => navigation.navigate('Places')}
          className='min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60'
        >
          <Text variant='title' numberOfLines={1} className='shrink' size={fontSize}>
            {name}
          </Text>
          <Icon name='chevron-down' size={18} />
        </Pressable>
        <WeatherSwitch />
      </View>
      <Text
        variant='callout'
        color='skyMuted'
        className='-mt-0.5'
        numberOfLines={1}
        maxFontSizeMultiplier={contentWidth / LONGEST_DATE_WIDTH}
      >
        {capitalizeText(dateText)}
      </Text>
      <ZoneCaption />
    </View>
  )
}
