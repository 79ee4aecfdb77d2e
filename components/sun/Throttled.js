import { createElement, useEffect, useMemo, useState } from 'react'
import { useStableCallback } from '../useStableCallback'

const INTERVAL_MS = 150

/** Renders `Component` with the latest `day` and `timeMs`, a few times a second at most. */
export function Throttled({ Component, day, timeMs }) {
  const [props, setProps] = useState({ day, timeMs })
  const isOutdated = props.day !== day || props.timeMs !== timeMs
  const applyLatestProps = useStableCallback(() => setProps({ day, timeMs }))

  useEffect(() => {
    if (!isOutdated) return undefined
    const timer = setTimeout(applyLatestProps, INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [applyLatestProps, isOutdated, props])

  return useMemo(() => createElement(Component, props), [Component, props])
}
