import { createContext, use, useMemo } from 'react'
import { getTheme } from '../theme/themes'
import { resolveSettings } from '../utils/access'
import { useAccess } from './EntitlementContext'
import { useLocale } from './LocaleContext'
import { useServices, useStoredState } from './ServicesContext'
import { ThemeProvider } from './ThemeContext'
import { useAttemptAction } from './ToastContext'

const SettingsContext = createContext(null)

export function SettingsProvider({ children }) {
  const { storage } = useServices()
  const storedSettings = useStoredState('settings')
  const access = useAccess()
  const { defaultUnits } = useLocale()
  const attemptAction = useAttemptAction()

  // The theme has a context of its own, so choosing one renders no reader of the other settings.
  const { themeId, ...settings } = resolveSettings(storedSettings, access, defaultUnits)
  const settingsJson = JSON.stringify(settings)
  const value = useMemo(
    () => ({
      ...JSON.parse(settingsJson),
      updateSettings: (changes) => attemptAction(storage.updateSettings(changes)),
    }),
    [attemptAction, settingsJson, storage]
  )
  return (
    <SettingsContext value={value}>
      <ThemeProvider theme={getTheme(themeId)}>{children}</ThemeProvider>
    </SettingsContext>
  )
}

/** The settings in effect, and `updateSettings(changes)`. */
export function useSettings() {
  return use(SettingsContext)
}
