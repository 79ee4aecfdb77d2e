// An interval is { startMs, endMs }. It includes its start and excludes its end.

export function containsTime({ startMs, endMs }, timeMs) {
  return startMs <= timeMs && timeMs < endMs
}

export function isOverlapping(first, second) {
  return first.startMs < second.endMs && second.startMs < first.endMs
}

/** The parts of `intervals` within `range`, with their other fields preserved. */
export function clipIntervals(intervals, range) {
  return intervals
    .filter((interval) => isOverlapping(interval, range))
    .map((interval) => ({
      ...interval,
      startMs: Math.max(interval.startMs, range.startMs),
      endMs: Math.min(interval.endMs, range.endMs),
    }))
}

export function getMidpointMs({ startMs, endMs }) {
  return (startMs + endMs) / 2
}

/** The elapsed fraction of the interval at `timeMs`: 0 at its start, 1 at its end. */
export function getElapsedFraction({ startMs, endMs }, timeMs) {
  'worklet'
  return (timeMs - startMs) / (endMs - startMs)
}
