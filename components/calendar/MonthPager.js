import { useDeferredValue, useEffect } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useScreenMetrics } from '../useScreenMetrics'

const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) }
// A release counts as if the finger had kept its speed for this long.
const PROJECTION_SEC = 0.25

/** The visible page is in the layout flow, and so gives the pager its height. */
function MonthPage({ index, position, isVisible, children }) {
  const { width } = useScreenMetrics()
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.value) * width }],
  }))
  const layout = { position: isVisible ? 'relative' : 'absolute', top: 0, width }
  return (
    <Animated.View aria-hidden={!isVisible} style={[layout, slideStyle]}>
      {children}
    </Animated.View>
  )
}

/** Mounts the visible month and its neighbours. `paging` comes from useMonthPaging. */
export function MonthPager({ paging, renderMonth }) {
  const { monthIndex, hasPrevious, hasNext, setMonthIndex } = paging
  const { width } = useScreenMetrics()
  const position = useSharedValue(monthIndex)
  const minIndex = hasPrevious ? monthIndex - 1 : monthIndex
  const maxIndex = hasNext ? monthIndex + 1 : monthIndex

  useEffect(() => {
    // A jump over several months slides in from the adjacent one.
    position.set(clamp(position.get(), monthIndex - 1, monthIndex + 1))
    position.set(withTiming(monthIndex, SLIDE))
  }, [monthIndex, position])

  const pan = Gesture.Pan()
    .withTestId('month-pan')
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onUpdate((event) => {
      'worklet'
      position.value = clamp(monthIndex - event.translationX / width, minIndex, maxIndex)
    })
    .onEnd((event) => {
      'worklet'
      const pageCount = (event.translationX + event.velocityX * PROJECTION_SEC) / width
      const targetIndex = clamp(Math.round(monthIndex - pageCount), minIndex, maxIndex)
      position.value = withTiming(targetIndex, SLIDE)
      scheduleOnRN(setMonthIndex, targetIndex)
    })

  // A new neighbour mounts in a deferred render, so it does not delay the page turn.
  const settledIndex = useDeferredValue(monthIndex, Infinity)
  const mountedIndexes = [...new Set([minIndex, monthIndex, maxIndex])].filter(
    (index) => index === monthIndex || Math.abs(index - settledIndex) <= 1
  )

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} className='overflow-hidden'>
        {mountedIndexes.map((index) => (
          <MonthPage key={index} index={index} position={position} isVisible={index === monthIndex}>
            {renderMonth(index)}
          </MonthPage>
        ))}
      </View>
    </GestureDetector>
  )
}
