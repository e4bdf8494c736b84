import type { Browser, CDPSession, Page } from '@playwright/test';

import { installColorScheme, setColorScheme } from './colorScheme';
import { lock, openRoom, token } from './samples';
import { disconnectNetwork, type Step } from './steps';
import { leavePending, sendBody, sendError, sendNoContent, type Stubs } from './stubs';

export interface Scene {
  /** A path of the app, or the absolute URL of a web page. */
  path?: string;
  stubs?: Stubs;
  steps?: Step[];
  /** Text to scroll to the middle of the screen after each resize. */
  anchorText?: string;
  /** Other scenes ask for reduced motion, so that no capture is mid-animation. */
  hasMotion?: boolean;
}

export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  medium: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

type Device = (typeof DEVICES)['medium'];

export interface OpenScene {
  page: Page;
  captureScreenshot(device: Device, theme: 'dark' | 'light'): Promise<Buffer>;
}

const LOAD_DELAY_MS = 1000;
const LAYOUT_DELAY_MS = 300;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Turns never reach the server, so that no scene changes what another one shows. */
const DEFAULT_STUBS: Stubs = {
  'POST /rooms/lock-random': sendBody(lock),
  'POST /rooms/*/lock': sendBody(lock),
  'DELETE /rooms/*/lock': sendNoContent,
  'PATCH /rooms/*/membership': sendBody(openRoom),
};

async function interceptRequests(page: Page, stubs: Stubs): Promise<void> {
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => {
    const request = route.request();
    const pathPattern = new URL(request.url()).pathname.replace(UUID_PATTERN, '*');
    const stub = stubs[`${request.method()} ${pathPattern}`];
    return stub ? stub(route) : route.continue();
  });
}

async function emulateDevice(page: Page, session: CDPSession, device: Device): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.setViewportSize({ width: device.width, height: device.height });
}

/** Loads the app and runs the steps of `scene` once. Captures then only resize it and switch theme. */
export async function openScene(
  browser: Browser,
  scene: Scene,
  deviceScaleFactor = 1,
): Promise<OpenScene> {
  const origin = process.env.E2E_WEB_URL ?? '';
  const localStorage = [
    { name: 'balladry.apiUrl', value: process.env.E2E_API_URL ?? '' },
    { name: 'balladry.token', value: token },
    {
      name: 'balladry.theme',
      value: JSON.stringify({ state: { preference: 'system' }, version: 1 }),
    },
  ];
  const context = await browser.newContext({
    baseURL: origin,
    deviceScaleFactor,
    reducedMotion: scene.hasMotion ? 'no-preference' : 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await emulateDevice(page, session, DEVICES.medium);
  await installColorScheme(page);
  await interceptRequests(page, { ...DEFAULT_STUBS, ...scene.stubs });
  await page.goto(scene.path ?? '/');
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
  for (const runStep of scene.steps ?? []) await runStep(page);
  await page.waitForTimeout(LOAD_DELAY_MS);

  return {
    page,
    async captureScreenshot(device, theme) {
      await emulateDevice(page, session, device);
      await setColorScheme(page, theme);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      if (scene.anchorText) {
        const anchor = page.getByText(scene.anchorText).filter({ visible: true }).first();
        await anchor.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await page.waitForTimeout(LAYOUT_DELAY_MS);
      }
      return page.screenshot();
    },
  };
}

/** The three states of a screen whose content comes from the request `endpoint`. */
export function createRequestScenes(
  name: string,
  endpoint: string,
  scene: Scene,
): Record<string, Scene> {
  const loadingScene = { ...scene, stubs: { ...scene.stubs, [endpoint]: leavePending } };
  return {
    [`${name}-loading`]: loadingScene,
    [`${name}-error`]: { ...scene, stubs: { ...scene.stubs, [endpoint]: sendError } },
    [`${name}-offline`]: { ...loadingScene, steps: [...(scene.steps ?? []), disconnectNetwork] },
  };
}
