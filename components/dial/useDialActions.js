import { useEffect, useMemo, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import {
  clamp,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { MINUTE_MS } from '../../astronomy/time'
import { useAccess } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { usePaywall } from '../../contexts/PaywallContext'
import { useServices } from '../../contexts/ServicesContext'
import { useSpin } from '../../contexts/SpinContext'
import { convertSpinAngleToTime, findTimelineDay } from '../../utils/dialTimeline'

const CAPTION_DURATION_MS = 2500
const NUDGE_DEG = 5
const ACCESSIBILITY_STEP_MS = 30 * MINUTE_MS

/** What the dial does on the JavaScript thread: taps, screen-reader steps and its limits. */
export function useDialActions() {
  const { days, minMs, maxMs, getTargetMs, glideToTime, jumpToTime } = useSpin()
  const { futureDays } = useAccess()
  const { openPaywall } = usePaywall()
  const { haptics } = useServices()
  const { t } = useLocale()
  const nudgeAngle = useSharedValue(0)
  const [limitCaption, setLimitCaption] = useState(null)

  useEffect(() => {
    if (!limitCaption) return undefined
    AccessibilityInfo.announceForAccessibility(limitCaption.text)
    const timer = setTimeout(() => setLimitCaption(null), CAPTION_DURATION_MS)
    return () => clearTimeout(timer)
  }, [limitCaption])

  const handlers = useMemo(() => {
    function handleLimit(direction, isCoasting) {
      const isLocked = direction > 0 && !futureDays
      haptics.playLimit()
      nudgeAngle.set(
        withSequence(withTiming(direction * NUDGE_DEG, { duration: 80 }), withSpring(0))
      )
      if (isLocked && !isCoasting) {
        openPaywall('futureDays', () => glideToTime(days[1].startMs))
        return
      }
      const endKey = isLocked ? 'sun.dial.lockedLimit' : 'sun.dial.endLimit'
      setLimitCaption({ text: t(direction > 0 ? endKey : 'sun.dial.startLimit') })
    }

    function handleTap(angleDeg) {
      const { startAngleDeg } = findTimelineDay(days, getTargetMs())
      glideToTime(Math.min(convertSpinAngleToTime(days, startAngleDeg + angleDeg), maxMs))
    }

    function handleStep(selectedMs, direction) {
      const targetMs = clamp(selectedMs + direction * ACCESSIBILITY_STEP_MS, minMs, maxMs)
      if (targetMs === selectedMs) handleLimit(direction, false)
      else jumpToTime(targetMs)
    }

    return { handleLimit, handleTap, handleStep }
  }, [
    days,
    futureDays,
    getTargetMs,
    glideToTime,
    haptics,
    jumpToTime,
    maxMs,
    minMs,
    nudgeAngle,
    openPaywall,
    t,
  ])

  return { ...handlers, nudgeAngle, limitText: limitCaption?.text }
}
