import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { CalendarScreen } from '../screens/CalendarScreen'
import { PlacesScreen } from '../screens/PlacesScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { SunScreen } from '../screens/SunScreen'
import { TabBar } from './TabBar'

const Tabs = createBottomTabNavigator()

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name='Sun' component={SunScreen} />
      <Tabs.Screen name='Calendar' component={CalendarScreen} options={{ freezeOnBlur: true }} />
      <Tabs.Screen name='Places' component={PlacesScreen} />
      <Tabs.Screen name='Settings' component={SettingsScreen} />
    </Tabs.Navigator>
  )
}
