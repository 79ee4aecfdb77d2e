import { usePlaces } from '../../contexts/PlacesContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useWeather } from '../../contexts/WeatherContext'
import { WeatherCredit } from '../weather/WeatherCredit'

export function WidgetWeatherCredit() {
  const { activePlace } = usePlaces()
  const { widgetShowWeather } = useSettings()
  const hasForecast = useWeather().hours.length > 0
  return widgetShowWeather && hasForecast ? <WeatherCredit timeZone={activePlace.timeZone} /> : null
}
