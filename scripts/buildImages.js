// Draws the icons and the Android widget picker previews into assets/.
import { DEFAULT_THEME } from '../theme/themes'
import { LOGO_DIAL } from '../utils/dialArcs'
import { buildMiniDialSvg } from '../utils/miniDialSvg'
import { openPreview, runWithPreview } from './preview'
import { openTab, pressButton } from './previewActions'

const { colors } = DEFAULT_THEME

/** Android reads only the alpha channel of monochrome and notification icons. */
const SILHOUETTE_COLORS = {
  text: 'transparent',
  thumb: 'white',
  sunCore: 'white',
  sunEdge: 'white',
  day: 'white',
  golden: '#ffffffb0',
  civil: '#ffffff80',
  nautical: '#ffffff70',
  astronomical: '#ffffff60',
  night: '#ffffff50',
}

// `scale` keeps the logo inside each icon's safe zone.
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    scale: 0.86,
    background: `linear-gradient(${colors.skyNightBottom}, ${colors.background})`,
  },
  { name: 'adaptive-icon', size: 1024, scale: 0.58 },
  { name: 'splash-icon', size: 640, scale: 1 },
  { name: 'widget-logo', size: 384, scale: 1 },
  { name: 'monochrome-icon', size: 1024, scale: 0.58, palette: SILHOUETTE_COLORS },
  { name: 'notification-icon', size: 96, scale: 1, palette: SILHOUETTE_COLORS },
]

async function drawIcon(browser, { name, size, scale, background = 'none', palette = colors }) {
  const svg = buildMiniDialSvg({ ...LOGO_DIAL, id: 'logo', colors: palette })
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  const style = `display:grid;margin:0;padding:${(size * (1 - scale)) / 2}px;background:${background}`
  await page.setContent(`<!doctype html><body style="${style}">${svg}</body>`)
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' })
}

async function drawWidgetPreviews(preview) {
  const overrides = { now: '2027-04-09T13:20:00Z', places: 'Oslo', billing: 'subscribed' }
  const page = await openPreview(preview, {
    overrides,
    context: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
  })
  await openTab(page, 'Settings')
  await pressButton(page, 'Widget appearance')
  await page.addStyleTag({
    content:
      '*{background-color:transparent!important} div{visibility:hidden} [role=img],[role=img] *{visibility:visible}',
  })
  for (const [index, name] of ['medium', 'small'].entries()) {
    const widget = page.getByRole('img', { name: 'Oslo' }).nth(index)
    await widget.screenshot({ path: `assets/widget-${name}.png`, omitBackground: true })
  }
}

runWithPreview(async (preview) => {
  for (const icon of ICONS) await drawIcon(preview.browser, icon)
  await drawWidgetPreviews(preview)
})
