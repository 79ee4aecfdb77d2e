import { useEntitlement } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { useAttemptAction, useSetToast } from '../../contexts/ToastContext'

/** Returns a function that restores purchases and shows the result in a toast. */
export function useRestore() {
  const { t } = useLocale()
  const { restorePurchases } = useEntitlement()
  const attemptAction = useAttemptAction()
  const setToast = useSetToast()

  async function restoreAndReport() {
    try {
      const { active } = await restorePurchases()
      setToast({
        message: t(active ? 'subscription.restored' : 'subscription.nothingToRestore'),
        isError: !active,
      })
    } catch (error) {
      if (error.code !== 'purchaseCancelled') throw error
    }
  }
  return () => attemptAction(restoreAndReport(), 'restoreFailed')
}
