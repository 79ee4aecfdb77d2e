import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget'
import { buildMiniDialSvg } from '../utils/miniDialSvg'
import { selectEventTextStyle, WIDGET_HEIGHT } from '../utils/widgetLayout'
import { WidgetLabel } from './WidgetLabel'

const CENTERED = { alignItems: 'center', justifyContent: 'center' }

function NextEvent({ text, appearance, captionStyle }) {
  return (
    <FlexWidget style={CENTERED}>
      <WidgetLabel text={text.eventLabel} variant='label' appearance={appearance} />
      <FlexWidget style={{ flexDirection: 'row', ...CENTERED }}>
        <WidgetLabel
          text={text.eventValue}
          variant={selectEventTextStyle(text)}
          appearance={appearance}
        />
        {text.eventUnit !== '' && (
          <WidgetLabel text={` ${text.eventUnit}`} variant='unit' appearance={appearance} />
        )}
      </FlexWidget>
      <WidgetLabel
        text={text.placeName}
        variant='detail'
        appearance={appearance}
        style={captionStyle}
      />
    </FlexWidget>
  )
}

/** Shows the next event of `text`, or the dial's `message` when there is no text. */
export function WidgetDial({ dial, text, appearance }) {
  const size = Math.round(WIDGET_HEIGHT * appearance.scale)
  const square = { width: size, height: size }
  const captionStyle = { width: Math.round(size * 0.52), textAlign: 'center' }
  const svg = buildMiniDialSvg({
    ...dial,
    id: 'dial',
    colors: appearance.colors,
    variant: 'widget',
  })
  return (
    <OverlapWidget style={square}>
      <SvgWidget svg={svg} style={square} />
      <FlexWidget style={{ ...square, ...CENTERED }}>
        {text ? (
          <NextEvent text={text} appearance={appearance} captionStyle={captionStyle} />
        ) : (
          <WidgetLabel
            text={dial.message}
            variant='detail'
            appearance={appearance}
            maxLines={4}
            style={captionStyle}
          />
        )}
      </FlexWidget>
    </OverlapWidget>
  )
}
