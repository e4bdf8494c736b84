import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const toolingImports = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '**/scripts/**'],
  message: 'src/ must not import from dev/, test/, bench/ or scripts/.',
};
const infrastructureImports = {
  group: ['**/db/**', '**/http/**', 'express', 'pg', 'drizzle-orm'],
  message: 'generator/ must not depend on HTTP or the database.',
};

export default defineConfig(
  { ignores: ['dist/'] },
  eslint.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [typescriptEslint.configs.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-imports': ['error', { patterns: [toolingImports] }],
    },
  },
  {
    files: ['src/generator/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [toolingImports, infrastructureImports] }],
    },
  },
);
