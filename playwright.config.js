import { findChromium, PHONES } from './scripts/preview'

export default {
  testDir: 'test/browser',
  outputDir: 'build/browser-tests',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  use: {
    viewport: PHONES.medium.viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    launchOptions: { executablePath: findChromium() },
  },
}
