import { memo, useEffect, useRef } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useLocale } from '../../contexts/LocaleContext'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { PlaceCard } from './PlaceCard'

export const PLACE_ACTIONS = [
  { name: 'rename', icon: 'pencil', color: 'text' },
  { name: 'delete', icon: 'trash', color: 'danger' },
]

/** `onAction(name, place)` receives "select", "menu", "rename" or "delete". */
export const PlaceRow = memo(function PlaceRow({ place, isSwiped, onSwipe, onAction, ...props }) {
  const { t } = useLocale()
  const swipeableRef = useRef(null)

  // Closes the row when another one opens, or the user leaves the tab.
  useEffect(() => (isSwiped ? swipeableRef.current.close : undefined), [isSwiped])

  // Screen readers reach these through the card's accessibility actions.
  const renderActions = (_progress, _translation, swipeable) => (
    <View aria-hidden className='flex-row gap-2 pl-2'>
      {PLACE_ACTIONS.map(({ name, icon, color }) => (
        <Pressable
          key={name}
          role='button'
          aria-label={t(`places.${name}`)}
          onPress={() => {
            swipeable.close()
            onAction(name, place)
          }}
          className='min-w-[76px] items-center justify-center gap-1 rounded-card bg-control px-2 active:opacity-60'
        >
          <Icon name={icon} color={color} />
          <Text variant='secondary' color={color} maxFontSizeMultiplier={1.3}>
            {t(`places.${name}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  )

  return (
    <Swipeable
      ref={swipeableRef}
      onSwipeableWillOpen={() => onSwipe(place.id)}
      renderRightActions={renderActions}
      overshootRight={false}
      rightThreshold={40}
    >
      <PlaceCard
        place={place}
        onPress={() => onAction('select', place)}
        onLongPress={() => onAction('menu', place)}
        accessibilityActions={PLACE_ACTIONS.map(({ name }) => ({
          name,
          label: t(`places.${name}`),
        }))}
        onAccessibilityAction={(event) => onAction(event.nativeEvent.actionName, place)}
        {...props}
      />
    </Swipeable>
  )
})
