import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import appConfig from '../../../app.config'
import { DEFAULT_THEME } from '../../../theme/themes'
import { SNAPSHOT_VERSION } from '../../../utils/widgetSnapshot'
import {
  ANDROID_WIDGET_NAMES,
  APP_GROUP,
  SNAPSHOT_KEY,
  WIDGET_URL,
} from '../../../widgets/identifiers'
import { listSourceFiles, readSource } from '../../support/sourceFiles'
import { WIDGET_STATES } from '../../support/widgetSnapshots'

const NATIVE_DIRECTORIES = ['modules', 'targets']
const PRIMITIVE_TYPES = { String: 'string', Double: 'number', Int: 'number', Bool: 'boolean' }
const snapshotSource = readSource('targets/widget/Snapshot.swift')

registerDynamicLanguage({ swift, kotlin })

test.each([
  ...listSourceFiles(NATIVE_DIRECTORIES, '.swift').map((file) => [file, 'swift']),
  ...listSourceFiles(NATIVE_DIRECTORIES, '.kt').map((file) => [file, 'kotlin']),
])('%s parses', (file, language) => {
  const errors = parse(language, readSource(file))
    .root()
    .findAll({ rule: { kind: 'ERROR' } })

  expect(errors.map((node) => node.text())).toEqual([])
})

/** The paths at which `value` and the Swift `type` differ. */
function listTypeMismatches(value, type, path) {
  if (type === undefined || value === undefined) return [path]
  if (value === null) return type.endsWith('?') ? [] : [path]
  if (type.startsWith('[')) {
    return value.flatMap((item) => listTypeMismatches(item, type.slice(1, -1), `${path}[]`))
  }
  const primitiveType = PRIMITIVE_TYPES[type.replace('?', '')]
  if (primitiveType) return typeof value === primitiveType ? [] : [path]
  const [, body] = snapshotSource.match(new RegExp(`struct ${type}: Decodable \\{([^}]*)`))
  const fields = Object.fromEntries(
    [...body.matchAll(/let (\w+): (\S+)/g)].map((match) => match.slice(1))
  )
  return Object.keys({ ...fields, ...value }).flatMap((name) =>
    listTypeMismatches(value[name], fields[name], `${path}.${name}`)
  )
}

test.each(Object.entries(WIDGET_STATES))(
  'the %s snapshot matches the Swift types',
  (_, { snapshot }) => {
    expect(
      listTypeMismatches(JSON.parse(JSON.stringify(snapshot)), 'Snapshot', 'snapshot')
    ).toEqual([])
  }
)

test.each([
  ['Snapshot.swift', `supportedVersion = ${SNAPSHOT_VERSION}`],
  ['Snapshot.swift', `suiteName: "${APP_GROUP}"`],
  ['Snapshot.swift', `forKey: "${SNAPSHOT_KEY}"`],
  ['DaywheelWidget.swift', `URL(string: "${WIDGET_URL}")`],
])('%s has %s', (fileName, expectedText) => {
  expect(readSource(`targets/widget/${fileName}`)).toContain(expectedText)
})

test.each([
  ['nativeStore', '.swift'],
  ['nativeAlarms', '.kt'],
])('the functions called on %s are those that its module defines', (moduleName, extension) => {
  const listNames = (files, pattern) =>
    new Set(files.flatMap((file) => readSource(file).match(pattern) ?? []))
  const callPattern = new RegExp(`(?<=${moduleName}\\??\\.)(?!addListener)\\w+`, 'g')

  expect(listNames(listSourceFiles(['services'], '.js'), callPattern)).toEqual(
    listNames(listSourceFiles(['modules'], extension), /(?<=Function(?:<\w+>)?\(")\w+/g)
  )
})

test('app.config.js declares the Android widgets that the app renders', () => {
  const [, { widgets }] = appConfig.plugins.find(([name]) => name === 'react-native-android-widget')

  expect(widgets.map(({ name }) => name)).toEqual(Object.values(ANDROID_WIDGET_NAMES))
})

test('the native splash has the background of the default theme', () => {
  expect(appConfig.backgroundColor).toBe(DEFAULT_THEME.colors.background)
})
