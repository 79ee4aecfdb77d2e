import { RAD_PER_DEG } from '../../astronomy/angles'
import { estimateUvIndex } from '../../astronomy/irradiance'
import { computeSunCoordinates } from '../../astronomy/sunCoordinates'
import { computeSunPosition } from '../../astronomy/sunPosition'
import { DAY_MS, HOUR_MS } from '../../astronomy/time'
import { createRange } from '../../utils/collections'

/** Rainy spells, with their centers in hours from the current hour. */
const RAIN_SPELLS = [
  { centerHours: -8, widthHours: 2.2, peakMm: 2.6 },
  { centerHours: 8, widthHours: 1, peakMm: 0.4 },
  { centerHours: 52, widthHours: 4.5, peakMm: 6 },
]

const roundTenth = (value) => Math.round(value * 10) / 10
const clampPercent = (value) => Math.round(Math.min(100, Math.max(0, value)))

function computeSpellWeight({ centerHours, widthHours }, hourOffset, widthFactor) {
  return Math.exp(-(((hourOffset - centerHours) / (widthHours * widthFactor)) ** 2))
}

function buildRow(place, timeMs, hourOffset) {
  const sumSpells = (getValue) => RAIN_SPELLS.reduce((sum, spell) => sum + getValue(spell), 0)
  const rainMm = sumSpells((spell) => spell.peakMm * computeSpellWeight(spell, hourOffset, 1))
  const frontWeight = sumSpells((spell) => computeSpellWeight(spell, hourOffset, 2))
  const cloudCover = clampPercent(38 + 42 * Math.sin(hourOffset / 5.5 - 1.2) + 90 * frontWeight)
  // The air is warmest three hours after solar noon, and a month after the solstice.
  const hourAngleDeg = computeSunCoordinates(timeMs).greenwichHourAngleDeg + place.longitude
  const dailyCycle = Math.cos((hourAngleDeg - 45) * RAD_PER_DEG)
  const { sinDeclination } = computeSunCoordinates(timeMs - 25 * DAY_MS)
  const meanC = 27 - 0.0054 * place.latitude ** 2 + 0.45 * place.latitude * sinDeclination
  const { elevationDeg } = computeSunPosition(place, timeMs - HOUR_MS / 2)
  return {
    temperature_2m: roundTenth(
      meanC + 5 * dailyCycle - 2 * frontWeight + 2 * Math.sin(hourOffset / 30)
    ),
    precipitation: roundTenth(rainMm),
    precipitation_probability: clampPercent(cloudCover / 8 + 80 * frontWeight),
    wind_speed_10m: roundTenth(3.2 + 1.2 * dailyCycle + Math.sin(hourOffset / 3) + 6 * frontWeight),
    relative_humidity_2m: clampPercent(64 - 18 * dailyCycle + 24 * frontWeight),
    uv_index: roundTenth(estimateUvIndex(elevationDeg) * (1 - cloudCover / 220)),
    cloud_cover: cloudCover,
  }
}

/** A believable response to the request `query`, in Open-Meteo's format. */
export function buildSampleForecast(query, nowMs) {
  const getNumber = (name) => Number(query.get(name))
  const place = { latitude: getNumber('latitude'), longitude: getNumber('longitude') }
  const currentHourMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS
  const rows = createRange(getNumber('past_hours') + getNumber('forecast_hours')).map((index) => {
    const hourOffset = index - getNumber('past_hours')
    const timeMs = currentHourMs + hourOffset * HOUR_MS
    return { time: timeMs / 1000, ...buildRow(place, timeMs, hourOffset) }
  })
  const names = ['time', ...query.get('hourly').split(',')]
  const hourly = Object.fromEntries(names.map((name) => [name, rows.map((row) => row[name])]))
  return { ...place, utc_offset_seconds: 0, timezone: 'GMT', hourly }
}
