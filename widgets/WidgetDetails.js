import Ionicons from '@expo/vector-icons/Ionicons'
import { FlexWidget, IconWidget } from 'react-native-android-widget'
import { addAlpha } from '../theme/color'
import { WidgetLabel } from './WidgetLabel'

const ROW = { flexDirection: 'row', alignItems: 'center' }
const FULL_WIDTH = { width: 'match_parent' }

function Temperature({ entry, appearance }) {
  return (
    <FlexWidget style={ROW}>
      {entry.weatherIcon !== null && (
        <IconWidget
          font='Ionicons'
          icon={String.fromCodePoint(Ionicons.glyphMap[entry.weatherIcon])}
          size={Math.round(17 * appearance.scale)}
          style={{ color: appearance.colors.text, marginRight: 4 }}
        />
      )}
      <WidgetLabel text={entry.temperature} variant='temperature' appearance={appearance} />
    </FlexWidget>
  )
}

function GoldenHour({ text, appearance }) {
  const { colors } = appearance
  const separator = { height: 1, marginVertical: 8, backgroundColor: addAlpha(colors.text, 0.2) }
  const dot = { width: 10, height: 10, borderRadius: 5, marginRight: 6 }
  return (
    <FlexWidget style={FULL_WIDTH}>
      <FlexWidget style={{ ...FULL_WIDTH, ...separator }} />
      <FlexWidget style={ROW}>
        <FlexWidget style={{ ...dot, backgroundColor: colors.golden }} />
        <WidgetLabel text={text} variant='detail' appearance={appearance} maxLines={2} />
      </FlexWidget>
    </FlexWidget>
  )
}

export function WidgetDetails({ text, entry, appearance }) {
  return (
    <FlexWidget style={{ flex: 1, width: 0, paddingLeft: 6, paddingRight: 16 }}>
      <FlexWidget style={{ ...ROW, ...FULL_WIDTH, justifyContent: 'space-between' }}>
        <WidgetLabel text={text.dayLengthLabel} variant='label' appearance={appearance} />
        {entry.temperature !== null && <Temperature entry={entry} appearance={appearance} />}
      </FlexWidget>
      <WidgetLabel text={text.dayLength} variant='time' appearance={appearance} />
      <WidgetLabel text={text.dayLengthDetail} variant='detail' appearance={appearance} />
      {text.goldenHour !== null && <GoldenHour text={text.goldenHour} appearance={appearance} />}
    </FlexWidget>
  )
}
