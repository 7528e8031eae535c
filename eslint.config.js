const javascript = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const i18next = require('eslint-plugin-i18next');
const importPlugin = require('eslint-plugin-import');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const {
  BUNDLE_SIZE_IMPORT_RESTRICTIONS,
  COLOR_LITERAL_RESTRICTIONS,
  ENVIRONMENT_BRANCH_RESTRICTIONS,
  HERMES_GLOBAL_RESTRICTIONS,
  HERMES_PROPERTY_RESTRICTIONS,
  HERMES_SYNTAX_RESTRICTIONS,
} = require('./scripts/eslint-restrictions');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];

const commonConfig = {
  extends: [javascript.configs.recommended],
  plugins: { import: importPlugin },
  linterOptions: { noInlineConfig: true },
  rules: {
    eqeqeq: ['error', 'smart'],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
        pathGroups: [{ pattern: './**', group: 'sibling', position: 'after' }],
        distinctGroup: false,
        'newlines-between': 'always',
        alphabetize: { order: 'asc' },
      },
    ],
  },
};

const commonJsConfig = {
  files: ['**/*.js'],
  languageOptions: { sourceType: 'commonjs', globals: { ...globals.node, ...globals.jest } },
};

/** tsconfig.json excludes tests, so they get the rules that need no type information. */
const testConfig = { files: TEST_FILES, ignores: ['**/*.js'], extends: [typescript.configs.recommended] };

const sourceConfig = {
  files: ['**/*.{ts,tsx}'],
  ignores: TEST_FILES,
  extends: [typescript.configs.strictTypeChecked],
  plugins: { 'react-hooks': reactHooks },
  languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
  rules: {
    '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    '@typescript-eslint/no-require-imports': [
      'error',
      { allow: ['\\.(jpg|png|ttf|wasm)$', '^papaparse$', '^@e965/xlsx/'] },
    ],
    // Parameters have explicit types, also when they have a default value.
    '@typescript-eslint/no-unnecessary-type-annotations': 'off',
    // An adapter over a synchronous API is `async` so that an exception becomes a rejection.
    '@typescript-eslint/require-await': 'off',
    '@typescript-eslint/restrict-template-expressions': [
      'error',
      { allowAny: false, allowBoolean: false, allowNullish: false, allowNumber: true, allowRegExp: false },
    ],
    'react-hooks/exhaustive-deps': 'error',
    'react-hooks/rules-of-hooks': 'error',
  },
};

const unusedVariableConfig = {
  files: ['**/*.{ts,tsx}'],
  rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
};

const hermesConfig = {
  files: ['index.ts', '{src,dev,modules}/**/*.{ts,tsx}'],
  ignores: [...TEST_FILES, 'dev/preview/**'],
  rules: {
    'no-restricted-globals': ['error', ...HERMES_GLOBAL_RESTRICTIONS],
    'no-restricted-imports': ['error', BUNDLE_SIZE_IMPORT_RESTRICTIONS],
    'no-restricted-properties': ['error', ...HERMES_PROPERTY_RESTRICTIONS],
    'no-restricted-syntax': ['error', ...HERMES_SYNTAX_RESTRICTIONS],
  },
};

const productionConfig = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: [...TEST_FILES, 'src/ui/tokens.ts', 'src/domain/tags/tag-colors.ts'],
  plugins: { i18next },
  rules: {
    'i18next/no-literal-string': [
      'error',
      {
        mode: 'jsx-only',
        'jsx-attributes': {
          include: ['(.*[a-z-])?([lL]abel|[tT]itle|[mM]essage|[pP]laceholder|[hH]int|[dD]escription)', 'alt', 'text'],
        },
        callees: { exclude: ['.*'] },
        'object-properties': { include: ['label', 'title', 'subtitle', 'message'] },
        words: { exclude: [/^\P{Letter}*$/u] },
        message: 'User-visible text belongs in the catalogs',
      },
    ],
    'no-restricted-syntax': [
      'error',
      ...HERMES_SYNTAX_RESTRICTIONS,
      ...COLOR_LITERAL_RESTRICTIONS,
      ...ENVIRONMENT_BRANCH_RESTRICTIONS,
    ],
  },
};

module.exports = defineConfig(
  globalIgnores(['**/.expo', '**/dist', '.cache', 'android', 'ios', 'screenshots', 'test-results']),
  commonConfig,
  commonJsConfig,
  testConfig,
  sourceConfig,
  unusedVariableConfig,
  hermesConfig,
  productionConfig,
);
