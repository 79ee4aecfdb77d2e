import { DAY_MS, MINUTE_MS } from '../astronomy/time'

// No zone changes its offset twice within one block, and every change falls on a quarter hour.
const BLOCK_MS = 28 * DAY_MS
const TRANSITION_RESOLUTION_MS = 15 * MINUTE_MS

/** Equivalent zones to try when the operating system's database lacks a name. */
const ZONE_ALIASES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Godthab': 'America/Nuuk',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kiev': 'Europe/Kyiv',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Kanton': 'Pacific/Enderbury',
}

const zones = new Map()

/** Returns null when the operating system rejects `timeZone`. */
function createFormatter(timeZone) {
  try {
    // Hermes on iOS mislabels the parts of timeZoneName, so the offset comes from numeric fields.
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    })
  } catch {
    return null
  }
}

function getZone(timeZone) {
  if (!zones.has(timeZone)) {
    const alias = ZONE_ALIASES[timeZone]
    const formatter = createFormatter(timeZone) ?? (alias ? createFormatter(alias) : null)
    zones.set(timeZone, { formatter, offsets: new Map(), blocks: new Map() })
  }
  return zones.get(timeZone)
}

function parseWallTimeMs(text) {
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number)
  // iOS can print hour 24, or apply the device's 12-hour setting in spite of hourCycle.
  const dayPeriod = /[AP]M/i.exec(text)?.[0].toUpperCase()
  const hourOfDay = dayPeriod ? (hour % 12) + (dayPeriod === 'PM' ? 12 : 0) : hour % 24
  return Date.UTC(year, month - 1, day, hourOfDay, minute)
}

function queryOffsetMs({ formatter, offsets }, timeMs) {
  if (!offsets.has(timeMs)) offsets.set(timeMs, parseWallTimeMs(formatter.format(timeMs)) - timeMs)
  return offsets.get(timeMs)
}

function findTransition(zone, blockIndex) {
  let lowMs = blockIndex * BLOCK_MS
  let highMs = lowMs + BLOCK_MS
  const offsetBeforeMs = queryOffsetMs(zone, lowMs)
  const offsetAfterMs = queryOffsetMs(zone, highMs)
  while (offsetBeforeMs !== offsetAfterMs && highMs - lowMs > TRANSITION_RESOLUTION_MS) {
    const stepCount = Math.floor((highMs - lowMs) / TRANSITION_RESOLUTION_MS / 2)
    const middleMs = lowMs + stepCount * TRANSITION_RESOLUTION_MS
    if (queryOffsetMs(zone, middleMs) === offsetBeforeMs) lowMs = middleMs
    else highMs = middleMs
  }
  return { offsetBeforeMs, offsetAfterMs, transitionMs: highMs }
}

export function isZoneSupported(timeZone) {
  return getZone(timeZone).formatter !== null
}

/**
 * Local time minus UTC at `timeMs`; 0 for an unsupported zone. Intl calls are slow on a phone, so
 * each block's transition is found once and later lookups are arithmetic.
 */
export function getZoneOffsetMs(timeZone, timeMs) {
  const zone = getZone(timeZone)
  if (zone.formatter === null) return 0
  const blockIndex = Math.floor(timeMs / BLOCK_MS)
  if (!zone.blocks.has(blockIndex)) zone.blocks.set(blockIndex, findTransition(zone, blockIndex))
  const block = zone.blocks.get(blockIndex)
  return timeMs < block.transitionMs ? block.offsetBeforeMs : block.offsetAfterMs
}
