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
];

/** These use Flow or Expo's inlined constants, so they fall through to the preset's Babel. */
const BABEL_PACKAGES = ['react-native/', '@react-native(-community)?/', '@?expo'];

// SWC compiles the other 2,000 files in a fraction of Babel's time.
const SWC_FILES = `^(?!.*/node_modules/(${BABEL_PACKAGES.join('|')})).*\\.(m?js|tsx?)$`;
const SWC_OPTIONS = {
  jsc: {
    parser: { syntax: 'typescript', tsx: true },
    transform: { react: { runtime: 'automatic' } },
  },
};

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transform: { [SWC_FILES]: ['@swc/jest', SWC_OPTIONS] },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  // Global lookups through Jest's sandbox dominate numeric loops.
  sandboxInjectedGlobals: ['Math'],
  setupFiles: ['<rootDir>/src/testing/setupHermesLimits.ts'],
};

const nativeOptions = {
  ...sharedOptions,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [...sharedOptions.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setupJest.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'domain',
      testEnvironment: 'node',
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
