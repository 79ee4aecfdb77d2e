import { Button } from '../components/Button'
import { HeroLayout } from '../components/HeroLayout'
import { HeroMessage } from '../components/HeroMessage'
import { LocationExplanation } from '../components/onboarding/LocationExplanation'
import { useOnboarding } from '../components/onboarding/useOnboarding'
import { Text } from '../components/Text'
import { useLocale } from '../contexts/LocaleContext'

export function OnboardingScreen() {
  const { t } = useLocale()
  const { isLocating, errorCode, startLocating, finishOnboarding } = useOnboarding()
  const idleLabel = t(errorCode ? 'common.retry' : 'common.continue')

  // Apple asks for a single neutral button before a permission prompt, with no way to skip it.
  const footer = (
    <>
      <Button
        label={isLocating ? t('places.locating') : idleLabel}
        isBusy={isLocating}
        onPress={startLocating}
      />
      {errorCode ? (
        <Button
          isSecondary
          label={t('onboarding.search')}
          disabled={isLocating}
          onPress={finishOnboarding}
        />
      ) : (
        <Text variant='secondary' className='py-1 text-center'>
          {t('onboarding.footnote')}
        </Text>
      )}
    </>
  )
  return (
    <HeroLayout sky={errorCode ? 'twilight' : 'horizon'} footer={footer}>
      {errorCode ? (
        <HeroMessage
          scene='midnight'
          icon='navigate'
          title={t('onboarding.noPosition')}
          message={t(`errors.${errorCode}`)}
        />
      ) : (
        <LocationExplanation />
      )}
    </HeroLayout>
  )
}
