import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { FONTS } from '../../theme/tokens'
import { describeMonth } from '../../utils/calendarMonth'
import { joinDetails } from '../../utils/format/text'
import { getShortPlaceName } from '../../utils/placeRules'
import { CircleButton } from '../CircleButton'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

/** `paging` comes from useMonthPaging. */
export function CalendarHeader({ place, paging }) {
  const locale = useLocale()
  const { t } = locale
  const { isNarrow } = useScreenMetrics()
  const { name, change, zoneLabel } = describeMonth(place, paging.yearMonth, locale)
  // The longest month names share the line with three buttons.
  const isCrowded = !paging.isCurrentMonth && name.length > 6
  const fontSize = (isCrowded ? 25 : 30) * (isNarrow ? 0.74 : 1)
  return (
    <View className='px-4 pb-2 pt-1.5'>
      <View className='flex-row items-center gap-1.5'>
        <Text
          variant='title'
          role='heading'
          allowFontScaling={false}
          className='flex-1'
          size={fontSize}
        >
          {name}
          <Text
            color='muted'
            allowFontScaling={false}
            style={{ fontSize, fontFamily: FONTS.light }}
          >
            {` ${paging.yearMonth.year}`}
          </Text>
        </Text>
        {!paging.isCurrentMonth && (
          <CircleButton
            icon='today-outline'
            label={t('calendar.today')}
            onPress={paging.showToday}
          />
        )}
        <CircleButton
          icon='chevron-back'
          label={t('calendar.previousMonth')}
          disabled={!paging.hasPrevious}
          onPress={() => paging.setMonthIndex(paging.monthIndex - 1)}
        />
        <CircleButton
          icon='chevron-forward'
          label={t('calendar.nextMonth')}
          disabled={!paging.hasNext}
          onPress={() => paging.setMonthIndex(paging.monthIndex + 1)}
        />
      </View>
      <Text variant={isNarrow ? 'secondary' : 'callout'} color='muted'>
        {joinDetails(getShortPlaceName(place, t), change)}
      </Text>
      {zoneLabel && <Text variant='secondary'>{zoneLabel}</Text>}
    </View>
  )
}
