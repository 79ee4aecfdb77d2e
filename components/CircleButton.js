import { Icon } from './Icon'
import { SpringPressable } from './SpringPressable'

export function CircleButton({ icon, label, disabled = false, onPress }) {
  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full bg-control ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} />
    </SpringPressable>
  )
}
