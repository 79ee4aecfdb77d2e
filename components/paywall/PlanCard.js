import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { Quantity } from '../Quantity'
import { Text } from '../Text'

/** Without a `price`, it shows a placeholder of the same size. */
export function PlanCard({ price, summary }) {
  const { t } = useLocale()
  return (
    <View
      accessible
      className={`min-h-16 flex-row flex-wrap items-center justify-between gap-x-2 rounded-card border-[1.5px] bg-card px-3.5 py-3 ${price ? 'border-accent' : 'border-border'}`}
    >
      <View className='shrink'>
        <Text variant='strong'>{t('paywall.plan')}</Text>
        <Text variant='secondary'>{summary}</Text>
      </View>
      {price ? (
        <Quantity value={price} unit={t('paywall.perYear')} />
      ) : (
        <View className='h-6 w-20 rounded-lg bg-control' />
      )}
    </View>
  )
}
