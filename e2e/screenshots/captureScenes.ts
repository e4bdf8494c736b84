import { test } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEVICES, openScene } from './scene';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../.artifacts/screenshots');
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

const VARIANTS = Object.values(DEVICES)
  .flatMap((device) =>
    (['dark', 'light'] as const).map((theme) => ({
      name: `${device.width}x${device.height}-${theme}`,
      device,
      theme,
    })),
  )
  .filter(({ name }) => VARIANT_PATTERN.test(name));

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(sceneName, async ({ browser }) => {
    const { page, captureScreenshot } = await openScene(browser, scene);
    for (const { name, device, theme } of VARIANTS) {
      const directory = path.join(OUTPUT_DIRECTORY, name);
      await mkdir(directory, { recursive: true });
      await writeFile(
        path.join(directory, `${sceneName}.png`),
        await captureScreenshot(device, theme),
      );
    }
    await page.context().close();
  });
}
