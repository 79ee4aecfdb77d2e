import { useState } from 'react'
import { usePlaces } from '../../contexts/PlacesContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useSingleFlight } from '../useSingleFlight'

export function useOnboarding() {
  const { activateCurrentLocation } = usePlaces()
  const { updateSettings } = useSettings()
  const [isLocating, runOnce] = useSingleFlight()
  const [errorCode, setErrorCode] = useState(null)
  const finishOnboarding = () => updateSettings({ onboardingCompleted: true })

  async function locateUser() {
    const code = await activateCurrentLocation()
    // A refusal is an answer, and leads to the place search.
    if (code === null || code === 'locationDenied') await finishOnboarding()
    else setErrorCode(code)
  }

  return { isLocating, errorCode, finishOnboarding, startLocating: () => runOnce(locateUser) }
}
