const nodeProject = require('../support/nodeProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/tests/server/**/*.test.ts'],
  testTimeout: 60_000,
};
