import type { FakeServer } from './api/fakeServer';
import { renderApp } from './renderApp';

export function renderReveal(server: FakeServer, roomId: string): ReturnType<typeof renderApp> {
  return renderApp({ server, route: { name: 'Reveal', params: { roomId } } });
}
