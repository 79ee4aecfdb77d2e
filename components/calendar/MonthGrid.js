import { memo } from 'react'
import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { buildMonthWeeks, getMonthAtIndex, listMonthNotes } from '../../utils/calendarMonth'
import { joinLabel } from '../../utils/format/text'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'
import { DayCell, MARK_ICONS } from './DayCell'

function MonthNotes({ notes }) {
  if (notes.length === 0) return null
  return (
    <View className='flex-row flex-wrap gap-x-4 gap-y-0.5 px-1 pt-1'>
      {notes.map(({ mark, text }) => (
        <View key={text} className='max-w-full flex-row items-center gap-1.5'>
          {mark && <Icon size={11} {...MARK_ICONS[mark]} />}
          <Text variant='secondary' className='shrink'>
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}

export const MonthGrid = memo(function MonthGrid({ place, monthIndex, today, onDatePress }) {
  const locale = useLocale()
  const { isNarrow } = useScreenMetrics()
  const weeks = buildMonthWeeks(place, getMonthAtIndex(monthIndex), locale)
  const gapClass = isNarrow ? 'gap-0.5' : 'gap-[3px]'
  return (
    <View className={`${isNarrow ? 'px-2' : 'px-4'} ${gapClass}`}>
      {weeks.map((cells, weekIndex) => (
        <View key={weekIndex} className={`flex-row ${gapClass}`}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} className='flex-1'>
              {cell && (
                <DayCell
                  cell={cell}
                  label={joinLabel(
                    cell.accessibilityLabel,
                    cell.date === today && locale.t('date.today')
                  )}
                  isToday={cell.date === today}
                  fontSize={isNarrow ? 11 : 12}
                  onPress={onDatePress}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <MonthNotes notes={listMonthNotes(weeks, locale)} />
    </View>
  )
})
