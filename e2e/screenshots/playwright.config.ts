import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

/**
 * `npm run screenshots` writes every scene to .artifacts/screenshots/, and the README's images to
 * docs/images/.
 *
 * - `-- --grep <pattern>` selects scenes by name.
 * - SCREENSHOT_VARIANTS is a pattern that selects sizes and themes, such as `320x568-light`.
 * - E2E_API_URL and E2E_WEB_URL name running dev servers to use instead of new ones.
 */
export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'capture*.ts',
  globalSetup: './globalSetup.ts',
  outputDir: '../../.artifacts/screenshot-failures',
  fullyParallel: true,
  workers: 2,
  use: { actionTimeout: 10_000 },
});
