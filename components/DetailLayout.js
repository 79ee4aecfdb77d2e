import { useNavigation } from '@react-navigation/native'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocale } from '../contexts/LocaleContext'
import { CardStack } from './CardStack'
import { CircleButton } from './CircleButton'
import { ScreenFrame } from './ScreenFrame'
import { Text } from './Text'
import { useScreenMetrics } from './useScreenMetrics'

/** A pushed screen: a header with a back button and `actions`, above scrolling cards. */
export function DetailLayout({ title, subtitle, actions, children }) {
  const navigation = useNavigation()
  const { t } = useLocale()
  const insets = useSafeAreaInsets()
  const { isNarrow } = useScreenMetrics()
  return (
    <ScreenFrame>
      <View className='flex-row items-center gap-1.5 px-4 pb-3 pt-2'>
        <CircleButton icon='arrow-back' label={t('common.back')} onPress={navigation.goBack} />
        <View className='ml-1.5 flex-1'>
          <Text
            variant={isNarrow ? 'strong' : 'heading'}
            role='heading'
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant='secondary' numberOfLines={3} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}>
        <CardStack>{children}</CardStack>
      </ScrollView>
    </ScreenFrame>
  )
}
