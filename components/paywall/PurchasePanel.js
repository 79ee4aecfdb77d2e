import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { View } from 'react-native'
import { useEntitlement } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { useServices } from '../../contexts/ServicesContext'
import { describeOffer } from '../../utils/subscriptionText'
import { Banner } from '../Banner'
import { Button } from '../Button'
import { Text } from '../Text'
import { TextButton } from '../TextButton'
import { useSingleFlight } from '../useSingleFlight'
import { PlanCard } from './PlanCard'
import { useOffer } from './useOffer'
import { useRestore } from './useRestore'

function OfferControls({ offer, isBusy, runOnce }) {
  const locale = useLocale()
  const { t } = locale
  const { logger } = useServices()
  const { purchaseProduct } = useEntitlement()
  const [noticeCode, setNoticeCode] = useState(null)
  const text = describeOffer(offer, locale)

  async function purchaseOffer() {
    setNoticeCode(null)
    try {
      const { active } = await purchaseProduct(offer.productId)
      if (!active) setNoticeCode('purchasePending')
    } catch (error) {
      if (error.code === 'purchaseCancelled') return
      logger.warn(error)
      setNoticeCode(error.code === 'purchasePending' ? error.code : 'purchaseFailed')
    }
  }

  return (
    <>
      {noticeCode && (
        <Banner
          icon={noticeCode === 'purchasePending' ? 'hourglass' : 'alert-circle'}
          message={t(`errors.${noticeCode}`)}
        />
      )}
      <PlanCard price={offer.price} summary={text.summary} />
      <Button
        label={isBusy ? t('paywall.waiting') : text.action}
        isBusy={isBusy}
        onPress={() => runOnce(purchaseOffer)}
      />
      <Text variant='caption' className='text-center'>
        {text.terms}
      </Text>
    </>
  )
}

function OfferStatus({ errorCode, onRetry }) {
  const { t } = useLocale()
  const navigation = useNavigation()
  if (!errorCode) {
    return (
      <>
        <PlanCard summary={t('paywall.loading')} />
        <Button isBusy isSecondary label={t('paywall.waiting')} />
      </>
    )
  }
  return (
    <>
      <Banner icon='storefront' message={t(`errors.${errorCode}`)} />
      {errorCode === 'storeUnavailable' ? (
        <Button isSecondary label={t('paywall.continueFree')} onPress={navigation.goBack} />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
    </>
  )
}

export function PurchasePanel() {
  const { t } = useLocale()
  const navigation = useNavigation()
  const { offer, errorCode, loadOffer } = useOffer()
  const restorePurchases = useRestore()
  const [isBusy, runOnce] = useSingleFlight()
  return (
    <>
      {offer ? (
        <OfferControls offer={offer} isBusy={isBusy} runOnce={runOnce} />
      ) : (
        <OfferStatus errorCode={errorCode} onRetry={loadOffer} />
      )}
      <View className='-my-2 flex-row flex-wrap justify-evenly gap-x-2'>
        <TextButton label={t('subscription.restore')} onPress={() => runOnce(restorePurchases)} />
        {['terms', 'privacy'].map((page) => (
          <TextButton
            key={page}
            label={t(`paywall.links.${page}`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </View>
    </>
  )
}
