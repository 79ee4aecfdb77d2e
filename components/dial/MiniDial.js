import { View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { buildMiniDialSvg } from '../../utils/miniDialSvg'
import { useSvgId } from '../useSvgId'

export function MiniDial({ size, ...dial }) {
  const xml = buildMiniDialSvg({ ...dial, id: useSvgId() })
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  )
}
