// Exports both native bundles and generates both native projects, then checks the results.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, describe, test } from 'node:test'
import { ANDROID_WIDGET_NAMES, APP_GROUP } from '../widgets/identifiers'

const EXPORT_DIRECTORY = 'build/native'

function runExpo(args, cwd) {
  execFileSync('npx', ['expo', ...args], { cwd, stdio: 'inherit' })
}

function listMatches(text, pattern) {
  return [...new Set(text.match(pattern))].sort()
}

describe('expo export', () => {
  before(() =>
    runExpo([
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      EXPORT_DIRECTORY,
    ])
  )

  for (const platform of ['ios', 'android']) {
    function listSources() {
      const directory = `${EXPORT_DIRECTORY}/_expo/static/js/${platform}`
      const mapName = readdirSync(directory).find((name) => name.endsWith('.map'))
      return JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')).sources
    }

    test(`the ${platform} bundle holds the app and nothing from dev/ or test/`, () => {
      const sources = listSources()
      assert.ok(sources.includes('/services/deviceServices.js'))
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|scripts)\//.test(source)),
        []
      )
    })

    test(`the ${platform} bundle has four font weights and one icon font`, () => {
      const { fileMetadata } = JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/metadata.json`, 'utf8'))
      assert.equal(fileMetadata[platform].assets.filter(({ ext }) => ext === 'ttf').length, 5)
    })
  }
})

describe('expo prebuild', () => {
  // A copy of the project keeps a developer's own ios/ and android/ intact.
  const directory = mkdtempSync(path.join(tmpdir(), 'daywheel-prebuild-'))
  const readOutput = (file) => readFileSync(path.join(directory, file), 'utf8')
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml')

  before(() => {
    const files = execFileSync('git', ['ls-files', '-co', '--exclude-standard'], {
      encoding: 'utf8',
    })
    for (const file of files.split('\n').filter(existsSync))
      cpSync(file, path.join(directory, file))
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'))
    runExpo(['prebuild', '--no-install'], directory)
  })
  after(() => rmSync(directory, { recursive: true }))

  test('the Xcode project has the widget target for iOS 17', () => {
    const project = readOutput('ios/Daywheel.xcodeproj/project.pbxproj')
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.daywheel\.widget/)
    assert.match(project, /IPHONEOS_DEPLOYMENT_TARGET = "?17\.0/)
  })

  test('the App Group is the only entitlement of both iOS targets', () => {
    const project = readOutput('ios/Daywheel.xcodeproj/project.pbxproj')
    const files = listMatches(project, /(?<=CODE_SIGN_ENTITLEMENTS = "?)[^";]+/g)
    const contents = files.map((file) =>
      listMatches(readOutput(`ios/${file}`), /(?<=<(?:key|string)>)[^<]+/g)
    )
    assert.deepEqual(contents, Array(2).fill(['com.apple.security.application-groups', APP_GROUP]))
  })

  test('iOS has only the expected usage descriptions', () => {
    const keys = listMatches(readOutput('ios/Daywheel/Info.plist'), /NS\w+(?=UsageDescription)/g)
    // expo-dev-client adds the first, and its build phase removes it from release builds.
    assert.deepEqual(keys, ['NSLocalNetwork', 'NSLocationWhenInUse', 'NSMotion'])
  })

  test('iOS has only the processing background mode', () => {
    assert.match(
      readOutput('ios/Daywheel/Info.plist'),
      /UIBackgroundModes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/
    )
  })

  test('the iOS widget has the fonts that it declares', () => {
    const fonts = readdirSync(path.join(directory, 'targets/widget')).filter((name) =>
      name.endsWith('.ttf')
    )
    assert.deepEqual(fonts, listMatches(readOutput('targets/widget/Info.plist'), /\w+\.ttf/g))
  })

  test('Android requests only the permissions in use', () => {
    assert.deepEqual(listMatches(readManifest(), /(?<=name="android\.permission\.)\w+(?="\/>)/g), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ])
  })

  test('Android has a receiver for each widget', () => {
    const names = listMatches(readManifest(), /(?<=<receiver android:name="[\w.]*\.widget\.)\w+/g)
    assert.deepEqual(names, Object.values(ANDROID_WIDGET_NAMES).sort())
  })

  test('Android backup is off', () => {
    assert.match(readManifest(), /android:allowBackup="false"/)
  })
})

describe('autolinking', () => {
  for (const [platform, moduleName] of [
    ['apple', 'DaywheelStoreModule'],
    ['android', 'DaywheelAlarmsModule'],
  ]) {
    test(`finds ${moduleName}`, () => {
      const args = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json']
      assert.ok(execFileSync('npx', args, { encoding: 'utf8' }).includes(moduleName))
    })
  }
})
