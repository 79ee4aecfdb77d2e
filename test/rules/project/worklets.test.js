// A worklet that calls a plain function crashes on a phone, but runs in Jest and in a browser.
import { parseSync, transformSync, traverse } from '@babel/core'
import { APP_DIRECTORIES, listSourceFiles, readSource } from '../../support/sourceFiles'

const LIBRARY_WORKLETS = [
  'cancelAnimation',
  'clamp',
  'interpolateColor',
  'scheduleOnRN',
  'withDecay',
  'withTiming',
]
const BABEL_OPTIONS = { configFile: false, parserOpts: { plugins: ['jsx'] } }

/** The code that the worklets plugin sends to the UI thread. */
function extractWorklets(file) {
  const options = { ...BABEL_OPTIONS, filename: file, plugins: ['react-native-worklets/plugin'] }
  const { code } = transformSync(readSource(file), options)
  return [...code.matchAll(/^ {2}code: (".*"),?$/gm)].map((match) => JSON.parse(match[1]))
}

function listCalledNames(code) {
  const names = []
  traverse(parseSync(code, BABEL_OPTIONS), {
    CallExpression({ node }) {
      if (node.callee.type === 'Identifier') names.push(node.callee.name)
    },
  })
  return names
}

test('worklets call only worklets', () => {
  const files = listSourceFiles(APP_DIRECTORIES, '.js').filter((file) =>
    /worklet|reanimated/.test(readSource(file))
  )
  const workletPattern = /(?<=function )\w+(?=\([^)]*\) \{\s+'worklet')/g
  const ownWorklets = files.flatMap((file) => readSource(file).match(workletPattern) ?? [])

  const calledNames = new Set(files.flatMap(extractWorklets).flatMap(listCalledNames))

  expect([...calledNames].filter((name) => !ownWorklets.includes(name)).sort()).toEqual(
    LIBRARY_WORKLETS
  )
})
