import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { useCallback, useEffect, useMemo } from 'react'
import { ThemeVariables } from '../components/ThemeVariables'
import { ToastHost } from '../components/ToastHost'
import { PaywallProvider } from '../contexts/PaywallContext'
import { useServices } from '../contexts/ServicesContext'
import { useTheme } from '../contexts/ThemeContext'
import { RootStack } from './RootStack'

/** A tap on a notification or a widget opens the Sun screen, where a cold start also begins. */
function useExternalTaps(navigationRef) {
  const { notifier, links } = useServices()
  useEffect(() => {
    function showSunScreen() {
      const canNavigate =
        navigationRef.isReady() && navigationRef.getRootState().routeNames.includes('Tabs')
      if (canNavigate) navigationRef.navigate('Tabs', { screen: 'Sun' }, { pop: true })
    }
    const subscriptions = [
      notifier.subscribeToTaps(showSunScreen),
      links.subscribeToWidgetTaps(showSunScreen),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [links, navigationRef, notifier])
}

export function Navigation() {
  const { colors, isLight } = useTheme()
  const navigationRef = useNavigationContainerRef()
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      dark: !isLight,
      colors: { ...DarkTheme.colors, background: colors.background },
    }),
    [colors, isLight]
  )
  const showPaywall = useCallback(
    (feature) => navigationRef.navigate('Paywall', { feature }),
    [navigationRef]
  )
  useExternalTaps(navigationRef)

  return (
    <ThemeVariables>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <PaywallProvider onOpen={showPaywall}>
          <RootStack />
        </PaywallProvider>
      </NavigationContainer>
      <ToastHost edge='bottom' />
    </ThemeVariables>
  )
}
