// A spin angle is a dial angle plus 360° for each date since 1970, so one number identifies an
// instant and stays valid when the timeline moves on at midnight.
import { wrapSignedDegrees } from '../astronomy/angles'
import { computeSunPosition } from '../astronomy/sunPosition'
import { HOUR_MS, MINUTE_MS } from '../astronomy/time'
import { createRange } from './collections'
import { getDialAngle } from './dialGeometry'
import { getEpochDay, listDates, roundToMinute } from './localDate'
import { buildPlaceDay } from './placeDay'

const SPIN_RANGE_MS = 120 * HOUR_MS
// Across a 23-hour day, 120 hours can end on the sixth date after today.
const TIMELINE_DAY_COUNT = 7
const POSITION_SAMPLE_STEP_DEG = 3

/** The days that the dial can reach, computed once so that a drag only reads them. */
export function buildTimeline(place, today) {
  const days = listDates(today, TIMELINE_DAY_COUNT).map((date) => ({
    ...buildPlaceDay(place, date),
    startAngleDeg: getEpochDay(date) * 360,
  }))
  const sampleCount = 360 / POSITION_SAMPLE_STEP_DEG
  const positions = days.flatMap(({ startMs, endMs }) =>
    createRange(sampleCount).map((index) =>
      computeSunPosition(place, startMs + ((endMs - startMs) * index) / sampleCount)
    )
  )
  const buildTable = (field) => ({
    startAngleDeg: days[0].startAngleDeg,
    valuesDeg: positions.map((position) => position[field]),
  })
  return {
    days,
    elevationTable: buildTable('elevationDeg'),
    azimuthTable: buildTable('azimuthDeg'),
  }
}

export function findTimelineDay(days, timeMs) {
  return days.find((day) => timeMs < day.endMs) ?? days.at(-1)
}

export function convertTimeToSpinAngle(days, timeMs) {
  const day = findTimelineDay(days, timeMs)
  return day.startAngleDeg + getDialAngle(day, timeMs)
}

/** The instant of `spinAngleDeg`, rounded to the minute. */
export function convertSpinAngleToTime(days, spinAngleDeg) {
  const day = days.find(({ startAngleDeg }) => spinAngleDeg < startAngleDeg + 360) ?? days.at(-1)
  const fraction = (spinAngleDeg - day.startAngleDeg) / 360
  return roundToMinute(day.startMs + fraction * (day.endMs - day.startMs))
}

/** Interpolates the timeline's elevation or azimuth table, for animations on the UI thread. */
export function lookUpPositionDeg({ startAngleDeg, valuesDeg }, spinAngleDeg) {
  'worklet'
  const position = Math.max(0, (spinAngleDeg - startAngleDeg) / POSITION_SAMPLE_STEP_DEG)
  const index = Math.min(Math.floor(position), valuesDeg.length - 2)
  const weight = Math.min(position - index, 1)
  return valuesDeg[index] + wrapSignedDegrees(valuesDeg[index + 1] - valuesDeg[index]) * weight
}

export function getSpinEndMs(nowMs) {
  return nowMs + SPIN_RANGE_MS
}

/** The first and last selectable minute. */
export function getSelectionLimits([today], nowMs, canSelectFutureDays) {
  return {
    minMs: today.startMs,
    maxMs: canSelectFutureDays ? getSpinEndMs(nowMs) : today.endMs - MINUTE_MS,
  }
}

/** Whether a sunrise, a sunset or a midnight lies between two selected times. */
export function crossesDayEvent(days, fromMs, toMs) {
  const day = findTimelineDay(days, toMs)
  const isBetween = ({ timeMs }) => (timeMs - fromMs) * (timeMs - toMs) < 0
  return day !== findTimelineDay(days, fromMs) || day.horizonEvents.some(isBetween)
}
