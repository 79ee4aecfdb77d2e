import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useSettings } from '../../contexts/SettingsContext'
import { buildTwilightRows } from '../../utils/twilightRows'
import { CARD_CLASS, InfoCard } from '../InfoCard'
import { PhaseDot } from '../PhaseDot'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

const NAME_WIDTH = 118

export function TwilightCard({ day }) {
  const locale = useLocale()
  const { t } = locale
  const rows = buildTwilightRows(day, useSettings().goldenHourEnabled, locale)
  const { isNarrow, isLargeText, fontScale } = useScreenMetrics()
  // Without room for three columns, the times go under the name.
  const isStacked = isNarrow || isLargeText
  const shownRows = rows.filter(({ isAbsent }) => !(isStacked && isAbsent))
  const rowClass = isStacked ? 'gap-1.5' : 'flex-row items-center'
  const cellsClass = isStacked ? 'flex-row gap-1' : 'flex-1 flex-row gap-1'
  const cellClass = isStacked ? 'flex-1' : 'flex-1 text-right'
  const nameStyle = isStacked ? null : { width: NAME_WIDTH * fontScale }

  if (rows.every(({ isAbsent }) => isAbsent)) {
    return (
      <InfoCard title={t('sun.twilight.title')}>
        <Text>{t('sun.twilight.none')}</Text>
      </InfoCard>
    )
  }
  return (
    <View className={`${CARD_CLASS} px-4`}>
      <View className={`${rowClass} py-3`}>
        <Text variant='label' role='heading' color={isStacked ? 'text' : 'muted'} style={nameStyle}>
          {t('sun.twilight.title')}
        </Text>
        <View className={cellsClass}>
          {['morning', 'evening'].map((period) => (
            <Text key={period} variant='label' className={cellClass}>
              {t(`periods.${period}`)}
            </Text>
          ))}
        </View>
      </View>
      {shownRows.map(({ phase, name, cells, accessibilityLabel }) => (
        <View
          key={phase}
          accessible
          aria-label={accessibilityLabel}
          className={`${rowClass} border-t border-border py-3`}
        >
          <View className='flex-row items-center gap-2' style={nameStyle}>
            <PhaseDot phase={phase} />
            <Text variant='callout'>{name}</Text>
          </View>
          <View className={cellsClass}>
            {cells.map((cell, index) => (
              <Text
                key={index}
                variant='callout'
                size={locale.hourCycle === 'h12' ? 13.5 : null}
                className={cells.length === 1 && !isStacked ? 'flex-1 pl-4 text-center' : cellClass}
              >
                {cell}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </View>
  )
}
