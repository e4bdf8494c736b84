import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/faults/**'],
    execArgv: ['--import', './register-tsx.js'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
