const expoConfig = require('eslint-config-expo/flat');
const {defineConfig} = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const {importBoundaries} = require('./scripts/importBoundaries');

module.exports = defineConfig(
  {ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/']},
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: 'Hermes lacks toSorted. Use [...items].sort().'},
        {object: 'Array', property: 'fromAsync', message: 'Hermes lacks Array.fromAsync.'},
        {object: 'RegExp', property: 'escape', message: 'Hermes lacks RegExp.escape.'},
        ...[
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
          'Segmenter',
          'Locale',
          'DisplayNames',
          'DurationFormat',
          'supportedValuesOf',
        ].map(property => ({
          object: 'Intl',
          property,
          message: `Hermes lacks Intl.${property}.`,
        })),
      ],
      // TypeScript reports the same faults in a fraction of the time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.ts', '**/*.test.tsx', 'tests/**'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {parserOptions: {project: './tsconfig.source.json', tsconfigRootDir: __dirname}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-confusing-void-expression': ['error', {ignoreArrowShorthand: true}],
      '@typescript-eslint/restrict-template-expressions': ['error', {allowNumber: true}],
      // Zero is a value: a truthiness test on a number drops 0° and calm wind.
      '@typescript-eslint/strict-boolean-expressions': [
        'error',
        {allowNumber: false, allowNullableBoolean: true, allowNullableString: true},
      ],
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly', afterEach: 'readonly', jest: 'readonly'}}},
  {files: ['scripts/**', 'benchmarks/**'], rules: {'no-console': 'off'}},
  importBoundaries,
);
