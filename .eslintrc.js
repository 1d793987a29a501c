const aliases = require('./aliases');

/** Libraries with no browser implementation. Only the adapters in src/platform import them. */
const NATIVE_ONLY_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@sayem314/*',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-view-shot',
  'react-native-vision-camera',
  'react-native-webrtc',
];

/** The directories of src/, highest layer first. A module imports only from its own layer and lower ones. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['controllers'],
  ['api', 'platform', 'store'],
  ['assets', 'config', 'i18n', 'theme', 'utils'],
];

const toSourcePaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message:
    'Imports run navigation -> screens -> components, hooks -> controllers -> api, store.',
}));

const DOM_GLOBALS = [
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const COLOR_PATTERN =
  '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: [
    '!.eslintrc.js',
    '!.prettierrc.js',
    '/android/',
    '/coverage/',
    '/ios/',
    '/server/',
    '/test-results/',
    '/vendor/',
    '*.d.ts',
  ],
  settings: {
    'import/core-modules': ['@env'],
    'import/ignore': ['node_modules'],
    'import/resolver': {
      alias: { map: Object.entries(aliases), extensions: ['.js', '.json'] },
    },
  },
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-extraneous-dependencies': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          {
            target: ['./App.js', './src/!(platform)/**'],
            from: './src/platform',
            message: 'Only index.js imports src/platform; use `adapters`.',
          },
          {
            target: ['./App.js', './index.js', './src'],
            from: ['./__tests__', './bench', './dev', './e2e', './scripts'],
            message: 'Release code must not import development code.',
          },
        ],
      },
    ],
    'import/no-unresolved': ['error', { commonjs: true, ignore: ['^node:'] }],
    'no-undef': 'error',
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    {
      // The source has no Flow syntax, so ESLint's own parser replaces the slower Babel parser.
      files: ['*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        ecmaFeatures: { jsx: true },
        sourceType: 'module',
      },
    },
    {
      files: ['App.js', 'src/**'],
      excludedFiles: 'src/platform/**',
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: '@env',
                message: 'Only index.js reads .env; use `config`.',
              },
            ],
            patterns: [
              {
                group: NATIVE_ONLY_LIBRARIES,
                message: 'Import native-only libraries in src/platform.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['App.js', 'src/**'],
      rules: { 'no-restricted-globals': ['error', ...DOM_GLOBALS] },
    },
    {
      files: ['App.js', 'src/**'],
      excludedFiles: 'src/theme/**',
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
            message: 'Take colors from @theme.',
          },
          {
            selector:
              'CallExpression:matches([callee.name="mutate"], [callee.property.name="mutate"]) > ObjectExpression > Property[key.name="onError"]',
            message:
              'This callback is dropped on unmount; use `mutateAsync(...).catch(...)`.',
          },
        ],
      },
    },
    {
      files: ['bench/**', 'dev/**', 'e2e/**'],
      env: { browser: true },
    },
    {
      files: ['*.js', '*.mjs'],
      excludedFiles: ['App.js', 'src/**'],
      env: { node: true },
    },
    {
      // Playwright's `expect` is not Jest's, and its fixtures' `use` is not React's.
      files: ['e2e/**'],
      rules: {
        'jest/valid-expect': 'off',
        'react-hooks/rules-of-hooks': 'off',
      },
    },
  ],
};
