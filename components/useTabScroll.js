import { useScrollToTop } from '@react-navigation/native'
import { useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

/** The ref for a tab's scroll view, which returns to the top when its active tab is pressed. */
export function useTabScroll() {
  const scrollRef = useRef(null)
  const isMotionReduced = useReducedMotion()
  useScrollToTop(scrollRef)
  const scrollToTop = () => scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced })
  return { scrollRef, scrollToTop }
}
