import { test, type Browser } from '@playwright/test';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { DEVICES, openScene } from './scene';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images');
const DEVICE_SCALE_FACTOR = 1.5;

const SCENE_NAMES_BY_IMAGE = {
  write: ['write', 'turn', 'create', 'progress'],
  reveal: ['reveal', 'reveal-awards', 'radio-playing', 'player'],
};

async function captureDataUrl(browser: Browser, sceneName: string): Promise<string> {
  const scene = SCENES[sceneName];
  if (!scene) throw new Error(`No scene is named ${sceneName}.`);
  const { page, captureScreenshot } = await openScene(browser, scene, DEVICE_SCALE_FACTOR);
  const screenshot = await captureScreenshot(DEVICES.medium, 'dark');
  await page.context().close();
  return `data:image/png;base64,${screenshot.toString('base64')}`;
}

for (const [imageName, sceneNames] of Object.entries(SCENE_NAMES_BY_IMAGE)) {
  test(`readme-${imageName}`, async ({ browser }) => {
    let phones = '';
    for (const sceneName of sceneNames) {
      const source = await captureDataUrl(browser, sceneName);
      phones += `<figure><img src="${source}"><svg><use href="#system-bars"/></svg></figure>`;
    }
    const page = await browser.newPage({ deviceScaleFactor: DEVICE_SCALE_FACTOR, isMobile: false });
    await page.setContent(await readFile(path.join(__dirname, 'phoneFrames.html'), 'utf8'));
    const frames = page.locator('main');
    await frames.evaluate((element, html) => (element.innerHTML = html), phones);

    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await sharp(await frames.screenshot({ omitBackground: true }))
      .png({ palette: true, effort: 10 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${imageName}.png`));
  });
}
