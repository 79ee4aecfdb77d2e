import { memo } from 'react'
import { Text } from './Text'

const UNIT_STYLE = { letterSpacing: 0 }

/** A large value followed by a small unit. */
export const Quantity = memo(function Quantity({
  value,
  unit,
  variant = 'value',
  unitColor = 'text',
  ...props
}) {
  return (
    <Text variant={variant} {...props}>
      {value}
      {unit ? (
        <Text variant='secondary' color={unitColor} maxFontSizeMultiplier={1.35} style={UNIT_STYLE}>
          {unit === '%' ? unit : ` ${unit}`}
        </Text>
      ) : null}
    </Text>
  )
})
