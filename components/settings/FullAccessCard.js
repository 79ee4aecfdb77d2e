import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { useNowMs } from '../../contexts/ClockContext'
import { useAccess, useEntitlement } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { usePaywall } from '../../contexts/PaywallContext'
import { useServices } from '../../contexts/ServicesContext'
import { useTheme } from '../../contexts/ThemeContext'
import { useLinks } from '../../contexts/useLinks'
import { LOGO_DIAL } from '../../utils/dialArcs'
import { joinLabel } from '../../utils/format/text'
import { formatSubscriptionStatus } from '../../utils/subscriptionText'
import { MiniDial } from '../dial/MiniDial'
import { Icon } from '../Icon'
import { SpringPressable } from '../SpringPressable'
import { Text } from '../Text'

export function FullAccessCard() {
  const locale = useLocale()
  const { t } = locale
  const { colors } = useTheme()
  const { billing } = useServices()
  const { entitlement } = useEntitlement()
  const { openPaywall } = usePaywall()
  const { openUrl } = useLinks()
  const nowMs = useNowMs()
  const { isFull } = useAccess()
  const status = isFull
    ? formatSubscriptionStatus(entitlement, nowMs, locale)
    : t('subscription.teaser')
  const action = isFull && t('subscription.manage')

  return (
    <SpringPressable
      aria-label={joinLabel(t('subscription.title'), status, action)}
      onPress={() => (isFull ? openUrl(billing.manageUrl) : openPaywall())}
      className='min-h-[84px] flex-row items-center gap-2.5 overflow-hidden rounded-card py-3 pl-3.5 pr-4'
    >
      <LinearGradient
        colors={[colors.skyHorizonTop, colors.skyHorizonBottom]}
        start={{ x: 0, y: 0.3 }}
        end={{ x: 1, y: 0.7 }}
        style={StyleSheet.absoluteFill}
      />
      <View className='absolute inset-0 rounded-card border border-border' />
      <MiniDial {...LOGO_DIAL} sunAngleDeg={297} colors={colors} size={54} />
      <View className='flex-1'>
        <Text variant='subheading'>{t('subscription.title')}</Text>
        <Text variant='secondary' color='skyMuted'>
          {status}
        </Text>
        {action && (
          <Text variant='control' className='mt-0.5 underline'>
            {action}
          </Text>
        )}
      </View>
      <Icon name={isFull ? 'open-outline' : 'chevron-forward'} size={18} />
    </SpringPressable>
  )
}
