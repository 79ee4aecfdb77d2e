import { View } from 'react-native'
import { Button } from '../components/Button'
import { CircleButton } from '../components/CircleButton'
import { LogoDial } from '../components/dial/LogoDial'
import { HeroLayout } from '../components/HeroLayout'
import { HeroMessage } from '../components/HeroMessage'
import { BenefitList } from '../components/paywall/BenefitList'
import { PurchasePanel } from '../components/paywall/PurchasePanel'
import { usePaywallExit } from '../components/paywall/usePaywallExit'
import { Text } from '../components/Text'
import { useScreenMetrics } from '../components/useScreenMetrics'
import { useAccess } from '../contexts/EntitlementContext'
import { useLocale } from '../contexts/LocaleContext'

const OTHER_CONTENT_HEIGHT = 694

export function PaywallScreen({ navigation, route }) {
  const { t } = useLocale()
  const { isFull } = useAccess()
  const { isNarrow, height } = useScreenMetrics()
  usePaywallExit(isFull)

  if (isFull) {
    return (
      <HeroLayout
        sky='day'
        footer={<Button label={t('common.continue')} onPress={navigation.goBack} />}
      >
        <HeroMessage
          scene='morning'
          icon='checkmark'
          title={t('paywall.successTitle')}
          message={t('paywall.successMessage')}
        />
      </HeroLayout>
    )
  }
  return (
    <HeroLayout
      sky='night'
      isCentered={false}
      corner={<CircleButton icon='close' label={t('common.close')} onPress={navigation.goBack} />}
      footer={<PurchasePanel />}
    >
      <LogoDial scene='evening' size={Math.min(200, Math.max(72, height - OTHER_CONTENT_HEIGHT))} />
      <View className='mb-3'>
        <Text variant={isNarrow ? 'heading' : 'title'} role='heading' className='text-center'>
          {t('paywall.title')}
        </Text>
      </View>
      <BenefitList leadingFeature={route.params.feature} />
    </HeroLayout>
  )
}
