import { EntitlementProvider } from './EntitlementContext'
import { NotificationsProvider } from './NotificationsContext'
import { PlacesProvider } from './PlacesContext'
import { SettingsProvider } from './SettingsContext'
import { ThemeProvider } from './ThemeContext'
import { ToastProvider } from './ToastContext'
import { WeatherProvider } from './WeatherContext'

/** The providers that need the stored state. Each may use those above it. */
export function StateProviders({ children }) {
  return (
    <ToastProvider>
      <EntitlementProvider>
        <SettingsProvider>
          <ThemeProvider>
            <PlacesProvider>
              <WeatherProvider>
                <NotificationsProvider>{children}</NotificationsProvider>
              </WeatherProvider>
            </PlacesProvider>
          </ThemeProvider>
        </SettingsProvider>
      </EntitlementProvider>
    </ToastProvider>
  )
}
