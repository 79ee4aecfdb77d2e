import { expect } from '@playwright/test'
import {
  dragDial,
  openTab,
  pressButton,
  searchPlaces,
  swipeLeft,
} from '../../scripts/previewActions'
import { expectDialValue, test } from './fixtures'

test('a new user searches for Oslo, drags the dial, and finds Oslo after a reload', async ({
  page,
  openApp,
}) => {
  await openApp({ location: 'denied' })

  await pressButton(page, 'Continue')
  await page.getByLabel('City or coordinates').fill('oslo')
  await pressButton(page, 'Oslo, Norway')
  await dragDial(page, 60)
  await expectDialValue(page, /^19:2\d, Friday 9 April/)
  await page.reload()

  await expect(page.getByLabel('Oslo, change place')).toBeVisible()
  await expect(page.getByLabel('Sunset, 20:19')).toBeVisible()
})

test.describe('with geolocation allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 69.6489, longitude: 18.9551 } })

  test('the current location is named after the nearest town', async ({ page, openApp }) => {
    await openApp()

    await pressButton(page, 'Continue')
    await openTab(page, 'Places')

    await expect(page.getByLabel('Current location, Tromsø, Norway')).toBeVisible()
  })
})

test('a purchase survives a reload, and a lapse locks the second place', async ({
  page,
  openApp,
}) => {
  await openApp({ places: 'Oslo' })
  await searchPlaces(page, 'kyoto')
  for (const name of ['Kyoto, Japan', 'Keep both', 'Start free trial'])
    await pressButton(page, name)
  await expect(page.getByRole('button', { name: 'Kyoto, change place' })).toBeVisible()

  await page.reload()
  await pressButton(page, 'Monday 12 April')
  await expectDialValue(page, /Monday 12 April/)
  await openApp({ now: '2027-04-17T13:20:00Z' })
  await openTab(page, 'Places')

  await expect(page.getByLabel('Oslo, Needs full access')).toBeVisible()
})

test('a swipe on a place reveals Delete', async ({ page, openApp }) => {
  await openApp({ places: 'Oslo;Kyoto', billing: 'subscribed' })
  await openTab(page, 'Places')

  await swipeLeft(page, page.getByRole('button', { name: 'Kyoto' }), 200)
  await page.getByText('Delete', { exact: true }).last().click()

  await expect(page.getByText('Kyoto deleted')).toBeVisible()
})

test('swiping a second place closes the first', async ({ page, openApp }) => {
  await openApp({ places: 'Oslo;Kyoto;Lima', billing: 'subscribed' })
  await openTab(page, 'Places')
  const firstCard = page.getByRole('button', { name: 'Kyoto' })
  const getLeftEdge = async () => (await firstCard.boundingBox()).x
  await swipeLeft(page, firstCard, 200)
  await expect.poll(getLeftEdge).toBeLessThan(0)

  await swipeLeft(page, page.getByRole('button', { name: 'Lima' }), 200)

  await expect.poll(getLeftEdge).toBeGreaterThan(0)
})

test('a swipe pages the calendar', async ({ page, openApp }) => {
  await openApp({ places: 'Oslo' })
  await openTab(page, 'Calendar')

  await swipeLeft(page, page.getByRole('button', { name: 'Sunday 18 April' }), 280)

  await expect(page.getByRole('heading', { name: 'May 2027' })).toBeVisible()
})

test('a theme recolors the tab bar, and survives a reload', async ({ page, openApp }) => {
  await openApp({ places: 'Oslo' })
  await openTab(page, 'Settings')

  await page.getByRole('radio', { name: 'Paper' }).click()
  await expect(page.getByRole('radio', { name: 'Paper' })).toBeChecked()
  await page.reload()

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(255, 253, 248)')
})

test('with Reduce Motion, a day chip moves the dial without a glide', async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await openApp({ places: 'Oslo', billing: 'subscribed' })
  await page.getByRole('slider').evaluate((dial) => {
    window.changeCount = 0
    const observer = new window.MutationObserver(() => (window.changeCount += 1))
    observer.observe(dial, { attributeFilter: ['aria-valuetext'] })
  })

  await pressButton(page, 'Monday 12 April')
  await expectDialValue(page, /^15:2\d, Monday 12 April/)

  expect(await page.evaluate('changeCount')).toBeLessThan(3)
})
