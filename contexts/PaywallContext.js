import { createContext, use, useMemo, useRef } from 'react'
import { useAccess } from './EntitlementContext'

const PaywallContext = createContext(null)

/** `onOpen(feature)` shows the Paywall. The action that led there runs if access is then gained. */
export function PaywallProvider({ onOpen, children }) {
  const access = useAccess()
  const pendingActionRef = useRef(null)

  const value = useMemo(() => {
    function openPaywall(feature, pendingAction) {
      pendingActionRef.current = pendingAction
      onOpen(feature)
    }
    return {
      openPaywall,
      runWithAccess: (feature, action) =>
        access[feature] ? action() : openPaywall(feature, action),
      takePendingAction() {
        const action = pendingActionRef.current
        pendingActionRef.current = null
        return action
      },
    }
  }, [access, onOpen])

  return <PaywallContext value={value}>{children}</PaywallContext>
}

export function usePaywall() {
  return use(PaywallContext)
}
