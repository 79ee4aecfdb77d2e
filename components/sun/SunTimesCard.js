import { useLocale } from '../../contexts/LocaleContext'
import { describeDayLengthStat, describeHorizonStat } from '../../utils/sunStats'
import { StatStrip } from '../StatStrip'

export function SunTimesCard({ day }) {
  const locale = useLocale()
  const stats = [
    describeHorizonStat('sunrise', day, locale),
    describeDayLengthStat(day, locale),
    describeHorizonStat('sunset', day, locale),
  ]
  return <StatStrip stats={stats} />
}
