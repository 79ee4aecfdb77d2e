const DRAG_DISTANCE = 10

/** On a phone, a gesture cancels the press under it. A browser still sends the click. */
export function cancelClicksAfterDrags() {
  let start = null
  function handleClick(event) {
    const distance =
      start && Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY)
    if (distance > DRAG_DISTANCE) event.stopPropagation()
    start = null
  }
  window.addEventListener('pointerdown', (event) => (start = event), { capture: true })
  window.addEventListener('click', handleClick, { capture: true })
}
