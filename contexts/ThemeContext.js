import { createContext, use } from 'react'
import { DEFAULT_THEME } from '../theme/themes'

// The launch and error screens render outside the provider, in the default theme.
const ThemeContext = createContext(DEFAULT_THEME)

/** Sets the theme of `useTheme`. Class names follow the nearest ThemeVariables instead. */
export function ThemeProvider({ theme, children }) {
  return <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useTheme() {
  return use(ThemeContext)
}
