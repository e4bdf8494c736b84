import { FakeServer } from './api/fakeServer';
import type { StoredRoom } from './api/storedRoom';
import { enterText, pressControl } from './interactions';
import { renderApp } from './renderApp';

/** Opens the Turn screen of a new room. `arrangeServer` runs before the app starts. */
export async function renderTurn(
  roomOverrides: Partial<StoredRoom> = {},
  arrangeServer?: (server: FakeServer, room: StoredRoom) => void,
) {
  const server = new FakeServer();
  const room = server.addRoom(roomOverrides);
  arrangeServer?.(server, room);
  const app = await renderApp({ server, route: { name: 'Turn', params: { roomId: room.id } } });
  return { ...app, room };
}

export async function submitSentence(text: string): Promise<void> {
  await enterText('Your sentence', text);
  await pressControl('Submit');
}
