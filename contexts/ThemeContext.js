import { createContext, use } from 'react'
import { DEFAULT_THEME, getTheme } from '../theme/themes'
import { useSettings } from './SettingsContext'

// The launch and error screens render outside the provider, in the default theme.
const ThemeContext = createContext(DEFAULT_THEME)

export function ThemeProvider({ children }) {
  const { themeId } = useSettings()
  return <ThemeContext value={getTheme(themeId)}>{children}</ThemeContext>
}

/** Previews `theme` in components that read `useTheme`. Class names keep the app's theme. */
export function ThemeOverride({ theme, children }) {
  return <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useTheme() {
  return use(ThemeContext)
}
