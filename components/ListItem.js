import { Pressable, View } from 'react-native'
import { useLocale } from '../contexts/LocaleContext'
import { joinDetails, joinLabel } from '../utils/format/text'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { SwitchIndicator } from './SwitchIndicator'
import { Text } from './Text'
import { useScreenMetrics } from './useScreenMetrics'

const ROW_CLASS = 'min-h-[58px] flex-row items-center gap-3 py-[7px]'

/** A row of a ListGroup. `children` is its trailing control or icon. */
export function ListItem({ icon, iconColor, title, subtitle, onPress, children, ...props }) {
  const content = (
    <>
      {icon && <IconTile name={icon} color={iconColor} />}
      <View className='flex-1'>
        <Text>{title}</Text>
        {subtitle ? <Text variant='secondary'>{subtitle}</Text> : null}
      </View>
      {children}
    </>
  )
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>
  return (
    <Pressable
      role='button'
      aria-label={joinLabel(title, subtitle)}
      onPress={onPress}
      className={`${ROW_CLASS} active:opacity-60 ${props.disabled ? 'opacity-50' : ''}`}
      {...props}
    >
      {content}
    </Pressable>
  )
}

export function SwitchItem({ isOn, onChange, ...props }) {
  return (
    <ListItem role='switch' aria-checked={isOn} onPress={() => onChange(!isOn)} {...props}>
      <SwitchIndicator isOn={isOn} />
    </ListItem>
  )
}

/** Leads to another screen, or to the Paywall when `isLocked`. */
export function NavigationItem({ isLocked = false, value, ...props }) {
  const { t } = useLocale()
  const { isLargeText } = useScreenMetrics()
  const label = joinLabel(props.title, props.subtitle, value, isLocked && t('common.locked'))
  return (
    <ListItem
      aria-label={label}
      {...props}
      subtitle={joinDetails(isLargeText && value, props.subtitle)}
    >
      {value && !isLargeText && <Text variant='strong'>{value}</Text>}
      <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={17} color='muted' />
    </ListItem>
  )
}
