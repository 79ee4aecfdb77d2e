import { LinearGradient } from 'expo-linear-gradient'
import { View } from 'react-native'
import { ThemeProvider } from '../../contexts/ThemeContext'
import { joinLabel } from '../../utils/format/text'
import {
  describeWidgetDial,
  MEDIUM_WIDGET_WIDTH,
  selectEventTextStyle,
  WIDGET_HEIGHT,
  WIDGET_RADIUS,
} from '../../utils/widgetLayout'
import { MiniDial } from '../dial/MiniDial'
import { Icon } from '../Icon'
import { PhaseDot } from '../PhaseDot'
import { useScreenMetrics } from '../useScreenMetrics'
import { useWidgetContent } from './useWidgetContent'
import { WidgetPreviewText as Label } from './WidgetPreviewText'

function NextEvent({ text, scale }) {
  return (
    <>
      <Label variant='label' scale={scale}>
        {text.eventLabel}
      </Label>
      <View className='flex-row items-baseline gap-0.5'>
        <Label variant={selectEventTextStyle(text)} scale={scale}>
          {text.eventValue}
        </Label>
        {text.eventUnit !== '' && (
          <Label variant='unit' scale={scale}>
            {text.eventUnit}
          </Label>
        )}
      </View>
      <Label variant='detail' scale={scale} className='max-w-[52%]'>
        {text.placeName}
      </Label>
    </>
  )
}

function Details({ content: { period, entry }, colors, scale }) {
  const { text } = period
  return (
    <View className='flex-1 pl-1.5' style={{ paddingRight: 18 * scale }}>
      <View className='flex-row items-center gap-1'>
        <Label variant='label' scale={scale} className='flex-1'>
          {text.dayLengthLabel}
        </Label>
        {entry.weatherIcon && <Icon name={entry.weatherIcon} size={17 * scale} />}
        <Label variant='temperature' scale={scale}>
          {entry.temperature}
        </Label>
      </View>
      <Label variant='time' scale={scale}>
        {text.dayLength}
      </Label>
      <Label variant='detail' scale={scale}>
        {text.dayLengthDetail}
      </Label>
      {text.goldenHour && (
        <View
          className='mt-2 flex-row items-center gap-1.5 border-t pt-2'
          style={{ borderColor: colors.track }}
        >
          <PhaseDot phase='golden' />
          <Label variant='detail' scale={scale} color='text' numberOfLines={2} className='flex-1'>
            {text.goldenHour}
          </Label>
        </View>
      )}
    </View>
  )
}

/** The home-screen widget as it looks now, drawn from a snapshot like the real ones. */
export function WidgetPreview({ isSmall = false }) {
  const { theme, snapshot, content } = useWidgetContent()
  const scale = Math.min(useScreenMetrics().contentWidth / MEDIUM_WIDGET_WIDTH, 1.2)
  const dial = describeWidgetDial(snapshot, content)
  const text = content?.period.text
  const frame = {
    width: (isSmall ? WIDGET_HEIGHT : MEDIUM_WIDGET_WIDTH) * scale,
    borderRadius: WIDGET_RADIUS * scale,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  }
  return (
    <View
      accessible
      role='img'
      aria-label={joinLabel(text?.accessibilityLabel, dial.temperature, dial.message)}
      className='self-center'
    >
      <ThemeProvider theme={theme}>
        <LinearGradient colors={dial.skyColors} style={frame}>
          <View>
            <MiniDial
              {...dial}
              colors={snapshot.colors}
              variant='widget'
              size={WIDGET_HEIGHT * scale}
            />
            <View className='absolute inset-0 items-center justify-center'>
              {text ? (
                <NextEvent text={text} scale={scale} />
              ) : (
                <Label
                  variant='detail'
                  scale={scale}
                  numberOfLines={4}
                  className='max-w-[52%] text-center'
                >
                  {dial.message}
                </Label>
              )}
            </View>
          </View>
          {content && !isSmall && <Details content={content} colors={theme.colors} scale={scale} />}
        </LinearGradient>
      </ThemeProvider>
      <View
        className='absolute inset-0 border border-border'
        style={{ borderRadius: frame.borderRadius }}
      />
    </View>
  )
}
