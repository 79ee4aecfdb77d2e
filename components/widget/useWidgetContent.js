import { useMemo } from 'react'
import { useNowMs } from '../../contexts/ClockContext'
import { useLocale } from '../../contexts/LocaleContext'
import { usePlaces } from '../../contexts/PlacesContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useWeather } from '../../contexts/WeatherContext'
import { getTheme } from '../../theme/themes'
import { buildWidgetSnapshot, findWidgetContent } from '../../utils/widgetSnapshot'

/** Today's part of the widget snapshot, and its content for the current minute. */
export function useWidgetContent() {
  const { activePlace: place } = usePlaces()
  const settings = useSettings()
  const { hours } = useWeather()
  const locale = useLocale()
  const nowMs = useNowMs()
  return useMemo(() => {
    const theme = getTheme(settings.widgetThemeId)
    const snapshot = buildWidgetSnapshot({
      place,
      settings,
      hours,
      theme,
      locale,
      nowMs,
      dayCount: 1,
    })
    return { theme, snapshot, content: findWidgetContent(snapshot, nowMs) }
  }, [hours, locale, nowMs, place, settings])
}
