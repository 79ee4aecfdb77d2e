import './global.css'
import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import App from './App'

/** Runs at startup, headless launches included. */
export function registerApp(services) {
  const { backgroundTask, widget, refresh, logger } = services
  preventAutoHideAsync().catch(logger.warn)
  backgroundTask.registerHandler(refresh.refreshAll).catch(logger.warn)
  widget.registerHandler()
  registerRootComponent(() => <App services={services} />)
}
