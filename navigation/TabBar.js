import { Platform, Pressable, View } from 'react-native'
import { Icon } from '../components/Icon'
import { Text } from '../components/Text'
import { useLocale } from '../contexts/LocaleContext'

const ICONS = { Sun: 'sunny', Calendar: 'calendar', Places: 'location', Settings: 'settings' }

// iOS has no trait for a tab.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' })

export function TabBar({ state, navigation, insets }) {
  const { t } = useLocale()
  return (
    <View
      role='tablist'
      className='flex-row border-t border-border bg-tab-bar'
      style={{ paddingBottom: Math.max(insets.bottom - 6, 4) }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index
        const color = isSelected ? 'text' : 'muted'
        return (
          <Pressable
            key={name}
            role={TAB_ROLE}
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
              navigation.navigate(name)
            }}
            className='flex-1 items-center gap-0.5 pt-1.5 active:opacity-60'
          >
            <View
              className={`h-8 w-[52px] items-center justify-center rounded-xl ${isSelected ? 'bg-control' : 'bg-transparent'}`}
            >
              <Icon
                name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`}
                size={22}
                color={color}
              />
            </View>
            <Text variant='control' color={color} maxFontSizeMultiplier={1.3} size={11}>
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
