// What a user does in the dev preview, by role and English label.
import { getDialPoint } from '../utils/dialGeometry'

const DRAG_STEP_DEG = 6
const TAB_NAMES = ['Sun', 'Calendar', 'Places', 'Settings']

export function openTab(page, name) {
  return page.getByRole('tab').nth(TAB_NAMES.indexOf(name)).click()
}

export function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click()
}

export async function searchPlaces(page, query) {
  await openTab(page, 'Places')
  await page.getByRole('textbox').fill(query)
}

/** Resolves to `getPoint(angleDeg)`, the page position of the visible dial's or compass's ring. */
export async function measureDial(page) {
  const { x, y, width } = await page.getByRole('slider').boundingBox()
  return (angleDeg) => {
    const point = getDialPoint(angleDeg, width * 0.36)
    return { x: x + width / 2 + point.x, y: y + width / 2 + point.y }
  }
}

/** Drags by `sweepDeg`, and stops before releasing. */
export async function dragDial(page, sweepDeg, startDeg = 180) {
  const getPoint = await measureDial(page)
  const moveToAngle = (angleDeg) => page.mouse.move(getPoint(angleDeg).x, getPoint(angleDeg).y)
  await moveToAngle(startDeg)
  await page.mouse.down()
  const stepCount = Math.ceil(Math.abs(sweepDeg) / DRAG_STEP_DEG)
  for (let step = 1; step <= stepCount; step += 1) {
    await moveToAngle(startDeg + (sweepDeg * step) / stepCount)
  }
  // Two slow moves bring the tracked velocity below that of a fling.
  for (const offsetDeg of [0.1, 0.05, 0]) {
    await page.waitForTimeout(60)
    await moveToAngle(startDeg + sweepDeg + offsetDeg)
  }
  await page.mouse.up()
}

export async function swipeLeft(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox()
  await page.mouse.move(x + width - 8, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width - 8 - distance, y + height / 2, { steps: 12 })
  await page.mouse.up()
}

export async function scrollToText(page, text) {
  const element = page.getByText(text).filter({ visible: true }).first()
  await element.evaluate((node) => node.scrollIntoView({ block: 'start' }))
}
