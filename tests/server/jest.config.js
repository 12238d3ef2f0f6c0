const nodeProject = require('../support/nodeProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/tests/server/**/*.test.ts'],
  maxWorkers: 2,
  testTimeout: 60_000,
};
