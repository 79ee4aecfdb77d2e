import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { useNowMs } from '../../contexts/ClockContext'
import { useLocale } from '../../contexts/LocaleContext'
import { useSettings } from '../../contexts/SettingsContext'
import { useTheme } from '../../contexts/ThemeContext'
import { getSkyColors } from '../../theme/sky'
import { joinLabel } from '../../utils/format/text'
import { describePlace } from '../../utils/placeSummary'
import { MiniDial } from '../dial/MiniDial'
import { Icon } from '../Icon'
import { Quantity } from '../Quantity'
import { SpringPressable } from '../SpringPressable'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

function SunTimes({ summary }) {
  if (summary.polarState) return <Text variant='control'>{summary.polarState}</Text>
  return (
    <View className='flex-row flex-wrap gap-x-3'>
      <Text variant='control'>{`↑ ${summary.sunrise}`}</Text>
      <Text variant='control'>{`↓ ${summary.sunset}`}</Text>
    </View>
  )
}

/** A saved place on its own sky. Other props go to the pressable. */
export function PlaceCard({ place, isActive, isLocked, ...props }) {
  const locale = useLocale()
  const { colors } = useTheme()
  const { isNarrow, isLargeText } = useScreenMetrics()
  const summary = describePlace(place, useNowMs(), useSettings().goldenHourEnabled, locale)
  const lockedText = locale.t('common.locked')
  const time = (
    <View className={isLargeText ? '' : 'items-end'}>
      <Quantity {...summary.time} variant='clock' size={isNarrow ? 22 : null} />
      {summary.zoneDifference && (
        <Text variant='caption' color='skyMuted'>
          {summary.zoneDifference}
        </Text>
      )}
    </View>
  )
  return (
    <SpringPressable
      aria-label={isLocked ? joinLabel(summary.name, lockedText) : summary.accessibilityLabel}
      aria-selected={isActive}
      className={`min-h-[88px] flex-row items-center overflow-hidden rounded-card py-2.5 ${isNarrow ? 'gap-1.5 pl-2 pr-3' : 'gap-2.5 pl-3 pr-4'}`}
      {...props}
    >
      <LinearGradient
        colors={
          isLocked ? [colors.sheet, colors.sheet] : getSkyColors(colors, summary.elevationDeg)
        }
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View
        className={`absolute inset-0 rounded-card ${isActive ? 'border-2 border-positive' : 'border border-border'}`}
      />
      <View className={isLocked ? 'opacity-40' : ''}>
        <MiniDial {...summary.dial} colors={colors} variant='icon' size={isNarrow ? 52 : 66} />
      </View>
      <View className='flex-1 gap-px'>
        <View className='flex-row items-center gap-1.5'>
          <Text variant='subheading' numberOfLines={2} className='shrink'>
            {summary.name}
          </Text>
          {place.isCurrentLocation && !isActive && <Icon name='navigate' size={13} />}
          {isActive && <Icon name='checkmark-circle' size={17} color='positive' />}
        </View>
        {place.subtitle !== '' && (
          <Text variant='secondary' color='skyMuted'>
            {place.subtitle}
          </Text>
        )}
        {isLocked ? <Text variant='secondary'>{lockedText}</Text> : <SunTimes summary={summary} />}
        {isLargeText && !isLocked && time}
      </View>
      {isLocked ? <Icon name='lock-closed' color='muted' /> : !isLargeText && time}
    </SpringPressable>
  )
}
