import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useTheme } from '../../contexts/ThemeContext'
import { buildDayTimeline } from '../../utils/dayTimeline'
import { formatQuantity } from '../../utils/format/numbers'
import { joinLabel } from '../../utils/format/text'
import { ListGroup } from '../ListGroup'
import { Quantity } from '../Quantity'
import { GoldenHourSwitch } from '../settings/GoldenHourSwitch'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

const TIME_WIDTH = 48
const UNIT_LETTER_WIDTH = 7

function Rail({ event, isFirst, isLast }) {
  const { colors } = useTheme()
  const renderHalf = (phase, isHidden) => (
    <View className='w-1.5 flex-1' style={isHidden ? null : { backgroundColor: colors[phase] }} />
  )
  return (
    <View className='w-7 items-center justify-center self-stretch'>
      {renderHalf(event.phaseBefore, isFirst)}
      {renderHalf(event.phaseAfter, isLast)}
      <View
        className={`absolute rounded-full border-2 border-text ${event.isMajor ? 'h-3.5 w-3.5 bg-text' : 'h-2.5 w-2.5 bg-background'}`}
      />
    </View>
  )
}

/** With large text, the time moves from its own column to a line above the title. */
function EventRow({ event, timeWidth, ...position }) {
  const { isLargeText, fontScale } = useScreenMetrics()
  const variant = event.isMajor ? 'strong' : 'callout'
  const width = isLargeText ? '100%' : timeWidth * fontScale
  const time = <Quantity {...event.time} variant={variant} unitColor='muted' style={{ width }} />
  return (
    <View
      accessible
      aria-label={joinLabel(event.title, formatQuantity(event.time), event.detail)}
      className='min-h-[38px] flex-row items-center'
    >
      {!isLargeText && time}
      <Rail event={event} {...position} />
      <View className='flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2 py-1'>
        {isLargeText && time}
        <Text variant={variant} className='shrink'>
          {event.title}
        </Text>
        {event.detail && <Text variant='secondary'>{event.detail}</Text>}
      </View>
    </View>
  )
}

export function TimelineCard({ day }) {
  const locale = useLocale()
  const { goldenHourEnabled } = useSettings()
  const events = buildDayTimeline(day, goldenHourEnabled, locale)
  const unitLength = Math.max(...events.map(({ time }) => (time.unit ? time.unit.length + 1 : 0)))

  return (
    <ListGroup title={locale.t('detail.timeline')}>
      <View className='py-2'>
        {events.map((event, index) => (
          <EventRow
            key={event.name}
            event={event}
            timeWidth={TIME_WIDTH + unitLength * UNIT_LETTER_WIDTH}
            isFirst={index === 0}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
      {!goldenHourEnabled && <GoldenHourSwitch />}
    </ListGroup>
  )
}
