import { useState } from 'react'
import { getMonthAtIndex, getMonthIndex, getMonthRange } from '../../utils/calendarMonth'

/** The visible month. It follows `today` until the user pages. */
export function useMonthPaging(today) {
  const [chosenIndex, setMonthIndex] = useState(null)
  const currentIndex = getMonthIndex(today)
  const { firstIndex, lastIndex } = getMonthRange(today)
  const monthIndex = Math.min(lastIndex, Math.max(firstIndex, chosenIndex ?? currentIndex))
  return {
    monthIndex,
    yearMonth: getMonthAtIndex(monthIndex),
    isCurrentMonth: monthIndex === currentIndex,
    hasPrevious: monthIndex > firstIndex,
    hasNext: monthIndex < lastIndex,
    setMonthIndex,
    showToday: () => setMonthIndex(null),
  }
}
