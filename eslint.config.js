const js = require('@eslint/js')
const importPlugin = require('eslint-plugin-import')
const react = require('eslint-plugin-react')
const reactHooks = require('eslint-plugin-react-hooks')
const globals = require('globals')

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'contexts',
  'services',
  'widgets',
  'utils',
  'astronomy',
]
const RESOURCES = ['theme', 'localization']
const ENTRY_FILES = ['index.js', 'registerApp.js', 'App.js']

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: RESOURCES, from: LAYERS },
  { target: [...LAYERS, ...RESOURCES, ...ENTRY_FILES], from: ['dev', 'test', 'scripts'] },
  { target: 'scripts', from: 'dev' },
]

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'dev/dist/', 'coverage/', '**/.expo/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      globals: { ...globals['shared-node-browser'], process: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules', '\\.(css|json)$'] },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['{astronomy,utils,theme}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@*', 'nativewind'] }],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: ['utils/zoneOffset.js'],
    rules: { 'no-restricted-globals': ['error', 'Intl'], 'react/jsx-no-literals': 'error' },
  },
  {
    files: ['**/*.config.js', 'modules/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['dev/**', 'test/browser/**', 'scripts/{benchmark,screenshots}/**'],
    languageOptions: { globals: { window: 'readonly', document: 'readonly' } },
  },
]
