import { Children, useDeferredValue } from 'react'
import { View } from 'react-native'
import { FadeIn } from './FadeIn'

const STAGGER_MS = 35

/** A column of cards within the screen margins, which fade in one after another. */
export function CardStack({ children }) {
  // The cards start out transparent, so they can mount without delaying the first frame.
  const isMounted = useDeferredValue(true, false)
  return (
    <View className='gap-2.5 px-4'>
      {Children.toArray(isMounted && children).map((child, index) => (
        <FadeIn key={child.key} delayMs={index * STAGGER_MS}>
          {child}
        </FadeIn>
      ))}
    </View>
  )
}
