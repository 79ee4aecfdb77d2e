import { useNavigation } from '@react-navigation/native'
import { useLocale } from '../contexts/LocaleContext'
import { Button } from './Button'
import { HeroLayout } from './HeroLayout'
import { HeroMessage } from './HeroMessage'

export function NoPlaceState() {
  const { t } = useLocale()
  const navigation = useNavigation()
  return (
    <HeroLayout sky='night'>
      <HeroMessage scene='midnight' title={t('sun.empty.title')} message={t('sun.empty.message')} />
      <Button
        label={t('sun.empty.action')}
        onPress={() => navigation.navigate('Places')}
        style={{ minWidth: 236, alignSelf: 'center', marginTop: 22 }}
      />
    </HeroLayout>
  )
}
