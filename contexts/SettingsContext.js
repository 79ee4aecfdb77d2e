import { createContext, use, useMemo } from 'react'
import { resolveSettings } from '../utils/access'
import { useAccess } from './EntitlementContext'
import { useLocale } from './LocaleContext'
import { useServices, useStoredState } from './ServicesContext'
import { useAttemptAction } from './ToastContext'

const SettingsContext = createContext(null)

export function SettingsProvider({ children }) {
  const { storage } = useServices()
  const storedSettings = useStoredState('settings')
  const access = useAccess()
  const { defaultUnits } = useLocale()
  const attemptAction = useAttemptAction()

  const value = useMemo(
    () => ({
      ...resolveSettings(storedSettings, access, defaultUnits),
      updateSettings: (changes) => attemptAction(storage.updateSettings(changes)),
    }),
    [access, attemptAction, defaultUnits, storage, storedSettings]
  )
  return <SettingsContext value={value}>{children}</SettingsContext>
}

/** The settings in effect, and `updateSettings(changes)`. */
export function useSettings() {
  return use(SettingsContext)
}
