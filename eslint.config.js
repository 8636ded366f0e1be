const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each directory of src/ lists the other directories that it may import.
const ALLOWED_IMPORTS = {
  constants: [],
  domain: ['constants'],
  services: ['constants', 'domain'],
  store: ['constants', 'domain'],
  sync: ['constants', 'domain', 'store'],
  backup: ['constants', 'domain', 'store'],
  context: ['constants', 'domain', 'store', 'sync'],
  hooks: ['constants', 'domain', 'store', 'sync', 'backup', 'context'],
  components: ['constants', 'domain', 'store', 'context', 'hooks', 'images'],
  screens: ['constants', 'domain', 'store', 'backup', 'context', 'hooks', 'components', 'images'],
  navigation: ['constants', 'store', 'context', 'hooks', 'components', 'screens'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map((name) => `./${name}`),
}));

const HERMES_MESSAGE = 'Hermes lacks this API on iOS, Android or both.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

const PRODUCT_FILES = ['index.js', 'App.js', 'src/**/*.js'];

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...importZones,
            { target: ['./index.js', './App.js', './src', './modules'], from: ['./dev', './test'] },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'window', 'document', 'localStorage', 'navigator'].map((name) => ({
          name,
          message: 'Browser and development code belongs in dev/.',
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
        { name: 'Buffer', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser code belongs in dev/.' },
      ],
    },
  },
  {
    files: ['src/{constants,domain,store,sync,backup}/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react$|react-|expo|@react-native)',
              message: 'This layer has no React and reaches the device only through services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['test/**/*.js', 'scripts/**/*.js', 'modules/**/*.js', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
