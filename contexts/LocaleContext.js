import { createContext, use, useMemo, useSyncExternalStore } from 'react'
import { createLocale } from '../localization/locale'
import { useNowMs } from './ClockContext'
import { useServices } from './ServicesContext'

const LocaleContext = createContext(null)

export function LocaleProvider({ children }) {
  const { device, appState } = useServices()
  // The zone can change while the app is open, so each clock tick reads the preferences again.
  useNowMs()
  const preferencesJson = useSyncExternalStore(appState.subscribe, () =>
    JSON.stringify(device.getPreferences())
  )
  const locale = useMemo(() => createLocale(JSON.parse(preferencesJson)), [preferencesJson])
  return <LocaleContext value={locale}>{children}</LocaleContext>
}

export function useLocale() {
  return use(LocaleContext)
}
