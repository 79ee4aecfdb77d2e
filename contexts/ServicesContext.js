import { createContext, use, useSyncExternalStore } from 'react'

const ServicesContext = createContext(null)

export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>
}

export function useServices() {
  return use(ServicesContext)
}

/** One slice of the stored state, which must be loaded. */
export function useStoredState(sliceName) {
  const { storage } = useServices()
  return useSyncExternalStore(storage.subscribe, () => storage.getState()[sliceName])
}

export function useIsForeground() {
  const { appState } = useServices()
  return useSyncExternalStore(appState.subscribe, appState.isForeground)
}
