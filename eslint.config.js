const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const toolingImports = {
  group: ['**/dev/**', '**/test/**', '@test/**', '**/e2e/**'],
  message: 'src/ must not import from dev/, test/ or e2e/.',
};
const rawTextImports = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  message: 'Use the text components of src/components.',
};
const dateFnsIndexImport = {
  name: 'date-fns',
  message: "Import from 'date-fns/<function>': Metro bundles everything that the index exports.",
};
const testFiles = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig(
  { ignores: ['server/', '**/dist/', '**/.expo/', '.artifacts/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { eqeqeq: 'error', '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { patterns: [toolingImports], paths: [rawTextImports, dateFnsIndexImport] },
      ],
    },
  },
  {
    files: ['src/components/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [toolingImports], paths: [dateFnsIndexImport] },
      ],
    },
  },
);
