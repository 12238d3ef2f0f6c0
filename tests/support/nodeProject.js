const path = require('node:path');

/** Jest options shared by the suites that run without React Native. */
module.exports = {
  rootDir: path.resolve(__dirname, '../..'),
  testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/functions/node_modules/'],
  transformIgnorePatterns: ['/node_modules/(?!(stemmer|p-timeout)/)'],
};
