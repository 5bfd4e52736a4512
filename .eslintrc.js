// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'application',
  'store',
  'domain',
];

// Libraries that reach the app through `services`.
const ADAPTED_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  'react-native-background-actions',
  'react-native-contacts',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
];

// Metro does not remove unused exports, so a package root adds all of them.
const PACKAGE_ROOTS = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  message: 'Import the module of one function or icon.',
}));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(name => `./src/${name}`),
}));

const restrictImports = (paths, patterns = []) => ({
  'no-restricted-imports': [
    'error',
    { paths: [...PACKAGE_ROOTS, ...paths], patterns },
  ],
});

const UI_PATTERNS = ['react', 'react-*', '@react-*', 'lucide-*'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'coverage/', 'test-results/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-extraneous-dependencies': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './index.js'],
            from: ['./bench', './dev', './scripts', './test'],
          },
          {
            target: ['./src/App.js', ...LAYERS.map(name => `./src/${name}`)],
            from: './src/adapters',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    {
      files: ['./*.js', '*.mjs', 'bench/**', 'scripts/**', 'test/**'],
      env: { node: true },
    },
    {
      files: ['bench/**', 'dev/**', 'scripts/**', 'test/e2e/**'],
      env: { browser: true },
    },
    {
      files: ['jest.setup.js', 'test/**'],
      excludedFiles: ['test/e2e/**'],
      env: { jest: true },
    },
    { files: ['src/**'], rules: restrictImports(ADAPTED_LIBRARIES) },
    { files: ['src/adapters/**'], rules: restrictImports([]) },
    {
      files: ['src/application/**', 'src/store/**'],
      rules: restrictImports([], UI_PATTERNS),
    },
    {
      files: ['src/domain/**'],
      rules: restrictImports([], [...UI_PATTERNS, '@reduxjs/*', 'redux*']),
    },
  ],
};
