import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { usePaywall } from '../../contexts/PaywallContext'

const SUCCESS_DURATION_MS = 1500

/** Once access is gained, closes the Paywall and runs the action that led to it. */
export function usePaywallExit(isUnlocked) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { takePendingAction } = usePaywall()

  useEffect(() => {
    if (!isUnlocked || !isFocused) return undefined
    const timer = setTimeout(() => navigation.goBack(), SUCCESS_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isFocused, isUnlocked, navigation])

  // Running it on unmount covers every way of leaving, the back button included.
  useEffect(() => {
    if (!isUnlocked) return undefined
    return () => {
      takePendingAction()?.()
    }
  }, [isUnlocked, takePendingAction])
}
