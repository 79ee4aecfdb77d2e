import { TextWidget } from 'react-native-android-widget'
import { FONTS } from '../theme/tokens'
import { WIDGET_TEXT_STYLES } from '../utils/widgetLayout'

/** `appearance` is { colors, scale }. Widget components are plain functions, with no context. */
export function WidgetLabel({ text, variant, appearance, maxLines = 1, style }) {
  const { fontSize, weight, isUppercase } = WIDGET_TEXT_STYLES[variant]
  return (
    <TextWidget
      text={isUppercase ? text.toUpperCase() : text}
      maxLines={maxLines}
      truncate='END'
      allowFontScaling={false}
      style={{
        color: appearance.colors.text,
        fontFamily: FONTS[weight],
        fontSize: Math.round(fontSize * appearance.scale),
        ...style,
      }}
    />
  )
}
