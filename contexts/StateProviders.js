import { EntitlementProvider } from './EntitlementContext'
import { NotificationsProvider } from './NotificationsContext'
import { PlacesProvider } from './PlacesContext'
import { SettingsProvider } from './SettingsContext'
import { ToastProvider } from './ToastContext'
import { WeatherProvider } from './WeatherContext'

/** The providers that need the stored state. Each may use those above it. */
export function StateProviders({ children }) {
  return (
    <ToastProvider>
      <EntitlementProvider>
        <SettingsProvider>
          <PlacesProvider>
            <WeatherProvider>
              <NotificationsProvider>{children}</NotificationsProvider>
            </WeatherProvider>
          </PlacesProvider>
        </SettingsProvider>
      </EntitlementProvider>
    </ToastProvider>
  )
}
