import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { ErrorBoundary } from './components/launch/ErrorBoundary'
import { LaunchGate } from './components/launch/LaunchGate'
import { ClockProvider } from './contexts/ClockContext'
import { LocaleProvider } from './contexts/LocaleContext'
import { ServicesProvider } from './contexts/ServicesContext'
import { StateProviders } from './contexts/StateProviders'
import { Navigation } from './navigation/Navigation'

export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <ClockProvider>
            <LocaleProvider>
              <LaunchGate>
                <ErrorBoundary>
                  <StateProviders>
                    <Navigation />
                  </StateProviders>
                </ErrorBoundary>
              </LaunchGate>
            </LocaleProvider>
          </ClockProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
