import { View } from 'react-native'
import { useLocale } from '../contexts/LocaleContext'
import { joinLabel } from '../utils/format/text'
import { CircleButton } from './CircleButton'

/** Moves a time earlier or later. `onStep` receives -1 or 1, and `label` names the time. */
export function Stepper({ label, canDecrease = true, canIncrease = true, onStep }) {
  const { t } = useLocale()
  return (
    <View className='flex-row gap-2'>
      <CircleButton
        icon='remove'
        label={joinLabel(label, t('time.earlier'))}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <CircleButton
        icon='add'
        label={joinLabel(label, t('time.later'))}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  )
}
