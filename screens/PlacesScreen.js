import { PlaceSheets } from '../components/places/PlaceSheets'
import { SavedPlaces } from '../components/places/SavedPlaces'
import { SearchField } from '../components/places/SearchField'
import { SearchResults } from '../components/places/SearchResults'
import { usePlaceActions } from '../components/places/usePlaceActions'
import { usePlaceSearch } from '../components/places/usePlaceSearch'
import { ScreenFrame } from '../components/ScreenFrame'
import { ScreenTitle } from '../components/ScreenTitle'
import { useLocale } from '../contexts/LocaleContext'
import { usePlaces } from '../contexts/PlacesContext'

export function PlacesScreen({ navigation }) {
  const { t } = useLocale()
  const { places } = usePlaces()
  const { query, setQuery, isSearching, response, retrySearch } = usePlaceSearch()
  const actions = usePlaceActions(showSunScreen)

  function showSunScreen() {
    setQuery('')
    if (navigation.isFocused()) navigation.navigate('Sun')
  }

  return (
    <ScreenFrame>
      <ScreenTitle>{t('tabs.Places')}</ScreenTitle>
      <SearchField query={query} onChange={setQuery} autoFocus={places.length === 0} />
      {isSearching ? (
        <SearchResults response={response} onSelect={actions.addResult} onRetry={retrySearch} />
      ) : (
        <SavedPlaces onAction={actions.handleAction} onLocated={showSunScreen} />
      )}
      <PlaceSheets actions={actions} />
    </ScreenFrame>
  )
}
