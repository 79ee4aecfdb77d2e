import { useState } from 'react'
import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { getPlaceName, validatePlaceName } from '../../utils/placeRules'
import { Button } from '../Button'
import { Sheet } from '../Sheet'
import { TextField } from '../TextField'

export function RenameSheet({ place, onSave, onClose }) {
  const { t } = useLocale()
  const initialName = getPlaceName(place, t)
  const [name, setName] = useState(initialName)
  const errorCode = validatePlaceName(name)
  const isEdited = name !== initialName

  function submitName() {
    if (!isEdited) onClose()
    else if (!errorCode) onSave(place, name)
  }

  return (
    <Sheet
      title={t('places.renameTitle')}
      onClose={onClose}
      hasKeyboard
      isBackdropDisabled={isEdited}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('places.nameLabel')}
        value={name}
        error={errorCode && t(`errors.${errorCode}`)}
        onChangeText={setName}
        onSubmitEditing={submitName}
        autoCapitalize='words'
        enterKeyHint='done'
      />
      <View className='mt-1 flex-row gap-2.5'>
        <Button isSecondary label={t('common.cancel')} onPress={onClose} style={{ flex: 1 }} />
        <Button
          label={t('common.save')}
          disabled={errorCode !== null}
          onPress={submitName}
          style={{ flex: 1 }}
        />
      </View>
    </Sheet>
  )
}
