import { Platform } from 'react-native'
import { registerApp } from '../registerApp'

// Each side imports modules that throw on the other, so only one is evaluated.
const { createDevServices } =
  Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices')

registerApp(createDevServices())
