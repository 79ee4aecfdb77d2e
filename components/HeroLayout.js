import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenFrame } from './ScreenFrame'
import { StaticSky } from './sky/StaticSky'
import { useScreenMetrics } from './useScreenMetrics'

/** A full screen on the sky layer `sky`. `footer` stays in view, except with large text. */
export function HeroLayout({ sky, footer, corner, isCentered = true, children }) {
  const insets = useSafeAreaInsets()
  const { isLargeText } = useScreenMetrics()
  const footerView = footer && (
    <View className='gap-2.5 px-4 pt-2' style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
      {footer}
    </View>
  )
  return (
    <ScreenFrame backdrop={<StaticSky name={sky} />}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <View className={`grow px-6 py-2 ${isCentered ? 'justify-center' : ''}`}>{children}</View>
        {isLargeText && footerView}
      </ScrollView>
      {!isLargeText && footerView}
      <View className='absolute right-4' style={{ top: insets.top + 8 }}>
        {corner}
      </View>
    </ScreenFrame>
  )
}
