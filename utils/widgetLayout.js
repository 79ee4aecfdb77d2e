// Sizes for a widget 164 points high, shared by the Android widget and the in-app preview.
export const WIDGET_HEIGHT = 164
export const MEDIUM_WIDGET_WIDTH = 352
export const WIDGET_RADIUS = 24

export const WIDGET_TEXT_STYLES = {
  label: { fontSize: 11, weight: 'semibold', isUppercase: true },
  time: { fontSize: 30, weight: 'regular' },
  longTime: { fontSize: 24, weight: 'regular' },
  unit: { fontSize: 11, weight: 'medium' },
  temperature: { fontSize: 16, weight: 'medium' },
  detail: { fontSize: 13, weight: 'regular' },
}

/** A date, or a two-digit hour with AM or PM, needs a smaller size to fit inside the ring. */
export function selectEventTextStyle({ eventValue, eventUnit }) {
  return eventValue.length + Math.sign(eventUnit.length) > 5 ? 'longTime' : 'time'
}

/** The dial's props for `content`, or for the snapshot's fallback when `content` is null. */
export function describeWidgetDial({ fallback }, content) {
  if (!content) return { ...fallback, sunAngleDeg: 0, isSunUp: false }
  return { ...content.entry, arcs: content.period.arcs }
}
