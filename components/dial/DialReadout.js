import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useSelectedDay, useSelectedMs } from '../../contexts/SelectionContext'
import { describeDialReadout } from '../../utils/dialReadout'
import { formatDate } from '../../utils/format/dates'
import { formatQuantity } from '../../utils/format/numbers'
import { joinLabel } from '../../utils/format/text'
import { getAdjustableProps } from '../adjustableProps'
import { Text } from '../Text'

const PLAIN_SIZES = { phase: 12, time: 64, shortTime: 56, unit: 17, detail: 16 }
const RING_SIZES = { time: 38, shortTime: 30, unit: 11, detail: 12.5 }

/** The dial's text, and its adjustable control for screen readers. It scales with the dial. */
export function DialReadout({ scale, hasRings, goldenHourEnabled, onStep }) {
  const day = useSelectedDay()
  const selectedMs = useSelectedMs()
  const locale = useLocale()
  const readout = describeDialReadout(day, selectedMs, goldenHourEnabled, locale)
  const { time, phaseName, nextEvent } = readout
  const label = locale.t('sun.dial.label')
  const dateText = formatDate(day.date, 'long', locale)
  const valueText = joinLabel(formatQuantity(time), dateText, phaseName, nextEvent)
  const getSizeProps = (name) => ({
    allowFontScaling: false,
    size: (hasRings ? RING_SIZES : PLAIN_SIZES)[name] * scale,
    className: 'text-center',
  })

  return (
    <View
      {...getAdjustableProps(label, valueText, (direction) => onStep(selectedMs, direction))}
      className='absolute inset-0 items-center justify-center'
    >
      {!hasRings && (
        <Text
          variant='label'
          color={readout.isBright ? 'sunrise' : 'sunset'}
          {...getSizeProps('phase')}
        >
          {phaseName}
        </Text>
      )}
      <Text variant='clock' {...getSizeProps(time.unit ? 'shortTime' : 'time')}>
        {time.value}
        {time.unit ? <Text {...getSizeProps('unit')}>{` ${time.unit}`}</Text> : null}
      </Text>
      <View style={{ width: (hasRings ? 92 : 210) * scale, marginTop: -4 * scale }}>
        <Text color='skyMuted' {...getSizeProps('detail')}>
          {hasRings ? phaseName : nextEvent}
        </Text>
      </View>
    </View>
  )
}
