import { FlexWidget } from 'react-native-android-widget'
import { joinLabel } from '../utils/format/text'
import {
  describeWidgetDial,
  MEDIUM_WIDGET_WIDTH,
  WIDGET_HEIGHT,
  WIDGET_RADIUS,
} from '../utils/widgetLayout'
import { ANDROID_WIDGET_NAMES, WIDGET_URL } from './identifiers'
import { WidgetDetails } from './WidgetDetails'
import { WidgetDial } from './WidgetDial'

/** `content` comes from findWidgetContent, and the size is in density-independent pixels. */
export function renderSunWidget(snapshot, content, { widgetName, width, height }) {
  const isMedium = widgetName === ANDROID_WIDGET_NAMES.medium
  const designWidth = isMedium ? MEDIUM_WIDGET_WIDTH : WIDGET_HEIGHT
  const scale = Math.min(width / designWidth, height / WIDGET_HEIGHT)
  const appearance = { colors: snapshot.colors, scale }
  const dial = describeWidgetDial(snapshot, content)
  const text = content?.period.text
  const [from, to] = dial.skyColors
  return (
    <FlexWidget
      clickAction='OPEN_URI'
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={joinLabel(text?.accessibilityLabel, dial.temperature, dial.message)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: WIDGET_RADIUS,
        backgroundGradient: { from, to, orientation: 'TOP_BOTTOM' },
      }}
    >
      <WidgetDial dial={dial} text={text} appearance={appearance} />
      {isMedium && content && (
        <WidgetDetails text={text} entry={content.entry} appearance={appearance} />
      )}
    </FlexWidget>
  )
}
