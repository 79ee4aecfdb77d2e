import { FONTS } from '../../theme/tokens'
import { WIDGET_TEXT_STYLES } from '../../utils/widgetLayout'
import { Text } from '../Text'

export function WidgetPreviewText({ variant, scale, ...props }) {
  const { fontSize, weight, isUppercase } = WIDGET_TEXT_STYLES[variant]
  return (
    <Text
      variant={isUppercase ? 'label' : 'body'}
      color={variant === 'label' || variant === 'detail' ? 'skyMuted' : 'text'}
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontFamily: FONTS[weight], fontSize: fontSize * scale }}
      {...props}
    />
  )
}
