import { Pressable, View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { MAX_QUERY_LENGTH } from '../../utils/placeRules'
import { Icon } from '../Icon'
import { TextField } from '../TextField'

export function SearchField({ query, onChange, autoFocus }) {
  const { t } = useLocale()
  return (
    <View className='px-4 pb-3'>
      <TextField
        icon='search'
        label={t('places.searchLabel')}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        error={query.length >= MAX_QUERY_LENGTH ? t('errors.queryTooLong') : null}
        autoFocus={autoFocus}
        enterKeyHint='search'
      >
        {query !== '' && (
          <Pressable
            role='button'
            aria-label={t('places.clearSearch')}
            onPress={() => onChange('')}
            className='h-11 w-11 items-center justify-center active:opacity-50'
          >
            <Icon name='close-circle' size={19} color='muted' />
          </Pressable>
        )}
      </TextField>
    </View>
  )
}
