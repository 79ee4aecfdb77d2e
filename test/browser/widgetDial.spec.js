import { expect, test } from '@playwright/test'
import { buildMiniDialSvg } from '../../utils/miniDialSvg'
import { describeWidgetDial } from '../../utils/widgetLayout'
import { findWidgetContent } from '../../utils/widgetSnapshot'
import { WIDGET_STATES } from '../support/widgetSnapshots'

/** Runs in the page. Decoding fails for an SVG document that is not well formed. */
async function readPixel({ svg, x, y }) {
  const image = new window.Image()
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`
  await image.decode()
  const context = new window.OffscreenCanvas(100, 100).getContext('2d')
  context.drawImage(image, 0, 0, 100, 100)
  return [...context.getImageData(x, y, 1, 1).data]
}

for (const [name, { snapshot, nowMs }] of Object.entries(WIDGET_STATES)) {
  test(`the Android widget's SVG shows daylight at 09:00 in the ${name} state`, async ({
    page,
  }) => {
    const dial = describeWidgetDial(snapshot, findWidgetContent(snapshot, nowMs))
    const svg = buildMiniDialSvg({
      ...dial,
      id: 'dial',
      colors: snapshot.colors,
      variant: 'widget',
    })

    expect(await page.evaluate(readPixel, { svg, x: 23, y: 23 })).toEqual([253, 230, 138, 255])
  })
}
