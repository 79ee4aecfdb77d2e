import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function createHaptics(logger) {
  const playImpact = (style) => impactAsync(style).catch(logger.warn)
  return {
    playTick: () => playImpact(ImpactFeedbackStyle.Light),
    playLimit: () => playImpact(ImpactFeedbackStyle.Heavy),
  }
}
