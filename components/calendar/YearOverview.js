import { useMemo } from 'react'
import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { formatDate, formatDayDistance } from '../../utils/format/dates'
import { capitalizeText } from '../../utils/format/text'
import { formatTime } from '../../utils/format/times'
import { findNextSeason } from '../../utils/seasonDates'
import { buildYearChart } from '../../utils/yearChart'
import { InfoCard } from '../InfoCard'
import { ListGroup } from '../ListGroup'
import { NavigationItem } from '../ListItem'
import { YearChart } from './YearChart'

const EXTREME_ICONS = {
  longestDay: { icon: 'sunny', iconColor: 'sunrise' },
  shortestDay: { icon: 'moon', iconColor: 'sunset' },
  earliestSunrise: { icon: 'arrow-up', iconColor: 'sunrise' },
  latestSunset: { icon: 'arrow-down', iconColor: 'sunset' },
}

/** The chart of the visible year, the next solstice or equinox, and the year's extremes. */
export function YearOverview({ place, today, paging, onMonthChange, onDatePress }) {
  const locale = useLocale()
  const { t } = locale
  const { year, month } = paging.yearMonth
  const chart = useMemo(() => buildYearChart(place, year, locale), [locale, place, year])
  const season = findNextSeason(today, place.timeZone)
  const distance = formatDayDistance(season.date, today, locale)
  const seasonTime = t('date.dayAtTime', {
    day: formatDate(season.date, 'withYear', locale),
    time: formatTime(season.timeMs, place.timeZone, locale),
  })
  const [longest, shortest] = chart.extremes

  function showMonth(targetMonth) {
    paging.setMonthIndex(paging.monthIndex + targetMonth - month)
    onMonthChange()
  }

  return (
    <View className='gap-2.5'>
      <InfoCard
        title={t('calendar.yearTitle', { year })}
        note={t(`calendar.upcoming.${season.type}`, { distance })}
      >
        <YearChart
          chart={chart}
          summary={t('calendar.yearSummary', {
            year,
            longest: longest.value,
            shortest: shortest.value,
          })}
          today={today}
          month={month}
          onMonthPress={showMonth}
        />
      </InfoCard>
      <ListGroup>
        <NavigationItem
          icon='star'
          iconColor='temperature'
          title={t(`seasons.${season.name}`)}
          subtitle={capitalizeText(seasonTime)}
          onPress={() => onDatePress(season.date)}
        />
        {chart.extremes.map(({ name, date, dates, value }) => (
          <NavigationItem
            key={name}
            {...EXTREME_ICONS[name]}
            title={t(`calendar.${name}`)}
            subtitle={dates}
            value={value}
            onPress={() => onDatePress(date)}
          />
        ))}
      </ListGroup>
    </View>
  )
}
