import type { Page } from '@playwright/test';

/**
 * Replaces the color scheme media query. With `page.emulateMedia`, only some components switch:
 * React Native Web resubscribes on every render, and the browser skips a listener that is removed
 * while the event is being dispatched.
 */
export async function installColorScheme(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const listeners = new Set<(event: { matches: boolean }) => void>();
    const darkQuery = {
      matches: true,
      addListener: listeners.add.bind(listeners),
      removeListener: listeners.delete.bind(listeners),
    };
    const { matchMedia } = window;
    Object.assign(window, {
      matchMedia: (query: string) =>
        query === '(prefers-color-scheme: dark)' ? darkQuery : matchMedia(query),
    });
    window.addEventListener('schemechange', (event) => {
      darkQuery.matches = (event as CustomEvent<string>).detail === 'dark';
      for (const listener of [...listeners]) listener(darkQuery);
    });
  });
}

export async function setColorScheme(page: Page, scheme: 'dark' | 'light'): Promise<void> {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('schemechange', { detail })),
    scheme,
  );
}
