import { LinearGradient } from 'expo-linear-gradient'
import { memo } from 'react'
import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { THEMES } from '../../theme/themes'
import { LOGO_DIAL } from '../../utils/dialArcs'
import { joinLabel } from '../../utils/format/text'
import { MiniDial } from '../dial/MiniDial'
import { Icon } from '../Icon'
import { CARD_CLASS } from '../InfoCard'
import { GroupTitle } from '../ListGroup'
import { SpringPressable } from '../SpringPressable'
import { Text } from '../Text'
import { useScreenMetrics } from '../useScreenMetrics'

const SWATCH_STYLE = { borderRadius: 15, alignItems: 'center', justifyContent: 'center' }

const Swatch = memo(function Swatch({ colors, size }) {
  return (
    <LinearGradient
      colors={[colors.skyDayTop, colors.skyDayBottom]}
      style={[SWATCH_STYLE, { width: size, height: size }]}
    >
      <MiniDial {...LOGO_DIAL} colors={colors} size={size * 0.8} />
    </LinearGradient>
  )
})

function ThemeOption({ theme, isSelected, isLocked, onSelect }) {
  const { t } = useLocale()
  const { isNarrow, isLargeText } = useScreenMetrics()
  const name = t(`themes.${theme.name}`)
  return (
    <SpringPressable
      role='radio'
      aria-label={joinLabel(name, isLocked && t('common.locked'))}
      aria-checked={isSelected}
      onPress={() => onSelect(theme)}
      style={{ width: isLargeText ? '50%' : '25%' }}
      className='items-center'
    >
      <View
        className={`rounded-card border-2 p-[3px] ${isSelected ? 'border-positive' : 'border-transparent'}`}
      >
        <Swatch colors={theme.colors} size={isNarrow ? 55 : 68} />
        <View className='absolute inset-[3px] rounded-[15px] border border-border' />
        {isLocked && (
          <View className='absolute -right-1 -top-1 h-5 w-5 items-center justify-center rounded-full border border-track bg-sheet'>
            <Icon name='lock-closed' size={10} />
          </View>
        )}
      </View>
      <Text variant='secondary' color='text' className='text-center'>
        {name}
      </Text>
    </SpringPressable>
  )
}

export function ThemePicker({ themeId, isLocked, onSelect }) {
  const title = useLocale().t('settings.theme')
  return (
    <View>
      <GroupTitle>{title}</GroupTitle>
      <View
        role='radiogroup'
        aria-label={title}
        className={`${CARD_CLASS} flex-row flex-wrap gap-y-2 p-2.5`}
      >
        {THEMES.map((theme) => (
          <ThemeOption
            key={theme.id}
            theme={theme}
            isSelected={theme.id === themeId}
            isLocked={isLocked?.(theme)}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  )
}
