import { View } from 'react-native'
import { LogoDial } from './dial/LogoDial'
import { FadeIn } from './FadeIn'
import { Icon } from './Icon'
import { Text } from './Text'
import { useScreenMetrics } from './useScreenMetrics'

/** The logo around an optional `icon`, above one statement. */
export function HeroMessage({ scene, icon, title, message }) {
  const size = Math.min(240, useScreenMetrics().height * 0.33)
  return (
    <FadeIn>
      <View aria-live='polite' className='gap-2 px-4'>
        <LogoDial size={size} scene={scene}>
          {icon && <Icon name={icon} size={size / 4} />}
        </LogoDial>
        <Text variant='heading' role='heading' className='mt-6 text-center' size={24}>
          {title}
        </Text>
        <Text color='skyMuted' className='text-center'>
          {message}
        </Text>
      </View>
    </FadeIn>
  )
}
