import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useLocale } from '../../contexts/LocaleContext'
import { useServices } from '../../contexts/ServicesContext'
import { applyTimeout } from '../../utils/promises'

const SEARCH_TIMEOUT_MS = 8000

/** `response` is { results, errorCode }, or null before the first answer to a query. */
export function usePlaceSearch() {
  const { placeSearch, backButton } = useServices()
  const { language } = useLocale()
  const [query, setQuery] = useState('')
  const [retryCount, setRetryCount] = useState(0)
  const [response, setResponse] = useState(null)
  const isSearching = query.trim() !== ''

  useEffect(() => {
    if (!isSearching) {
      setResponse(null)
      return undefined
    }
    let isCurrent = true
    applyTimeout(placeSearch.searchPlaces(query, language), SEARCH_TIMEOUT_MS)
      .then((results) => ({ results, errorCode: null }))
      .catch((error) => ({ results: [], errorCode: error.code ?? 'searchFailed' }))
      .then((nextResponse) => isCurrent && setResponse(nextResponse))
    return () => {
      isCurrent = false
    }
  }, [isSearching, language, placeSearch, query, retryCount])

  // Android's back button leaves the search before it leaves the tab.
  useFocusEffect(
    useCallback(
      () => (isSearching ? backButton.interceptPresses(() => setQuery('')) : undefined),
      [backButton, isSearching]
    )
  )

  return {
    query,
    setQuery,
    isSearching,
    response,
    retrySearch: () => setRetryCount(retryCount + 1),
  }
}
