import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useAccess } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { usePaywall } from '../../contexts/PaywallContext'
import { GroupTitle, ListGroup } from '../ListGroup'
import { NavigationItem } from '../ListItem'
import { WidgetPreview } from '../widget/WidgetPreview'
import { WidgetWeatherCredit } from '../widget/WidgetWeatherCredit'

export function WidgetGroup() {
  const { t } = useLocale()
  const navigation = useNavigation()
  const { runWithAccess } = usePaywall()
  return (
    <View>
      <GroupTitle>{t('widget.title')}</GroupTitle>
      <WidgetPreview />
      <View className='min-h-2.5'>
        <WidgetWeatherCredit />
      </View>
      <ListGroup>
        <NavigationItem
          icon='color-palette'
          iconColor='humidity'
          title={t('widget.appearance')}
          subtitle={t('widget.appearanceSubtitle')}
          isLocked={!useAccess().widgetStyle}
          onPress={() =>
            runWithAccess('widgetStyle', () => navigation.navigate('WidgetAppearance'))
          }
        />
      </ListGroup>
    </View>
  )
}
