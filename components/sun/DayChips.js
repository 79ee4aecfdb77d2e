import { memo } from 'react'
import { Pressable, View } from 'react-native'
import { useNowMs } from '../../contexts/ClockContext'
import { useAccess } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { usePaywall } from '../../contexts/PaywallContext'
import { useIsSpun, useSelectedDay } from '../../contexts/SelectionContext'
import { useSpin } from '../../contexts/SpinContext'
import { getSpinEndMs } from '../../utils/dialTimeline'
import { formatDate, formatShortWeekday } from '../../utils/format/dates'
import { capitalizeText, joinLabel } from '../../utils/format/text'
import { Icon } from '../Icon'
import { SpringPressable } from '../SpringPressable'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

const PILL_CLASS = 'min-h-9 items-center justify-center rounded-full'

function ChipText({ color, children }) {
  const { isNarrow } = useScreenMetrics()
  return (
    <Text variant='control' color={color} size={isNarrow ? 12.5 : null}>
      {children}
    </Text>
  )
}

const DayChip = memo(function DayChip({ day, isToday, isSelected }) {
  const locale = useLocale()
  const { glideToDay } = useSpin()
  const { runWithAccess } = usePaywall()
  const { isLargeText } = useScreenMetrics()
  const isLocked = !useAccess().futureDays && !isToday
  const selectDay = () => glideToDay(day)
  const name = isToday ? locale.t('date.today') : formatDate(day.date, 'long', locale)
  return (
    <Pressable
      role='button'
      aria-label={joinLabel(capitalizeText(name), isLocked && locale.t('common.locked'))}
      aria-selected={isSelected}
      onPress={isToday ? selectDay : () => runWithAccess('futureDays', selectDay)}
      className={`grow py-1 active:opacity-60 ${isLargeText ? 'min-w-[22%]' : ''}`}
    >
      <View className={`${PILL_CLASS} ${isToday ? 'px-1' : ''} ${isSelected ? 'bg-chip' : ''}`}>
        <ChipText color={isSelected ? 'text' : 'skyMuted'}>
          {isToday
            ? locale.t('sun.todayChip')
            : capitalizeText(formatShortWeekday(day.date, locale))}
        </ChipText>
        {isLocked && (
          <View className='absolute -bottom-0.5'>
            <Icon name='lock-closed' size={9} color='skyMuted' />
          </View>
        )}
      </View>
    </Pressable>
  )
})

const NowButton = memo(function NowButton() {
  const { t } = useLocale()
  const { glideToNow } = useSpin()
  const isSpun = useIsSpun()
  return (
    <SpringPressable
      aria-label={t('sun.now')}
      disabled={!isSpun}
      onPress={glideToNow}
      className='py-1 pl-1'
    >
      <View
        className={`${PILL_CLASS} min-w-[54px] border px-2.5 ${isSpun ? 'border-text bg-text' : 'border-track'}`}
      >
        <ChipText color={isSpun ? 'background' : 'muted'}>{t('sun.nowChip')}</ChipText>
      </View>
    </SpringPressable>
  )
})

export function DayChips() {
  const endMs = getSpinEndMs(useNowMs())
  const days = useSpin().days.filter(({ startMs }) => startMs <= endMs)
  const selectedDay = useSelectedDay()
  const { isLargeText } = useScreenMetrics()
  return (
    <View className={`flex-row px-4 pb-2 pt-1 ${isLargeText ? 'flex-wrap' : ''}`}>
      {days.map((day, index) => (
        <DayChip key={day.date} day={day} isToday={index === 0} isSelected={day === selectedDay} />
      ))}
      <NowButton />
    </View>
  )
}
