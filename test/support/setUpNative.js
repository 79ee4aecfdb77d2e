import { setUpTests } from 'react-native-reanimated'

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }))
jest.mock('expo-sqlite', () => ({}))
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }))

setUpTests()
