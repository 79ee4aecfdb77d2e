import { ScrollView } from 'react-native'
import { CardStack } from '../components/CardStack'
import { ScreenFrame } from '../components/ScreenFrame'
import { ScreenTitle } from '../components/ScreenTitle'
import { AboutGroup } from '../components/settings/AboutGroup'
import { AppThemePicker } from '../components/settings/AppThemePicker'
import { DisplayGroup } from '../components/settings/DisplayGroup'
import { FullAccessCard } from '../components/settings/FullAccessCard'
import { NotificationsGroup } from '../components/settings/NotificationsGroup'
import { WidgetGroup } from '../components/settings/WidgetGroup'
import { useTabScroll } from '../components/useTabScroll'
import { useLocale } from '../contexts/LocaleContext'

export function SettingsScreen() {
  const { t } = useLocale()
  const { scrollRef } = useTabScroll()
  return (
    <ScreenFrame>
      <ScrollView ref={scrollRef} contentContainerStyle={{ paddingBottom: 20 }}>
        <ScreenTitle>{t('tabs.Settings')}</ScreenTitle>
        <CardStack>
          <FullAccessCard />
          <AppThemePicker />
          <DisplayGroup />
          <NotificationsGroup />
          <WidgetGroup />
          <AboutGroup />
        </CardStack>
      </ScrollView>
    </ScreenFrame>
  )
}
