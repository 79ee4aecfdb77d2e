import { View } from 'react-native'
import { SKY_LAYERS } from '../../theme/sky'
import { SkyGradient } from './SkyGradient'

/** A backdrop of the sky layer called `name`. */
export function StaticSky({ name }) {
  return (
    <View className='absolute left-0 right-0 top-0 h-[83%]'>
      <SkyGradient layer={SKY_LAYERS.find((layer) => layer.name === name)} />
    </View>
  )
}
