import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { listWeekdayHeadings } from '../../utils/calendarMonth'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

export function WeekdayHeadings() {
  const headings = listWeekdayHeadings(useLocale())
  const { isNarrow } = useScreenMetrics()
  return (
    <View aria-hidden className={`flex-row pb-2 pt-1 ${isNarrow ? 'px-2' : 'px-4'}`}>
      {headings.map((heading) => (
        <Text
          key={heading}
          variant='label'
          maxFontSizeMultiplier={1.15}
          className='flex-1 text-center'
        >
          {heading}
        </Text>
      ))}
    </View>
  )
}
