/** A layer imports only the layers that follow it. */
const LAYERS = ['app', 'features', 'shared', 'i18n', 'platform', 'data', 'formats', 'domain', 'syntax'];
const LAYERS_WITHOUT_REACT = ['data', 'formats', 'domain', 'syntax'];

const ALLOWED_IMPORTS_BY_FEATURE = {
  backup: [],
  snippets: ['backup'],
  collections: ['backup', 'snippets'],
  editor: ['backup', 'snippets'],
  history: ['backup', 'snippets'],
  search: ['backup', 'snippets'],
  settings: ['backup', 'snippets'],
  taxonomy: ['backup', 'snippets'],
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'The app has no network code.';
const GLOBAL_OBJECTS = ['global', 'globalThis', 'self', 'window', 'document'];

// Node has all of these, so Jest would not reveal their use.
const HERMES_MISSING_GLOBALS = ['structuredClone', 'TextDecoder', 'Iterator', 'crypto'];
const HERMES_MISSING_STATIC_MEMBERS = [
  'Intl.RelativeTimeFormat',
  'Intl.PluralRules',
  'Intl.Segmenter',
  'Intl.ListFormat',
  'Intl.DisplayNames',
  'Intl.Locale',
  'Object.groupBy',
  'Map.groupBy',
];
const HERMES_MISSING_METHODS = [
  'toSorted',
  'toWellFormed',
  'isWellFormed',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const HERMES_MESSAGE = 'Hermes does not implement it.';

const importZones = [
  { target: './src', from: ['./dev', './test', './e2e', './bench', './scripts'] },
  {
    target: ['./src/!(platform)/**', './src/platform/*.ts'],
    from: './src/platform/native',
    message: 'Only index.js imports the adapters.',
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
  })),
  ...Object.entries(ALLOWED_IMPORTS_BY_FEATURE).map(([feature, allowedFeatures]) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...allowedFeatures],
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: { curly: 'error' },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'import/order': [
          'error',
          {
            groups: ['builtin', 'external', 'parent', 'sibling'],
            alphabetize: { order: 'asc', caseInsensitive: true },
          },
        ],
      },
    },
    {
      files: ['{src,dev,bench,scripts}/**/*.{ts,tsx,mts}'],
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        'import/no-restricted-paths': ['error', { zones: importZones }],
        'no-restricted-imports': [
          'error',
          {
            name: '@dr.pogodin/react-native-fs',
            importNames: ['downloadFile', 'uploadFiles'],
            message: NETWORK_MESSAGE,
          },
        ],
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
          ...GLOBAL_OBJECTS.map(name => ({ name, message: 'Device access goes through PlatformServices.' })),
          ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...HERMES_MISSING_STATIC_MEMBERS.map(name => name.split('.')).map(([object, property]) => ({
            object,
            property,
            message: HERMES_MESSAGE,
          })),
          ...HERMES_MISSING_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
          { property: 'localeCompare', message: 'It is slow on Android. Reuse one Intl.Collator.' },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "CallExpression[callee.property.name=/^(union|intersection)$/][callee.object.name!='z']",
            message: 'Hermes does not implement Set operations.',
          },
          {
            selector:
              'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
              "[object.callee.object.name!='Object'][property.name!='next']",
            message: 'Hermes does not implement iterator helpers. Convert the iterator to an array first.',
          },
          {
            selector: 'Literal[regex.pattern=/\\(\\?<\\w/]',
            message: 'Hermes drops named groups in matchAll. Use numbered groups.',
          },
        ],
      },
    },
    {
      files: LAYERS_WITHOUT_REACT.map(layer => `src/${layer}/**/*.ts`),
      rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*', '@tanstack/*'] }] },
    },
  ],
};
