import { StatusBar } from 'expo-status-bar'
import { useLocale } from '../../contexts/LocaleContext'
import { Button } from '../Button'
import { HeroLayout } from '../HeroLayout'
import { HeroMessage } from '../HeroMessage'
import { ThemeVariables } from '../ThemeVariables'

const ICONS = { storage: 'file-tray-full', unexpected: 'cloudy-night' }

/** Replaces the whole app. `kind` is "storage" or "unexpected". */
export function FailureView({ kind, onRetry }) {
  const { t } = useLocale()
  return (
    <ThemeVariables>
      <StatusBar style='light' />
      <HeroLayout sky='night' footer={<Button label={t('common.retry')} onPress={onRetry} />}>
        <HeroMessage
          scene='midnight'
          icon={ICONS[kind]}
          title={t(`failure.${kind}.title`)}
          message={t(`failure.${kind}.message`)}
        />
      </HeroLayout>
    </ThemeVariables>
  )
}
