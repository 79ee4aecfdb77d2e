import { useSelectedDay, useSelectedMs } from '../../contexts/SelectionContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useWeather } from '../../contexts/WeatherContext'
import { CardStack } from '../CardStack'
import { MoonCard } from '../moon/MoonCard'
import { WeatherCredit } from '../weather/WeatherCredit'
import { WeatherValuesCard } from '../weather/WeatherValuesCard'
import { ExposureReadings } from './ExposureReadings'
import { LightOutlookCard } from './LightOutlookCard'
import { PositionReadings } from './PositionReadings'
import { SunPathCard } from './SunPathCard'
import { SunTimesCard } from './SunTimesCard'
import { Throttled } from './Throttled'
import { TwilightCard } from './TwilightCard'

function SelectedSunTimes() {
  return <SunTimesCard day={useSelectedDay()} />
}

// The cards below the fold trail a drag slightly, which keeps its frames short.
function SelectedExposure() {
  return <Throttled Component={ExposureReadings} day={useSelectedDay()} timeMs={useSelectedMs()} />
}

function SelectedDayCard({ Component }) {
  return <Throttled Component={Component} day={useSelectedDay()} />
}

export function SunCards({ place, onDialMove }) {
  const { weatherEnabled, goldenHourEnabled } = useSettings()
  const hasForecast = useWeather().hours.length > 0
  return (
    <CardStack>
      {weatherEnabled && <WeatherValuesCard timeZone={place.timeZone} />}
      <SelectedSunTimes />
      <PositionReadings place={place} />
      <SelectedExposure />
      <SelectedDayCard Component={TwilightCard} />
      <SelectedDayCard Component={SunPathCard} />
      <SelectedDayCard Component={MoonCard} />
      {goldenHourEnabled && <LightOutlookCard onSelect={onDialMove} />}
      {hasForecast && !weatherEnabled && <WeatherCredit timeZone={place.timeZone} />}
    </CardStack>
  )
}
