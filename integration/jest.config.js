const appConfig = require('../jest.config');

const { moduleNameMapper, transform, transformIgnorePatterns } = appConfig.projects[0];

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/integration'],
  testEnvironment: 'node',
  testTimeout: appConfig.testTimeout,
  moduleNameMapper,
  transform,
  transformIgnorePatterns,
  globalSetup: '<rootDir>/integration/support/globalSetup.ts',
  globalTeardown: '<rootDir>/integration/support/globalTeardown.ts',
};
