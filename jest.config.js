// A zone with daylight saving time, so that calendar tests cover both offsets.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './jest.setup.js',
  ],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testTimeout: 30000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|lucide-react-native|gifted-charts-core|@reduxjs/toolkit|react-redux|immer))',
  ],
};
