import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { joinLabel } from '../../utils/format/text'
import { formatMoonSummary, listMoonFacts } from '../../utils/moonText'
import { InfoCard } from '../InfoCard'
import { Text } from '../Text'
import { MoonDisk } from './MoonDisk'

export function MoonCard({ day, children }) {
  const locale = useLocale()
  const { t } = locale
  const { moonDay } = day
  return (
    <InfoCard title={t('moon.title')}>
      <View accessible className='mb-3 flex-row items-center gap-3.5'>
        <MoonDisk moonDay={moonDay} latitude={day.place.latitude} />
        <View className='flex-1'>
          <Text variant='subheading'>{t(`moon.phases.${moonDay.phaseName}`)}</Text>
          <Text variant='secondary'>{formatMoonSummary(moonDay, locale)}</Text>
        </View>
      </View>
      <View className='flex-row flex-wrap gap-y-2.5 border-t border-border pt-3'>
        {listMoonFacts(day, locale).map(({ label, value }) => (
          <View key={label} accessible aria-label={joinLabel(label, value)} className='w-1/2 pr-2'>
            <Text variant='secondary'>{label}</Text>
            <Text>{value}</Text>
          </View>
        ))}
      </View>
      {children}
    </InfoCard>
  )
}
