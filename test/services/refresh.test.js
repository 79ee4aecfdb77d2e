import { HOUR_MS } from '../../astronomy/time'
import { createInactiveEntitlement } from '../../services/billing'
import { createDeferred } from '../support/promises'
import { createTestServices } from '../support/testServices'

const ALL_UPDATED = { weather: true, entitlement: true, notifications: true, widget: true }

async function createServicesWithAlerts() {
  const services = await createTestServices({ billing: 'subscribed' })
  await services.connection.execAsync(
    "UPDATE notificationPreferences SET enabled = kind = 'sunset'"
  )
  return services
}

async function readOutcomes({ storage, notifier, widget }) {
  return {
    weather: storage.getState().forecast !== null,
    entitlement: storage.getState().entitlement !== null,
    notifications: (await notifier.listPending()).length === 7,
    widget: widget.publishSnapshot.mock.calls.length > 0,
  }
}

test('a background refresh updates everything without React', async () => {
  const services = await createServicesWithAlerts()

  expect(await services.refresh.refreshAll()).toBe(true)

  expect(await readOutcomes(services)).toEqual(ALL_UPDATED)
})

test.each([
  ['weather', 'weatherClient', 'fetchForecast'],
  ['entitlement', 'billing', 'getEntitlement'],
  ['notifications', 'notifier', 'getPermission'],
])('a failure of the %s step skips no other', async (step, serviceName, methodName) => {
  const services = await createServicesWithAlerts()
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('failure'))

  expect(await services.refresh.refreshAll()).toBe(false)

  expect(await readOutcomes(services)).toEqual({ ...ALL_UPDATED, [step]: false })
})

test('one rejected notification stops none of the others', async () => {
  const { refresh, notifier } = await createServicesWithAlerts()
  jest.spyOn(notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'))

  await refresh.rebuildOutputs()

  expect(await notifier.listPending()).toHaveLength(6)
})

test('overlapping refreshes leave no duplicates', async () => {
  const { refresh, notifier } = await createServicesWithAlerts()

  await Promise.all([refresh.refreshAll(), refresh.rebuildOutputs(), refresh.rebuildOutputs()])

  expect(await notifier.listPending()).toHaveLength(7)
})

test('a refresh keeps an alert that is due but not yet delivered', async () => {
  const { refresh, notifier } = await createServicesWithAlerts()
  await refresh.rebuildOutputs()
  jest.advanceTimersByTime(5.5 * HOUR_MS)

  await refresh.rebuildOutputs()

  expect(await notifier.listDue()).toMatchObject([{ id: 'sunset-2027-04-09' }])
})

test('a slow check does not undo a purchase made meanwhile', async () => {
  const { refresh, billing, storage } = await createTestServices()
  const slowCheck = createDeferred()
  billing.getEntitlement = () => slowCheck.promise
  await storage.loadState()
  const check = refresh.refreshEntitlement()

  await storage.saveEntitlement(await billing.purchase())
  slowCheck.resolve(createInactiveEntitlement(Date.now()))
  await check

  expect(storage.getState().entitlement.active).toBe(true)
})

test('a stalled refresh cannot bring back alerts that were turned off meanwhile', async () => {
  const { refresh, notifier, storage } = await createServicesWithAlerts()
  const stalledCall = createDeferred()
  jest.spyOn(notifier, 'configureChannel').mockReturnValueOnce(stalledCall.promise)
  refresh.rebuildOutputs()
  await jest.advanceTimersByTimeAsync(60_000)
  await storage.updateNotificationPreference('sunset', { enabled: false })
  await refresh.rebuildOutputs()

  stalledCall.resolve()
  await jest.advanceTimersByTimeAsync(1000)

  expect(await notifier.listPending()).toEqual([])
})

test('of two overlapping checks, a later "inactive" counts', async () => {
  const { refresh, billing, storage } = await createTestServices({ billing: 'subscribed' })
  await refresh.refreshEntitlement()
  const results = [await billing.getEntitlement(), createInactiveEntitlement(Date.now())]
  billing.getEntitlement = async () => results.shift()

  await Promise.all([refresh.refreshEntitlement(), refresh.refreshEntitlement()])

  expect(storage.getState().entitlement.active).toBe(false)
})
