import { createContext, use, useEffect, useMemo } from 'react'
import { getAccess } from '../utils/access'
import { useNowMs } from './ClockContext'
import { useIsForeground, useServices, useStoredState } from './ServicesContext'

const AccessContext = createContext(null)
const EntitlementContext = createContext(null)

export function EntitlementProvider({ children }) {
  const { billing, refresh, storage, logger } = useServices()
  const entitlement = useStoredState('entitlement')
  const access = getAccess(entitlement, useNowMs())
  const isForeground = useIsForeground()

  useEffect(() => {
    if (isForeground) refresh.refreshEntitlement()
  }, [isForeground, refresh])

  useEffect(() => billing.subscribeToUpdates(refresh.refreshEntitlement), [billing, refresh])

  const value = useMemo(() => {
    function applyEntitlement(result) {
      storage.saveEntitlement(result).catch(logger.warn)
      return result
    }
    return {
      entitlement,
      purchaseProduct: async (productId) => applyEntitlement(await billing.purchase(productId)),
      restorePurchases: async () => applyEntitlement(await billing.restore()),
    }
  }, [billing, entitlement, logger, storage])

  return (
    <AccessContext value={access}>
      <EntitlementContext value={value}>{children}</EntitlementContext>
    </AccessContext>
  )
}

export function useAccess() {
  return use(AccessContext)
}

export function useEntitlement() {
  return use(EntitlementContext)
}
