const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.bench.ts', '**/testing/**', 'e2e/**'];

const NO_DEV = { regex: '(^|/)dev(/|$)', message: 'Only dev/ and tests import dev/.' };
const NO_APP = { regex: '^@/app/', message: 'Only the entry points import src/app.' };
const NO_FEATURES = { regex: '^@/features/', message: 'Shared layers import no feature.' };
const NO_FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/',
  message:
    "Import another feature through its index.ts, and a feature's own files by relative path.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['generated', 'output', 'data', 'server', '**/.expo', '**/*.gen.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      ...Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc resolves imports, and these rules would parse every dependency again.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
  restrictImports(['index.tsx', 'scripts/**', 'content/**'], [NO_DEV]),
  restrictImports(['src/**'], [NO_DEV, NO_APP, NO_FEATURES]),
  restrictImports(['src/features/**'], [NO_DEV, NO_APP, NO_FEATURE_INTERNALS]),
  restrictImports(['src/app/**'], [NO_DEV, NO_FEATURE_INTERNALS]),
]);
