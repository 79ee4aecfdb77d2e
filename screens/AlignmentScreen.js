import { useCallback } from 'react'
import { AlignmentList } from '../components/alignment/AlignmentList'
import { CompassRing } from '../components/alignment/CompassRing'
import { useAlignment } from '../components/alignment/useAlignment'
import { DetailLayout } from '../components/DetailLayout'
import { SegmentedControl } from '../components/SegmentedControl'
import { Text } from '../components/Text'
import { useNowMs } from '../contexts/ClockContext'
import { useLocale } from '../contexts/LocaleContext'
import { usePlaces } from '../contexts/PlacesContext'
import { joinDetails } from '../utils/format/text'
import { formatZoneLabel } from '../utils/format/zones'
import { getShortPlaceName } from '../utils/placeRules'

export function AlignmentScreen({ navigation }) {
  const locale = useLocale()
  const { t } = locale
  const { activePlace: place } = usePlaces()
  const { kind, setKind, bearingDeg, setBearingDeg, range, matches } = useAlignment(place)
  const zoneLabel = formatZoneLabel(place.timeZone, useNowMs(), locale)
  const openDate = useCallback((date) => navigation.navigate('DateDetail', { date }), [navigation])

  return (
    <DetailLayout
      title={t('alignment.title')}
      subtitle={joinDetails(getShortPlaceName(place, t), zoneLabel)}
    >
      <SegmentedControl
        label={t('alignment.event')}
        options={['sunrise', 'sunset'].map((value) => ({ value, label: t(`events.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <CompassRing bearingDeg={bearingDeg} range={range} onChange={setBearingDeg} />
      <AlignmentList
        kind={kind}
        matches={matches}
        range={range}
        timeZone={place.timeZone}
        onDatePress={openDate}
      />
      <Text variant='secondary' className='px-4 text-center'>
        {t('alignment.note')}
      </Text>
    </DetailLayout>
  )
}
