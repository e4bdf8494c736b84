import { createEmitter } from '@/lib/createEmitter';

const urlEvents = createEmitter<{ url: string }>();
let storedUrl: string | null = null;

/** Stands in for expo-linking, which stores the latest URL until it is cleared. */
export const fakeExpoLinking = {
  createURL: (path: string) => `balladry:/${path}`,
  getLinkingURL: () => storedUrl,
  clearInitialURL: () => void (storedUrl = null),
  addEventListener: (_type: 'url', listener: (event: { url: string }) => void) => ({
    remove: urlEvents.subscribe(listener),
  }),
};

/** Before the app starts, `url` is the link that launches it. */
export function deliverUrl(url: string): void {
  storedUrl = url;
  urlEvents.emit({ url });
}
