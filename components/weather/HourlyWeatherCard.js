import { useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { Icon } from '../Icon'
import { InfoCard } from '../InfoCard'
import { Text } from '../Text'
import { CONDITIONS_COLORS } from './conditionsColors'
import { WeatherCredit } from './WeatherCredit'

function HourColumn({ column }) {
  return (
    <View
      accessible
      aria-label={column.accessibilityLabel}
      className='min-w-14 items-center gap-1 px-1'
    >
      <Text variant='caption'>{column.time}</Text>
      <Icon
        name={column.icon ?? 'remove'}
        size={22}
        color={CONDITIONS_COLORS[column.conditions] ?? 'muted'}
      />
      <Text variant='subheading'>{column.temperature}</Text>
      <View className='flex-row items-center gap-0.5'>
        <Icon name='water' size={10} color='precipitation' />
        <Text variant='caption' color='precipitation'>
          {column.rainChance}
        </Text>
      </View>
      <Text variant='caption' color='wind'>
        {column.wind}
      </Text>
    </View>
  )
}

/** `weather` comes from describeHourlyWeather. */
export function HourlyWeatherCard({ weather, timeZone }) {
  const { t } = useLocale()
  const scrollRef = useRef(null)

  function scrollToFirstLight(contentWidth) {
    const x = (contentWidth * weather.firstLightIndex) / weather.columns.length
    scrollRef.current?.scrollTo({ x, animated: false })
  }

  return (
    <InfoCard title={t('weather.title')} note={weather.range}>
      {weather.coverageNote && (
        <Text variant='secondary' color='sunrise' className='mb-2'>
          {weather.coverageNote}
        </Text>
      )}
      <View className='-mx-4 -mb-3'>
        <ScrollView
          ref={scrollRef}
          horizontal
          onContentSizeChange={scrollToFirstLight}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: 6 }}
        >
          {weather.columns.map((column) => (
            <HourColumn key={column.startMs} column={column} />
          ))}
        </ScrollView>
        <WeatherCredit timeZone={timeZone} />
      </View>
    </InfoCard>
  )
}
