import { createElement, useDeferredValue, useMemo } from 'react'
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

/** Renders `Component` for the selected day, but after the frame in which the dial changes date. */
function SelectedDayCard({ Component }) {
  const day = useDeferredValue(useSelectedDay())
  return useMemo(() => createElement(Component, { day }), [Component, day])
}

export function SunCards({ place, onDialMove }) {
  const { weatherEnabled, goldenHourEnabled } = useSettings()
  const hasForecast = useWeather().hours.length > 0
  return (
    <CardStack>
      {weatherEnabled && <WeatherValuesCard timeZone={place.timeZone} />}
      <SelectedDayCard Component={SunTimesCard} />
      <SunReadings />
      <SelectedDayCard Component={TwilightCard} />
      <SelectedDayCard Component={SunPathCard} />
      <SelectedDayCard Component={MoonCard} />
      {goldenHourEnabled && <LightOutlookCard onSelect={onDialMove} />}
      {hasForecast && !weatherEnabled && <WeatherCredit timeZone={place.timeZone} />}
    </CardStack>
  )
}
