const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import only from the layers after it. */
const LAYERS = [['screens'], ['components', 'hooks'], ['store'], ['services'], ['domain']];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const HERMES_MESSAGE = 'Hermes does not implement this method.';

/** A comparison would send a new kind of leg or step down the wrong branch without an error. */
const KIND_COMPARISON = {
  selector:
    'BinaryExpression:matches([left.name="kind"], [left.property.name="kind"], [left.expression.property.name="kind"])[right.value=/^(walk|wait|ride|feeder|arrival)$/]',
  message: 'Branch on a leg or step kind with an exhaustive switch, or a Record keyed by kind.',
};

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'build', 'server', 'src/api']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@{,assets,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc performs this check.
      'import/namespace': 'off',
    },
  },
  {
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-syntax': ['error', KIND_COMPARISON],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
            { target: './src/domain', from: ['./src/i18n', './src/theme', './src/navigation'] },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
]);
