import { Path } from 'react-native-svg'
import { useTheme } from '../../contexts/ThemeContext'
import { buildRadialLinePath, RINGS } from '../../utils/dialGeometry'

export function Ticks({ anglesDeg }) {
  const { colors } = useTheme()
  return (
    <Path
      d={anglesDeg.map((angleDeg) => buildRadialLinePath(angleDeg, RINGS.tick)).join('')}
      stroke={colors.text}
      strokeOpacity={0.45}
      strokeWidth={1.3}
      strokeLinecap='round'
    />
  )
}
