import { memo } from 'react'
import { Pressable, View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { formatBearing } from '../../utils/format/angles'
import { formatDate } from '../../utils/format/dates'
import { formatNumber } from '../../utils/format/numbers'
import { capitalizeText, joinDetails, joinLabel } from '../../utils/format/text'
import { formatEventTime } from '../../utils/format/times'
import { EmptyState } from '../EmptyState'
import { InfoCard } from '../InfoCard'
import { ListGroup } from '../ListGroup'
import { Text } from '../Text'

const MatchRow = memo(function MatchRow({ date, timeMs, azimuthDeg, isBest, timeZone, onPress }) {
  const locale = useLocale()
  const title = capitalizeText(formatDate(date, 'shortWithYear', locale))
  const time = formatEventTime(timeMs, { date, timeZone }, locale)
  const detail = joinDetails(
    `${formatNumber(azimuthDeg, 1, locale)}°`,
    isBest && locale.t('alignment.closest')
  )
  return (
    <Pressable
      role='button'
      aria-label={joinLabel(title, time, detail)}
      onPress={() => onPress(date)}
      className='min-h-14 flex-row items-center gap-3 py-1.5 active:opacity-60'
    >
      <View className='flex-1'>
        <Text>{title}</Text>
        <Text variant='secondary' color={isBest ? 'positive' : 'muted'}>
          {detail}
        </Text>
      </View>
      <Text variant='subheading' color={isBest ? 'sunrise' : 'text'}>
        {time}
      </Text>
    </Pressable>
  )
})

export function AlignmentList({ kind, matches, range, timeZone, onDatePress }) {
  const locale = useLocale()
  const { t } = locale
  if (matches.length === 0) {
    const [from, to] = [range.startDeg, range.endDeg].map((angleDeg) =>
      formatBearing(angleDeg, locale)
    )
    return (
      <InfoCard>
        <EmptyState
          icon='compass'
          iconColor='golden'
          title={t(`alignment.impossible.${kind}`)}
          message={t(`alignment.${from === to ? 'single' : 'range'}.${kind}`, { from, to })}
        />
      </InfoCard>
    )
  }
  return (
    <ListGroup title={t('alignment.results')}>
      {matches.map((match) => (
        <MatchRow key={match.date} {...match} timeZone={timeZone} onPress={onDatePress} />
      ))}
    </ListGroup>
  )
}
