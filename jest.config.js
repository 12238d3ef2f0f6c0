const iosPreset = require('jest-expo/ios/jest-preset');

const nodeProject = require('./tests/support/nodeProject');

/** Components, screens and device adapters need React Native; everything else runs on plain Node. */
const iosProject = {
  displayName: 'ios',
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/lib/device/**/*.test.ts'],
  testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/screens/support/nativeMocks.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/emptyModule.js',
    ...nodeProject.moduleNameMapper,
  },
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@sentry/react-native|standard-navigation|gifted-charts-core|@shopify/flash-list|@notifee|stemmer|p-timeout))',
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
};

module.exports = {
  maxWorkers: '100%',
  // With an empty cache, the first screen test also transforms React Native and every route.
  testTimeout: 300_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/tests/server/', '/lib/device/'],
    },
    iosProject,
  ],
};
