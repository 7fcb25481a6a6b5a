const appConfig = require('../jest.config');

const [domainProject] = appConfig.projects;

module.exports = {
  ...domainProject,
  displayName: 'integration',
  rootDir: '..',
  roots: ['<rootDir>/integration'],
  testMatch: ['**/*.test.ts'],
  testTimeout: appConfig.testTimeout,
  globalSetup: '<rootDir>/integration/support/globalSetup.ts',
  globalTeardown: '<rootDir>/integration/support/globalTeardown.ts',
};
