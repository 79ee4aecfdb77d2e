import Svg, { Circle, G, Path } from 'react-native-svg'
import { useTheme } from '../../contexts/ThemeContext'
import { buildMoonPath } from '../../utils/moonShape'

const RADIUS = 28

/** The larger maria as [x, y, radius], with north up. */
const MARIA = [
  [-8, -13, 6.5],
  [6, -11, 4.5],
  [12, -2, 5],
  [-16, 1, 6],
  [-6, 11, 4.5],
  [21, -8, 2.5],
]

export function MoonDisk({ moonDay, latitude }) {
  const { colors } = useTheme()
  return (
    <Svg width={68} height={68} viewBox='-34 -34 68 68'>
      <Circle r={33.5} fill={colors.night} stroke={colors.border} />
      <Circle r={RADIUS} fill={colors.astronomical} />
      <Path d={buildMoonPath(moonDay, latitude, RADIUS)} fill={colors.moon} />
      <G fill={colors.night} fillOpacity={0.12} transform={`rotate(${latitude < 0 ? 180 : 0})`}>
        {MARIA.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} />
        ))}
      </G>
    </Svg>
  )
}
