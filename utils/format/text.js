import { NO_BREAK_SPACE } from './numbers'

export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE)
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ')
}

/** Joins the parts that are not empty with commas, at which a screen reader pauses. */
export function joinLabel(...parts) {
  return parts.filter(Boolean).join(', ')
}
