import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { formatDarkSky } from '../../utils/moonText'
import { ListItem } from '../ListItem'

export function DarkSkyRow({ day }) {
  const locale = useLocale()
  return (
    <View accessible className='-mb-2 mt-3 border-t border-border'>
      <ListItem
        icon='sparkles'
        iconColor='sunset'
        title={locale.t('moon.darkSky.title')}
        subtitle={formatDarkSky(day, locale)}
      />
    </View>
  )
}
