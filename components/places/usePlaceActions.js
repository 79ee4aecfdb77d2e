import { useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useAccess } from '../../contexts/EntitlementContext'
import { useLocale } from '../../contexts/LocaleContext'
import { usePaywall } from '../../contexts/PaywallContext'
import { usePlaces } from '../../contexts/PlacesContext'
import { useServices } from '../../contexts/ServicesContext'
import { useAttemptAction, useSetToast } from '../../contexts/ToastContext'
import { canAddPlace, findFreePlace, isPlaceLocked } from '../../utils/access'
import {
  convertResultToPlace,
  getShortPlaceName,
  isDuplicatePlace,
  normalizePlaceName,
} from '../../utils/placeRules'
import { useSingleFlight } from '../useSingleFlight'

// The second tap of a double tap on Delete or Save lands on whichever card is then under it.
const DOUBLE_TAP_MS = 300

/**
 * What the user can do on the Places screen. `onActivated` follows a change of the active place.
 * `sheet` is the open sheet, as { type, place }: "menu", "rename" or "limit".
 */
export function usePlaceActions(onActivated) {
  const { storage, clock } = useServices()
  const { t } = useLocale()
  const { places, activePlace } = usePlaces()
  const access = useAccess()
  const { openPaywall } = usePaywall()
  const attemptAction = useAttemptAction()
  const setToast = useSetToast()
  const [, runOnce] = useSingleFlight()
  const [sheet, setSheet] = useState(null)
  const lastEditMsRef = useRef(0)
  const freePlace = findFreePlace(places, activePlace?.id)
  const closeSheet = () => setSheet(null)

  const savePlace = (fields, replacedPlaceId) =>
    runOnce(async () => {
      closeSheet()
      if (await attemptAction(storage.addPlace(fields, replacedPlaceId))) onActivated()
    })

  function addResult(result) {
    const fields = convertResultToPlace(result)
    Keyboard.dismiss()
    // Storage refuses a duplicate, and that message takes precedence over the limit.
    if (canAddPlace(places, access) || isDuplicatePlace(places, fields)) savePlace(fields)
    else setSheet({ type: 'limit', place: fields })
  }

  function selectPlace(place) {
    if (Math.abs(clock.getNowMs() - lastEditMsRef.current) < DOUBLE_TAP_MS) return
    async function activatePlace() {
      if (await attemptAction(storage.activatePlace(place.id))) onActivated()
    }
    if (isPlaceLocked(place, freePlace, access)) openPaywall('places', activatePlace)
    else activatePlace()
  }

  async function deletePlace(place) {
    lastEditMsRef.current = clock.getNowMs()
    if (!(await attemptAction(storage.deletePlace(place.id)))) return
    const undoDeletion = () =>
      attemptAction(storage.restorePlace(place, place.id === activePlace.id))
    setToast({
      message: t('places.deleted', { name: getShortPlaceName(place, t) }),
      action: { label: t('places.undo'), onPress: undoDeletion },
    })
  }

  return {
    sheet,
    freePlace,
    closeSheet,
    addResult,
    replaceFreePlace: (fields) => savePlace(fields, freePlace.id),

    handleAction(name, place) {
      closeSheet()
      Keyboard.dismiss()
      if (name === 'select') selectPlace(place)
      else if (name === 'delete') runOnce(() => deletePlace(place))
      else setSheet({ type: name, place })
    },

    async renamePlace(place, text) {
      lastEditMsRef.current = clock.getNowMs()
      const changes = { name: normalizePlaceName(text) }
      if (await attemptAction(storage.updatePlace(place.id, changes))) closeSheet()
    },

    upgradeForPlace(fields) {
      closeSheet()
      openPaywall('places', () => savePlace(fields))
    },
  }
}
