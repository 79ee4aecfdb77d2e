import { DAY_MS } from '../../astronomy/time'
import {
  createInactiveEntitlement,
  createUnavailableBilling,
  PRODUCT_ID,
} from '../../services/billing'
import { CodedError } from '../../utils/errors'

export const BILLING_MODES = [
  ...['free', 'no-trial', 'trial', 'subscribed', 'restorable', 'expired'],
  ...['cancelled', 'pending', 'refused', 'unavailable', 'failing', 'slow'],
]
export const PURCHASE_KEY = 'daywheel-dev-purchase'

const TRIAL_DAY_COUNT = 7
const SLOW_RESPONSE_MS = 4000
const PURCHASE_ERROR_CODES = {
  cancelled: 'purchaseCancelled',
  pending: 'purchasePending',
  refused: 'purchaseRefused',
}

/** A store that remembers a purchase in `keyValueStore`. `mode` is one of BILLING_MODES. */
export function createFakeBilling({ mode, clock, keyValueStore }) {
  if (mode === 'unavailable') return createUnavailableBilling({ clock })

  const hasTrial = !['no-trial', 'expired', 'restorable'].includes(mode)
  const createPurchase = (inTrial) => ({
    inTrial,
    expiresAt: clock.getNowMs() + (inTrial ? TRIAL_DAY_COUNT : 365) * DAY_MS,
  })
  const isSubscribed = mode === 'trial' || mode === 'subscribed'
  const rememberedPurchase =
    mode === 'expired' ? null : JSON.parse(keyValueStore.getItem(PURCHASE_KEY))
  let purchase = isSubscribed ? createPurchase(mode === 'trial') : rememberedPurchase

  async function contactStore() {
    if (mode === 'failing') throw new Error('the billing mode is "failing"')
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS))
  }

  function readEntitlement() {
    const entitlement = createInactiveEntitlement(clock.getNowMs())
    const isActive = purchase !== null && purchase.expiresAt > clock.getNowMs()
    return isActive ? { ...entitlement, ...purchase, active: true, willRenew: true } : entitlement
  }

  function grantPurchase(inTrial) {
    purchase = createPurchase(inTrial)
    keyValueStore.setItem(PURCHASE_KEY, JSON.stringify(purchase))
  }

  return {
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    subscribeToUpdates: () => () => {},

    async getOffer() {
      await contactStore()
      const trial = hasTrial ? { unit: 'day', count: TRIAL_DAY_COUNT } : null
      return { productId: PRODUCT_ID, price: '$9.99', trial }
    },

    async getEntitlement() {
      await contactStore()
      return readEntitlement()
    },

    async purchase() {
      await contactStore()
      const errorCode = PURCHASE_ERROR_CODES[mode]
      if (errorCode) throw new CodedError(errorCode, `the billing mode is "${mode}"`)
      grantPurchase(hasTrial)
      return readEntitlement()
    },

    async restore() {
      await contactStore()
      if (mode === 'restorable') grantPurchase(false)
      return readEntitlement()
    },
  }
}
