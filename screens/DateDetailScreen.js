import { useMemo } from 'react'
import { Banner } from '../components/Banner'
import { DayLengthCard } from '../components/dateDetail/DayLengthCard'
import { DayStats } from '../components/dateDetail/DayStats'
import { DayStepper } from '../components/dateDetail/DayStepper'
import { TimelineCard } from '../components/dateDetail/TimelineCard'
import { DetailLayout } from '../components/DetailLayout'
import { DarkSkyRow } from '../components/moon/DarkSkyRow'
import { MoonCard } from '../components/moon/MoonCard'
import { HourlyWeatherCard } from '../components/weather/HourlyWeatherCard'
import { useToday } from '../contexts/ClockContext'
import { useLocale } from '../contexts/LocaleContext'
import { usePlaces } from '../contexts/PlacesContext'
import { useSettings } from '../contexts/SettingsContext'
import { useWeather } from '../contexts/WeatherContext'
import { formatDateTitle, formatDayDistance } from '../utils/format/dates'
import { joinDetails, preventLineBreaks } from '../utils/format/text'
import { formatClockChange } from '../utils/format/zones'
import { buildPlaceDay } from '../utils/placeDay'
import { getShortPlaceName } from '../utils/placeRules'
import { describeHourlyWeather } from '../utils/weatherStats'

export function DateDetailScreen({ navigation, route }) {
  const { date } = route.params
  const { activePlace: place } = usePlaces()
  const locale = useLocale()
  const today = useToday(place.timeZone)
  const day = useMemo(() => buildPlaceDay(place, date), [date, place])
  const weather = describeHourlyWeather(day, useWeather().hours, useSettings().units, locale)
  const clockChange = formatClockChange(day, locale)
  const showDate = (nextDate) => navigation.setParams({ date: nextDate })

  return (
    <DetailLayout
      title={formatDateTitle(date, today, locale)}
      subtitle={joinDetails(
        getShortPlaceName(place, locale.t),
        preventLineBreaks(formatDayDistance(date, today, locale))
      )}
      actions={<DayStepper date={date} today={today} onChange={showDate} />}
    >
      <DayLengthCard day={day} />
      {clockChange && <Banner icon='time' message={clockChange} />}
      <DayStats day={day} />
      <TimelineCard day={day} />
      {weather && date >= today && (
        <HourlyWeatherCard key={date} weather={weather} timeZone={place.timeZone} />
      )}
      <MoonCard day={day}>
        <DarkSkyRow day={day} />
      </MoonCard>
    </DetailLayout>
  )
}
