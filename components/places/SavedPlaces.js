import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { FlatList, View } from 'react-native'
import { useAccess } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { usePlaces } from '../../contexts/PlacesContext'
import { findFreePlace, isPlaceLocked } from '../../utils/access'
import { EmptyState } from '../EmptyState'
import { GroupTitle } from '../ListGroup'
import { Text } from '../Text'
import { useTabScroll } from '../useTabScroll'
import { CurrentLocationItem } from './CurrentLocationItem'
import { PlaceRow } from './PlaceRow'

export function SavedPlaces({ onAction, onLocated }) {
  const { t } = useLocale()
  const access = useAccess()
  const { places, activePlace } = usePlaces()
  const freePlace = findFreePlace(places, activePlace?.id)
  const hasPlaces = places.length > 0
  const { scrollRef } = useTabScroll()
  const [swipedPlaceId, setSwipedPlaceId] = useState(null)
  useFocusEffect(useCallback(() => () => setSwipedPlaceId(null), []))

  const renderPlace = ({ item: place }) => (
    <View className='mb-2.5'>
      <PlaceRow
        place={place}
        isActive={place.id === activePlace.id}
        isLocked={isPlaceLocked(place, freePlace, access)}
        isSwiped={place.id === swipedPlaceId}
        onSwipe={setSwipedPlaceId}
        onAction={onAction}
      />
    </View>
  )
  return (
    <FlatList
      ref={scrollRef}
      data={places}
      renderItem={renderPlace}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      ListHeaderComponent={
        <View className='gap-2.5'>
          <CurrentLocationItem onLocated={onLocated} />
          {hasPlaces && <GroupTitle>{t('places.saved')}</GroupTitle>}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon='earth'
          iconColor='precipitation'
          title={t('places.empty')}
          message={t('places.emptyMessage')}
        />
      }
      ListFooterComponent={
        hasPlaces ? (
          <Text variant='secondary' className='text-center'>
            {t('places.editHint')}
          </Text>
        ) : null
      }
    />
  )
}
