import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { DIAL_VIEW_BOX } from '../../utils/dialGeometry'

/** One layer of a dial, in dial coordinates. It fills its square parent. */
export function DialCanvas({ children }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width='100%' height='100%' viewBox={DIAL_VIEW_BOX}>
        {children}
      </Svg>
    </View>
  )
}
