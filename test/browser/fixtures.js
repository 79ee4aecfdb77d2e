import { test as base, expect } from '@playwright/test'
import { buildPreviewUrl, startPreviewServer } from '../../scripts/preview'

/** Adds `openApp(overrides)`, and fails a test in which the page throws. */
export const test = base.extend({
  async openApp({ page }, provideFixture) {
    const server = await startPreviewServer()
    const pageErrors = []
    page.on('pageerror', (error) => pageErrors.push(error.message))
    await provideFixture((overrides) =>
      page.goto(buildPreviewUrl(server.origin, { now: '2027-04-09T13:20:00Z', ...overrides }))
    )
    server.close()
    expect(pageErrors).toEqual([])
  },
})

export function expectDialValue(page, pattern) {
  return expect(page.getByRole('slider', { name: 'Sun dial' })).toHaveAttribute(
    'aria-valuetext',
    pattern
  )
}
