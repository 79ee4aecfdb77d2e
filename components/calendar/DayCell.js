import { Pressable, View } from 'react-native'
import { Icon } from '../Icon'
import { Text } from '../Text'

export const MARK_ICONS = {
  seasonName: { name: 'star', color: 'temperature' },
  clockChange: { name: 'time', color: 'wind' },
  polarDay: { name: 'sunny', color: 'sunrise' },
  polarNight: { name: 'moon', color: 'sunset' },
}
const OFFSET_STYLE = { fontSize: 8, letterSpacing: -0.3 }

// A cell is too narrow for large text. Its label and Date Detail give the same times at any size.
function EventTime({ event, color, fontSize }) {
  return (
    <Text
      color={color}
      allowFontScaling={false}
      style={{ fontSize: event.dayOffset ? fontSize - 1.5 : fontSize, lineHeight: 15 }}
    >
      {event.time}
      {event.dayOffset ? (
        <Text allowFontScaling={false} style={OFFSET_STYLE}>
          {event.dayOffset}
        </Text>
      ) : null}
    </Text>
  )
}

export function DayCell({ cell, label, isToday, fontSize, onPress }) {
  const polarIcon = MARK_ICONS[cell.polarState]
  return (
    <Pressable
      role='button'
      aria-label={label}
      onPress={() => onPress(cell.date)}
      className={`h-[75px] items-center rounded-xl border-[1.5px] pt-1 active:opacity-50 ${isToday ? 'border-positive bg-selected' : 'border-transparent bg-card'}`}
    >
      <Text variant='control' allowFontScaling={false} style={{ fontSize: 16, lineHeight: 21 }}>
        {cell.dayOfMonth}
      </Text>
      {polarIcon ? (
        <View className='h-[30px] justify-center'>
          <Icon size={17} {...polarIcon} />
        </View>
      ) : (
        <>
          <EventTime event={cell.sunrise} color='sunrise' fontSize={fontSize} />
          <EventTime event={cell.sunset} color='sunset' fontSize={fontSize} />
        </>
      )}
      <View className='mt-1.5 h-1 w-[82%] overflow-hidden rounded-full bg-astronomical'>
        <View
          className='h-1 rounded-full bg-accent'
          style={{ left: `${cell.bar.start * 100}%`, width: `${cell.bar.length * 100}%` }}
        />
      </View>
      {cell.seasonName && (
        <View className='absolute right-0.5 top-0.5'>
          <Icon size={9} {...MARK_ICONS.seasonName} />
        </View>
      )}
      {cell.clockChange && (
        <View className='absolute left-0.5 top-0.5'>
          <Icon size={9} {...MARK_ICONS.clockChange} />
        </View>
      )}
    </Pressable>
  )
}
