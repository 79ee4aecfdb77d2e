import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { describeHorizonStat, describePeakStats } from '../../utils/sunStats'
import { StatStrip } from '../StatStrip'
import { Text } from '../Text'

export function DayStats({ day }) {
  const locale = useLocale()
  return (
    <View className='gap-2.5'>
      <StatStrip
        stats={['sunrise', 'sunset'].map((kind) => describeHorizonStat(kind, day, locale))}
      />
      <StatStrip stats={describePeakStats(day, locale)}>
        <Text variant='caption' className='-mt-1 px-4 pb-2.5 text-center'>
          {locale.t('detail.estimateNote')}
        </Text>
      </StatStrip>
    </View>
  )
}
