import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { ThemeProvider, useTheme } from '../contexts/ThemeContext'
import { CalendarScreen } from '../screens/CalendarScreen'
import { PlacesScreen } from '../screens/PlacesScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { SunScreen } from '../screens/SunScreen'
import { TabBar } from './TabBar'

const Tabs = createBottomTabNavigator()

/** A hidden tab takes a new theme when it is next shown. */
function FocusedTheme({ children }) {
  const theme = useTheme()
  const [shownTheme, setShownTheme] = useState(theme)
  if (useIsFocused() && shownTheme !== theme) setShownTheme(theme)
  return <ThemeProvider theme={shownTheme}>{children}</ThemeProvider>
}

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <FocusedTheme>{children}</FocusedTheme>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name='Sun' component={SunScreen} />
      <Tabs.Screen name='Calendar' component={CalendarScreen} />
      <Tabs.Screen name='Places' component={PlacesScreen} />
      <Tabs.Screen name='Settings' component={SettingsScreen} />
    </Tabs.Navigator>
  )
}
