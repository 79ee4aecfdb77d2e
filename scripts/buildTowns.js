// Generates assets/data/towns.json from GeoNames. Run with `npm run build:towns`.
import { writeFileSync } from 'node:fs'
import { LANGUAGES } from '../localization/languages'
import { createRange } from '../utils/collections'
import { createSearchKey } from '../utils/towns/searchKey'
import { encodeInteger, encodeTown, getBandIndex, TOWNS_PER_PAGE } from '../utils/towns/townFormat'
import { buildNameIndex } from './towns/buildNameIndex'
import { readTowns } from './towns/readTowns'

const OUTPUT_PATH = 'assets/data/towns.json'
const NAME_LINES_PER_PAGE = 64
const COUNTRY_ALIASES = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain',
  NL: 'The Holland',
  TR: 'Turkey',
  US: 'USA of America',
}

function paginateLines(lines, pageSize) {
  return createRange(Math.ceil(lines.length / pageSize)).map((pageIndex) =>
    lines.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize).join('\n')
  )
}

function describeCountry(countryCode) {
  const getName = (language) => new Intl.DisplayNames(language, { type: 'region' }).of(countryCode)
  const names = Object.fromEntries(LANGUAGES.map((language) => [language, getName(language)]))
  const nativeName = getName([new Intl.Locale(`und-${countryCode}`).maximize().language, 'en'])
  const aliases = [countryCode, nativeName, COUNTRY_ALIASES[countryCode], ...Object.values(names)]
  return { names, searchKey: createSearchKey(aliases.join(' ')) }
}

function buildLatitudeBands(towns) {
  const bands = createRange(getBandIndex(90) + 1).map(() => [])
  const compareLongitudes = (first, second) => towns[first].longitude - towns[second].longitude
  for (const townId of createRange(towns.length).sort(compareLongitudes)) {
    bands[getBandIndex(towns[townId].latitude)].push(encodeInteger(townId))
  }
  return bands.map((townIds) => townIds.join(','))
}

function encodeArea({ region, regionCode, countryCode, timeZone }) {
  return [region, regionCode, countryCode, timeZone].join('\t')
}

const towns = readTowns()
const areas = [...new Set(towns.map(encodeArea))]
const areaIndexes = new Map(areas.map((area, index) => [area, index]))
const townLines = towns.map((town) =>
  encodeTown({ ...town, areaIndex: areaIndexes.get(encodeArea(town)) })
)
const countryCodes = [...new Set(towns.map((town) => town.countryCode))].sort()
const nameIndex = buildNameIndex(towns)

const townData = {
  countries: Object.fromEntries(countryCodes.map((code) => [code, describeCountry(code)])),
  areas,
  townPages: paginateLines(townLines, TOWNS_PER_PAGE),
  namePages: paginateLines(nameIndex.lines, NAME_LINES_PER_PAGE),
  commonPrefixes: nameIndex.commonPrefixes,
  latitudeBands: buildLatitudeBands(towns),
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(townData, null, 1)}\n`)
console.log(`${OUTPUT_PATH}: ${towns.length} towns, ${nameIndex.lines.length} search keys`)
