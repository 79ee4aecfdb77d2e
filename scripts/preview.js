// Opens the exported dev preview in Chromium, for browser tests, screenshots and benchmarks.
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:http'
import path from 'node:path'
import { chromium } from '@playwright/test'
import serveFile from 'serve-handler'

const EXPORT_DIRECTORY = 'dev/dist'
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const PHONES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  medium: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
}

export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name))
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set')
  return executablePath
}

export async function startPreviewServer() {
  // The `places` override can hold hundreds of places.
  const server = createServer({ maxHeaderSize: 2 ** 20 }, (request, response) =>
    serveFile(request, response, { public: EXPORT_DIRECTORY })
  )
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return { origin: `http://127.0.0.1:${server.address().port}`, close: () => server.close() }
}

/** An override that is not a string is passed as JSON. */
export function buildPreviewUrl(origin, overrides = {}) {
  const entries = Object.entries(overrides)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)])
  return `${origin}/?${new URLSearchParams(entries)}`
}

/** Calls `task({ browser, origin })`, then closes the browser and the server. */
export async function runWithPreview(task) {
  const server = await startPreviewServer()
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none'],
  })
  try {
    return await task({ browser, origin: server.origin })
  } finally {
    await browser.close()
    server.close()
  }
}

/** A page with empty storage and the safe areas of `phone`. Closing it closes its context. */
export async function openPreview({ browser, origin }, options) {
  const { phone = 'medium', locale = 'en-GB', timezoneId = 'Europe/Oslo', overrides } = options
  const { viewport, insets } = PHONES[phone]
  const page = await browser.newPage({ viewport, locale, timezoneId, ...options.context })
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  await options.beforeLoad?.(page)
  await page.goto(buildPreviewUrl(origin, overrides))
  return page
}
