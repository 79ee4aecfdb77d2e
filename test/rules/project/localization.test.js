import en from '../../../localization/en'
import { i18n } from '../../../localization/i18n'
import { selectLanguage } from '../../../localization/languages'
import { APP_DIRECTORIES, listSourceFiles, readSource } from '../../support/sourceFiles'

function flattenEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`)
  )
}

const listKeys = (resource) => flattenEntries(resource).map(([key]) => key)

function listPlaceholders(resource) {
  return flattenEntries(resource).map(([key, text]) => [
    key,
    ...(text.replace('paddedMinutes', 'minutes').match(/\{\{\w+\}\}/g) ?? []).sort(),
  ])
}

describe.each(['fr', 'es'])('%s', (language) => {
  const resource = i18n.getResourceBundle(language, 'translation')

  test('has the same keys as English', () => {
    expect(listKeys(resource)).toEqual(listKeys(en))
  })

  test('has the same placeholders as English', () => {
    expect(listPlaceholders(resource)).toEqual(listPlaceholders(en))
  })

  test('has the same permission prompts and widget descriptions as English', () => {
    const readKeys = (code) => listKeys(JSON.parse(readSource(`localization/${code}/native.json`)))

    expect(readKeys(language)).toEqual(readKeys('en'))
  })

  test('translates every string of the iOS widget', () => {
    const { strings } = JSON.parse(readSource('targets/widget/Localizable.xcstrings'))

    expect(Object.keys(strings).filter((key) => !strings[key].localizations[language])).toEqual([])
  })
})

test('every key written out in the source exists', () => {
  const keyPattern = new RegExp(`(?<=')(?:${Object.keys(en).join('|')})\\.[\\w.]+(?=')`, 'g')
  const keys = listSourceFiles(APP_DIRECTORIES, '.js').flatMap(
    (file) => readSource(file).match(keyPattern) ?? []
  )

  expect(keys.length).toBeGreaterThan(100)
  expect(keys.filter((key) => i18n.getResource('en', 'translation', key) === undefined)).toEqual([])
})

test.each([
  [['de', 'es', 'en'], 'es'],
  [['nb'], 'en'],
])('the device languages %j select %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected)
})
