// Billing offers getOffer, purchase, restore, getEntitlement and subscribeToUpdates. Expected
// failures have the code "storeUnavailable", "purchaseCancelled" or "purchasePending".
import { CodedError } from '../utils/errors'

export const PRODUCT_ID = 'app.daywheel.fullaccess.yearly'

export function createInactiveEntitlement(checkedAt) {
  return {
    active: false,
    productId: PRODUCT_ID,
    expiresAt: null,
    inTrial: false,
    willRenew: false,
    checkedAt,
  }
}

function convertTrial({ trialUnit, trialCount }) {
  if (!trialUnit) return null
  return trialUnit === 'week'
    ? { unit: 'day', count: trialCount * 7 }
    : { unit: trialUnit, count: trialCount }
}

/** Billing on iOS, over the native module in modules/store. */
export function createAppStoreBilling({ nativeStore, clock }) {
  async function getEntitlement() {
    const status = await nativeStore.getStatus(PRODUCT_ID)
    if (status.state === 'unconfirmed') {
      throw new Error(`the store has not confirmed the expiry of productId ${PRODUCT_ID}`)
    }
    const entitlement = createInactiveEntitlement(clock.getNowMs())
    if (status.state !== 'active') return entitlement
    const { expiresAtMs = null, inTrial, willRenew } = status
    return { ...entitlement, active: true, expiresAt: expiresAtMs, inTrial, willRenew }
  }

  return {
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    getEntitlement,

    async getOffer() {
      const offer = await nativeStore.getOffer(PRODUCT_ID)
      if (!offer) throw new CodedError('storeUnavailable', `productId ${PRODUCT_ID} is not on sale`)
      return { productId: PRODUCT_ID, price: offer.price, trial: convertTrial(offer) }
    },

    async purchase(productId) {
      const result = await nativeStore.purchase(productId)
      const rejectPurchase = (cause) => {
        const code = result === 'cancelled' ? 'purchaseCancelled' : 'purchasePending'
        throw new CodedError(code, `purchase of productId ${productId} is ${result}`, { cause })
      }
      // Once the user has paid, a status that cannot be read counts as pending, not as failed.
      return result === 'purchased' ? getEntitlement().catch(rejectPurchase) : rejectPurchase()
    },

    async restore() {
      if (await nativeStore.syncPurchases()) return getEntitlement()
      throw new CodedError('purchaseCancelled', 'App Store sign-in was cancelled')
    },

    subscribeToUpdates(listener) {
      const subscription = nativeStore.addListener('onTransactionUpdate', listener)
      return () => subscription.remove()
    },
  }
}

/** Billing on Android. Google Play sells only through its billing library, which is not used. */
export function createUnavailableBilling({ clock }) {
  async function rejectRequest() {
    throw new CodedError('storeUnavailable', 'no store adapter exists for this platform')
  }
  return {
    manageUrl: null,
    getEntitlement: async () => createInactiveEntitlement(clock.getNowMs()),
    getOffer: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    subscribeToUpdates: () => () => {},
  }
}
