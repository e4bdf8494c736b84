import type { Page } from '@playwright/test';

export type Step = (page: Page) => Promise<unknown>;

/** Takes the last match, since a sheet follows its screen in the document. */
export function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' | 'tab' = 'button',
): Step {
  return (page) => page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Answers the photo picker, which the control `name` opens, with the image at `mediaPath`. */
export function choosePhoto(name: string, mediaPath: string | null): Step {
  return async (page) => {
    const response = await page.request.get(`${process.env.E2E_API_URL}${mediaPath}`);
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressControl(name)(page),
    ]);
    await chooser.setFiles({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await response.body(),
    });
  };
}

/** Drops timeouts of `minDelayMs` or more from now on, so that a timed state stays on screen. */
export function dropLongTimeouts(minDelayMs: number): Step {
  return (page) =>
    page.evaluate((limitMs) => {
      const { setTimeout } = window;
      Object.assign(window, {
        setTimeout: (callback: () => void, delayMs = 0) =>
          delayMs < limitMs ? setTimeout(callback, delayMs) : 0,
      });
    }, minDelayMs);
}

export const disconnectNetwork: Step = async (page) => {
  await page.waitForLoadState('networkidle', { timeout: 2000 }).catch(() => {
    // A scene that leaves a request pending never becomes idle.
  });
  await page.context().setOffline(true);
};
