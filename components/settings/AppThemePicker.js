import { useAccess } from '../../contexts/EntitlementContext'
import { usePaywall } from '../../contexts/PaywallContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useTheme } from '../../contexts/ThemeContext'
import { isThemeLocked } from '../../utils/access'
import { ThemePicker } from './ThemePicker'

export function AppThemePicker() {
  const access = useAccess()
  const { openPaywall } = usePaywall()
  const { updateSettings } = useSettings()
  const themeId = useTheme().id
  const isLocked = (theme) => isThemeLocked(theme, access)

  function selectTheme(theme) {
    const applyTheme = () => updateSettings({ themeId: theme.id })
    if (isLocked(theme)) openPaywall('themes', applyTheme)
    else applyTheme()
  }

  return <ThemePicker themeId={themeId} isLocked={isLocked} onSelect={selectTheme} />
}
