import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { memo, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useAccess } from '../contexts/EntitlementContext'
import { usePlaces } from '../contexts/PlacesContext'
import { useSettings } from '../contexts/SettingsContext'
import { AlignmentScreen } from '../screens/AlignmentScreen'
import { DateDetailScreen } from '../screens/DateDetailScreen'
import { LegalScreen } from '../screens/LegalScreen'
import { OnboardingScreen } from '../screens/OnboardingScreen'
import { PaywallScreen } from '../screens/PaywallScreen'
import { WidgetAppearanceScreen } from '../screens/WidgetAppearanceScreen'
import { MainTabs } from './MainTabs'

const Stack = createNativeStackNavigator()

/** A paid screen exists only with access to it, so a lapse also closes it. */
export const RootStack = memo(function RootStack() {
  const { onboardingCompleted } = useSettings()
  const { activePlace } = usePlaces()
  const access = useAccess()
  const isMotionReduced = useReducedMotion()
  const [isFirstLaunch] = useState(!onboardingCompleted)
  const getOptions = (animation) => ({
    headerShown: false,
    // On iOS 26, a back swipe from anywhere would compete with the compass ring.
    fullScreenGestureEnabled: false,
    animation: isMotionReduced ? 'none' : animation,
  })

  return (
    <Stack.Navigator screenOptions={getOptions('default')}>
      {onboardingCompleted ? (
        <>
          <Stack.Screen
            name='Tabs'
            component={MainTabs}
            initialParams={{ screen: isFirstLaunch && !activePlace ? 'Places' : 'Sun' }}
            options={getOptions('fade')}
          />
          <Stack.Screen
            name='Paywall'
            component={PaywallScreen}
            options={getOptions('slide_from_bottom')}
          />
          <Stack.Screen name='Legal' component={LegalScreen} />
          {access.dateDetail && <Stack.Screen name='DateDetail' component={DateDetailScreen} />}
          {access.alignment && <Stack.Screen name='Alignment' component={AlignmentScreen} />}
          {access.widgetStyle && (
            <Stack.Screen name='WidgetAppearance' component={WidgetAppearanceScreen} />
          )}
        </>
      ) : (
        <Stack.Screen name='Onboarding' component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  )
})
