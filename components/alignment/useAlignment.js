import { useCallback, useMemo, useState } from 'react'
import { useNowMs } from '../../contexts/ClockContext'
import { findAlignments, findBearingRange, listEventBearings } from '../../utils/sunAlignment'

/** Each kind of event remembers its own bearing, and starts at that of its next occurrence. */
export function useAlignment(place) {
  const [openedAtMs] = useState(useNowMs())
  const [kind, setKind] = useState('sunset')
  const [chosenBearings, setChosenBearings] = useState({})
  const events = useMemo(
    () => listEventBearings(place, kind, openedAtMs),
    [kind, openedAtMs, place]
  )
  const bearingDeg = chosenBearings[kind] ?? Math.round(events[0].azimuthDeg) % 360
  return {
    kind,
    setKind,
    bearingDeg,
    setBearingDeg: useCallback(
      (valueDeg) => setChosenBearings((bearings) => ({ ...bearings, [kind]: valueDeg })),
      [kind]
    ),
    range: useMemo(() => findBearingRange(events), [events]),
    matches: useMemo(() => findAlignments(events, bearingDeg), [bearingDeg, events]),
  }
}
