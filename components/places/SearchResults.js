import { memo } from 'react'
import { ScrollView } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { formatSubtitle } from '../../utils/placeRules'
import { Button } from '../Button'
import { EmptyState } from '../EmptyState'
import { Icon } from '../Icon'
import { ListGroup } from '../ListGroup'
import { ListItem } from '../ListItem'
import { useStableCallback } from '../useStableCallback'

const COORDINATE_ERRORS = ['latitudeRange', 'longitudeRange', 'minutesRange', 'coordinateFormat']

function SearchError({ errorCode, onRetry }) {
  const { t } = useLocale()
  if (COORDINATE_ERRORS.includes(errorCode)) {
    return (
      <EmptyState
        icon='locate'
        iconColor='danger'
        title={t('places.invalidCoordinates')}
        message={t(`errors.${errorCode}`)}
      />
    )
  }
  const isOffline = errorCode === 'network'
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      iconColor='danger'
      title={t(isOffline ? 'errors.network' : 'errors.searchFailed')}
      message={t('places.searchErrorMessage')}
    >
      <Button isSecondary label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  )
}

const ResultList = memo(function ResultList({ results, onSelect }) {
  const { t } = useLocale()
  if (results.length === 0) {
    return (
      <EmptyState icon='search' title={t('places.noMatch')} message={t('places.noMatchMessage')} />
    )
  }
  return (
    <ListGroup>
      {results.map((result, index) => (
        <ListItem
          key={index}
          icon='location'
          title={result.name}
          subtitle={formatSubtitle(result)}
          onPress={() => onSelect(result)}
        >
          <Icon name='add-circle-outline' size={22} color='muted' />
        </ListItem>
      ))}
    </ListGroup>
  )
})

export function SearchResults({ response, onSelect, onRetry }) {
  const selectResult = useStableCallback(onSelect)
  if (!response) return null
  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    >
      {response.errorCode ? (
        <SearchError errorCode={response.errorCode} onRetry={onRetry} />
      ) : (
        <ResultList results={response.results} onSelect={selectResult} />
      )}
    </ScrollView>
  )
}
