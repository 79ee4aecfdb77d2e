import { createAppStoreBilling, createUnavailableBilling, PRODUCT_ID } from '../../services/billing'

const clock = { getNowMs: () => 1000 }
const ACTIVE_STATUS = { state: 'active', expiresAtMs: 5000, inTrial: true, willRenew: true }

/** `results` holds the value that each function of the native module resolves to. */
function createBilling(results) {
  const functions = Object.entries(results).map(([name, result]) => [name, async () => result])
  return createAppStoreBilling({ nativeStore: Object.fromEntries(functions), clock })
}

describe('on iOS', () => {
  test.each([
    [
      { trialUnit: 'week', trialCount: 1 },
      { unit: 'day', count: 7 },
    ],
    [
      { trialUnit: 'month', trialCount: 1 },
      { unit: 'month', count: 1 },
    ],
    [{}, null],
  ])('the store’s trial %j is offered as %j', async (trialFields, trial) => {
    const billing = createBilling({ getOffer: { price: '99 kr', ...trialFields } })

    expect(await billing.getOffer()).toEqual({ productId: PRODUCT_ID, price: '99 kr', trial })
  })

  test('a purchase resolves to the store’s entitlement', async () => {
    const billing = createBilling({ purchase: 'purchased', getStatus: ACTIVE_STATUS })

    expect(await billing.purchase(PRODUCT_ID)).toEqual({
      active: true,
      productId: PRODUCT_ID,
      expiresAt: 5000,
      inTrial: true,
      willRenew: true,
      checkedAt: 1000,
    })
  })

  test.each([
    ['getOffer', { getOffer: null }, 'storeUnavailable'],
    ['purchase', { purchase: 'cancelled' }, 'purchaseCancelled'],
    ['purchase', { purchase: 'pending' }, 'purchasePending'],
    ['purchase', { purchase: 'purchased', getStatus: { state: 'unconfirmed' } }, 'purchasePending'],
    ['restore', { syncPurchases: false }, 'purchaseCancelled'],
  ])('%s with the native result %j rejects as %s', async (methodName, results, code) => {
    await expect(createBilling(results)[methodName](PRODUCT_ID)).rejects.toMatchObject({ code })
  })

  test('a restore grants nothing that the store does not report', async () => {
    const billing = createBilling({ syncPurchases: true, getStatus: { state: 'inactive' } })

    expect(await billing.restore()).toMatchObject({ active: false })
  })

  test('an expiry that the store has not confirmed is a failed check', async () => {
    const billing = createBilling({ getStatus: { state: 'unconfirmed' } })

    await expect(billing.getEntitlement()).rejects.toThrow('has not confirmed')
  })
})

describe('on Android', () => {
  const billing = createUnavailableBilling({ clock })

  test.each(['getOffer', 'purchase', 'restore'])(
    '%s rejects as storeUnavailable',
    async (methodName) => {
      await expect(billing[methodName]()).rejects.toMatchObject({ code: 'storeUnavailable' })
    }
  )

  test('the entitlement is inactive', async () => {
    expect(await billing.getEntitlement()).toMatchObject({ active: false })
  })
})
