// Usage: npm run screenshots -- [--scenes REGEX] [--variants REGEX]
import { parseArgs } from 'node:util'
import { openPreview, PHONES, runWithPreview } from './preview'
import { CALENDAR_SCENES } from './screenshots/calendarScenes'
import { PLACES_SCENES } from './screenshots/placesScenes'
import { SETTINGS_SCENES } from './screenshots/settingsScenes'
import { SUN_SCENES } from './screenshots/sunScenes'
import { buildSceneOptions, VARIANTS } from './screenshots/variants'

const OUTPUT_DIRECTORY = 'build/screenshots'
const WORKER_COUNT = 3
const SETTLE_MS = 700

/** A scene is { overrides, settings, places, timezoneId, height, act(page, t) }, all optional. */
const SCENES = { ...SUN_SCENES, ...CALENDAR_SCENES, ...PLACES_SCENES, ...SETTINGS_SCENES }

async function captureScene(preview, variantName, sceneName) {
  const scene = SCENES[sceneName]
  const { t, ...options } = await buildSceneOptions(scene, VARIANTS[variantName])
  const page = await openPreview(preview, options)
  try {
    // A taller window shows a scrolling screen at full length.
    if (scene.height)
      await page.setViewportSize({ ...PHONES[options.phone].viewport, height: scene.height })
    await page
      .locator(scene.readySelector ?? 'button')
      .first()
      .waitFor()
    await scene.act?.(page, t)
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${sceneName}.png` })
  } catch (error) {
    console.error(`scene ${variantName}/${sceneName} failed: ${error.message}`)
    process.exitCode = 1
  } finally {
    await page.close()
  }
}

const patternOption = { type: 'string', default: '' }
const { values } = parseArgs({ options: { scenes: patternOption, variants: patternOption } })
const listMatches = (record, pattern) => Object.keys(record).filter((name) => name.match(pattern))
const jobs = listMatches(VARIANTS, values.variants).flatMap((variantName) =>
  listMatches(SCENES, values.scenes).map((sceneName) => [variantName, sceneName])
)

console.log(`Capturing ${jobs.length} screenshots into ${OUTPUT_DIRECTORY}`)
runWithPreview((preview) => {
  async function runWorker() {
    while (jobs.length > 0) await captureScene(preview, ...jobs.shift())
  }
  return Promise.all(Array.from({ length: WORKER_COUNT }, runWorker))
})
