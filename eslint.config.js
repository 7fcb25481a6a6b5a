const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

const DEV_IMPORTS = { group: ['@dev/*', '**/dev/*'], message: 'Only tests import dev/.' };
const REAL_ADAPTER_IMPORTS = {
  group: ['@/adapters/*/native*'],
  message: 'Only index.ts imports real adapters.',
};
const PARENT_IMPORTS = { group: ['../*'], message: 'Import other directories through @/.' };

/** tsc, Jest and Chromium accept these, and a phone crashes on them. */
const APIS_MISSING_ON_PHONES = [
  { property: 'toSorted', message: 'Hermes lacks it; use sort from d3-array.' },
  { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it.' },
  { property: 'throwIfAborted', message: 'React Native lacks it.' },
];

const IMPORTS_BROKEN_ON_PHONES = {
  name: 'd3-array',
  importNames: ['median', 'quantile'],
  message: 'It returns undefined on Hermes; use @/domain/statistics.',
};

/** Returns a config that stops the source files under `directory` from importing `patterns`. */
function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [IMPORTS_BROKEN_ON_PHONES],
          patterns: [DEV_IMPORTS, REAL_ADAPTER_IMPORTS, PARENT_IMPORTS, ...patterns],
        },
      ],
    },
  };
}

function matchLayers(...layerNames) {
  return {
    group: layerNames.map((layerName) => `@/${layerName}/*`),
    message: 'Imports run one way: screens, components, hooks, services, adapters, domain.',
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', '**/dist', '**/.expo', '**/generated', 'dev/.data']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc reports these four, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-properties': ['error', ...APIS_MISSING_ON_PHONES],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from @/constants/theme.',
        },
      ],
    },
  },
  // Fiber's elements take the properties of three's objects.
  { files: ['src/components/viewer/**'], rules: { 'react/no-unknown-property': 'off' } },
  restrictImports('src', []),
  restrictImports('src/components', [matchLayers('screens')]),
  restrictImports('src/hooks', [matchLayers('screens', 'components')]),
  restrictImports('src/services', [matchLayers(...UI_LAYERS)]),
  restrictImports('src/adapters', [matchLayers(...UI_LAYERS, 'services')]),
  restrictImports('src/domain', [
    matchLayers(...UI_LAYERS, 'services', 'adapters', 'constants'),
    { regex: '^(@?react|@?expo|node:)', message: 'domain/ is pure TypeScript.' },
  ]),
  // The record types are generated from the server's schemas; this file re-exports them.
  { files: ['src/domain/records.ts'], rules: { 'no-restricted-imports': 'off' } },
]);
