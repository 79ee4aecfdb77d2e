import { useCallback, useEffect, useState } from 'react'
import { useServices } from '../../contexts/ServicesContext'
import { applyTimeout } from '../../utils/promises'

const OFFER_TIMEOUT_MS = 15_000
const LOADING = { offer: null, errorCode: null }

/** While the offer loads, both `offer` and `errorCode` are null. */
export function useOffer() {
  const { billing, logger } = useServices()
  const [state, setState] = useState(LOADING)

  const loadOffer = useCallback(async () => {
    setState(LOADING)
    try {
      setState({ offer: await applyTimeout(billing.getOffer(), OFFER_TIMEOUT_MS), errorCode: null })
    } catch (error) {
      logger.warn(error)
      setState({
        offer: null,
        errorCode: error.code === 'storeUnavailable' ? error.code : 'offerFailed',
      })
    }
  }, [billing, logger])

  useEffect(() => {
    loadOffer()
  }, [loadOffer])

  return { ...state, loadOffer }
}
