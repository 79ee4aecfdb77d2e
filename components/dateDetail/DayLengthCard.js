import { View } from 'react-native'
import { isAboveHorizon } from '../../astronomy/sunEvents'
import { useLocale } from '../../contexts/LocaleContext'
import { formatWeekday } from '../../utils/format/dates'
import { formatDayLength, formatDayLengthChange } from '../../utils/format/durations'
import { formatZoneLabel } from '../../utils/format/zones'
import { getElapsedFraction } from '../../utils/intervals'
import { addDays } from '../../utils/localDate'
import { convertElevationToY } from '../../utils/sunPath'
import { getChangeColor } from '../../utils/sunStats'
import { SunDisk } from '../dial/SunDisk'
import { InfoCard } from '../InfoCard'
import { SunPathChart } from '../sun/SunPathChart'
import { Text } from '../Text'

export function DayLengthCard({ day }) {
  const locale = useLocale()
  const { t } = locale
  const { sunDay, dayLengthChangeSec } = day
  const isPolar = sunDay.polarState !== 'normal'
  const renderNoonMarker = ({ width, scale }) => (
    <SunDisk
      x={getElapsedFraction(day, sunDay.solarNoon) * width}
      y={convertElevationToY(scale, sunDay.noonElevationDeg)}
      radius={6.5}
      isUp={isAboveHorizon(sunDay.noonElevationDeg)}
    />
  )
  return (
    <InfoCard
      title={t('sun.dayLength')}
      note={formatZoneLabel(day.timeZone, sunDay.solarNoon, locale)}
    >
      <View className='-mt-1.5 mb-1.5 flex-row flex-wrap items-baseline gap-x-2.5'>
        <Text variant='display'>{formatDayLength(sunDay.dayLengthSec, locale)}</Text>
        {isPolar && <Text color='sunrise'>{t(`sun.${sunDay.polarState}`)}</Text>}
        {(!isPolar || dayLengthChangeSec !== 0) && (
          <Text variant='callout' color={getChangeColor(dayLengthChangeSec)}>
            {t('detail.change', {
              change: formatDayLengthChange(dayLengthChangeSec, locale),
              weekday: formatWeekday(addDays(day.date, -1), locale),
            })}
          </Text>
        )}
      </View>
      <SunPathChart day={day} renderMarker={renderNoonMarker} />
    </InfoCard>
  )
}
