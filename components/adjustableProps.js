const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** The props of a view that a screen reader adjusts. `onStep` receives 1 or -1. */
export function getAdjustableProps(label, valueText, onStep) {
  return {
    accessible: true,
    // On iOS, role "slider" does not set the adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: (event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  }
}
