import { createElement, useEffect, useMemo, useState } from 'react'
import { useSelectedDay } from '../../contexts/SelectionContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useWeather } from '../../contexts/WeatherContext'
import { CardStack } from '../CardStack'
import { MoonCard } from '../moon/MoonCard'
import { WeatherCredit } from '../weather/WeatherCredit'
import { WeatherValuesCard } from '../weather/WeatherValuesCard'
import { LightOutlookCard } from './LightOutlookCard'
import { SunPathCard } from './SunPathCard'
import { SunReadings } from './SunReadings'
import { SunTimesCard } from './SunTimesCard'
import { TwilightCard } from './TwilightCard'

const SETTLE_MS = 150

function SelectedSunTimes() {
  return <SunTimesCard day={useSelectedDay()} />
}

/** A card below the fold, which follows the selected day once it has stopped changing. */
function SettledDayCard({ Component }) {
  const selectedDay = useSelectedDay()
  const [day, setDay] = useState(selectedDay)
  useEffect(() => {
    const timer = setTimeout(() => setDay(selectedDay), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [selectedDay])
  return useMemo(() => createElement(Component, { day }), [Component, day])
}

export function SunCards({ place, onDialMove }) {
  const { weatherEnabled, goldenHourEnabled } = useSettings()
  const hasForecast = useWeather().hours.length > 0
  return (
    <CardStack>
      {weatherEnabled && <WeatherValuesCard timeZone={place.timeZone} />}
      <SelectedSunTimes />
      <SunReadings />
      <SettledDayCard Component={TwilightCard} />
      <SettledDayCard Component={SunPathCard} />
      <SettledDayCard Component={MoonCard} />
      {goldenHourEnabled && <LightOutlookCard onSelect={onDialMove} />}
      {hasForecast && !weatherEnabled && <WeatherCredit timeZone={place.timeZone} />}
    </CardStack>
  )
}
