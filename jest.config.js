const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'react-error-boundary',
  'd3-',
  'internmap',
  'delaunator',
  'robust-predicates',
  'clipper2-ts',
  'supercluster',
  'kdbush',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

const nativeOptions = {
  ...sharedOptions,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setupJest.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'domain',
      testEnvironment: 'node',
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
      // Global lookups through Jest's sandbox dominate numeric loops.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/src/domain/**/*.test.ts'],
    },
    {
      ...nativeOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/domain/', '\\.android\\.test\\.'],
    },
    {
      ...nativeOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.{android,native}.test.{ts,tsx}'],
    },
  ],
};
