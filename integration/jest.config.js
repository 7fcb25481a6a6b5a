const appConfig = require('../jest.config');

const { moduleNameMapper, transformIgnorePatterns } = appConfig.projects[0];

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/integration'],
  testEnvironment: 'node',
  testTimeout: appConfig.testTimeout,
  moduleNameMapper,
  transformIgnorePatterns,
  globalSetup: '<rootDir>/integration/support/globalSetup.ts',
  globalTeardown: '<rootDir>/integration/support/globalTeardown.ts',
};
