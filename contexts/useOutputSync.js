import { useCallback, useEffect, useState } from 'react'
import { useToday } from './ClockContext'
import { useAccess } from './EntitlementContext'
import { useLocale } from './LocaleContext'
import { usePlaces } from './PlacesContext'
import { useIsForeground, useServices, useStoredState } from './ServicesContext'
import { useSettings } from './SettingsContext'
import { useWeather } from './WeatherContext'

/** Rebuilds the notifications and the widget on app open, daily, and when an input changes. */
export function useOutputSync(isPermissionGranted) {
  const { refresh } = useServices()
  const isForeground = useIsForeground()
  const { language, hourCycle, deviceTimeZone } = useLocale()
  const { units, widgetThemeId, widgetShowWeather, widgetShowGoldenHour } = useSettings()
  const [hasScheduleFailed, setHasScheduleFailed] = useState(false)

  const inputKey = JSON.stringify([
    usePlaces().activePlace,
    useStoredState('notificationPreferences'),
    useWeather().fetchedAt,
    useAccess().isFull,
    useToday(deviceTimeZone),
    [language, hourCycle, isPermissionGranted],
    [units, widgetThemeId, widgetShowWeather, widgetShowGoldenHour],
  ])

  const rebuildOutputs = useCallback(async () => {
    const { isScheduled } = await refresh.rebuildOutputs()
    setHasScheduleFailed(!isScheduled)
  }, [refresh])

  // This also runs on entering the background, which leaves the widget a full snapshot.
  useEffect(() => {
    rebuildOutputs()
  }, [inputKey, isForeground, rebuildOutputs])

  return { hasScheduleFailed, retrySchedule: rebuildOutputs }
}
