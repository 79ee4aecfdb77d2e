import { useId } from 'react'

/** A unique ID that is valid inside `url(#id)`. */
export function useSvgId() {
  return `svg${useId().replace(/\W/g, '')}`
}
