import { createContext, use, useCallback, useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useLocale } from './LocaleContext'
import { useServices } from './ServicesContext'

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 8000

const ToastContext = createContext(null)
const SetToastContext = createContext(null)

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null)

  useEffect(() => {
    if (!toast) return undefined
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS
    )
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  )
}

export function useToast() {
  return use(ToastContext)
}

/** Returns `setToast({ message, isError, action: { label, onPress } })`. Null hides the toast. */
export function useSetToast() {
  return use(SetToastContext)
}

/**
 * Returns `attemptAction(promise, fallbackCode)`, which resolves to whether `promise` succeeded. A failure
 * shows the text for its code, or for `fallbackCode` when its code has none.
 */
export function useAttemptAction() {
  const { logger } = useServices()
  const { t } = useLocale()
  const setToast = useSetToast()
  return useCallback(
    async (promise, fallbackCode = 'saveFailed') => {
      try {
        await promise
        return true
      } catch (error) {
        logger.warn(error)
        setToast({ message: t([`errors.${error.code}`, `errors.${fallbackCode}`]), isError: true })
        return false
      }
    },
    [logger, setToast, t]
  )
}
