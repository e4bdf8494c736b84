import {
  expect,
  test as baseTest,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';

import type { Room } from '@/api/types';

interface DeviceOptions {
  /** Without a token, the device is a fresh install. */
  token?: string;
  path?: string;
}

interface Fixtures {
  /** Opens the app in a browser context of its own. */
  openDevice(options?: DeviceOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  async openDevice({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const apiUrl = process.env.E2E_API_URL ?? '';
    const origin = process.env.E2E_WEB_URL ?? '';

    await provideFixture(async ({ token, path = '/' } = {}) => {
      const localStorage = [{ name: 'balladry.apiUrl', value: apiUrl }];
      if (token) localStorage.push({ name: 'balladry.token', value: token });
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(origin + path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
  },
});

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** The card of `room` on Write home. */
export function getRoomCard(page: Page, room: Room): Locator {
  return page.getByTestId('write-screen').getByRole('button', { name: room.seedText });
}

export async function submitSentence(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your sentence').fill(text);
  await getButton(page, 'Submit').click();
}

/** The position comes from the browser's decoder, so it advances only if the audio plays. */
export async function expectAudioProgress(page: Page): Promise<void> {
  const seekBar = page.getByRole('slider', { name: 'Position in the song' });
  await expect
    .poll(async () => Number(await seekBar.getAttribute('aria-valuenow')))
    .toBeGreaterThanOrEqual(2);
}
