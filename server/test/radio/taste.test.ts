import { describe, expect, it } from 'vitest';
import type { TestUser } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { endTrack, insertTrack } from './listening.js';

const server = await setUpTestServer();

const DEFAULT_TASTE = { happy: 1, dark: 1, absurd: 1, tender: 1, epic: 1, chill: 1 };

async function getTaste(user: TestUser) {
  return (await user.get('/me').expect(200)).body.tasteVector;
}

describe('tasteVector', () => {
  it.each([
    ['rises by 0.1 for a full play', 'completed', 90, 1.1],
    ['falls by 0.1 for a skip within 20 s', 'skipped', 20, 0.9],
    ['ignores a skip after 20 s', 'skipped', 20.5, 1],
    ['ignores a track that was ended by seeking', 'completed', 10, 1],
  ] as const)('%s', async (_name, event, listenedSec, expectedWeight) => {
    const user = await server.createUser();

    await endTrack(user, await insertTrack(server, 'dark'), event, listenedSec);

    expect(await getTaste(user)).toEqual({ ...DEFAULT_TASTE, dark: expectedWeight });
  });

  it.each([
    ['completed', 90, 3],
    ['skipped', 1, 0.1],
  ] as const)('clamps 25 %s plays of %i s at %f', async (event, listenedSec, expectedWeight) => {
    const user = await server.createUser();
    const trackId = await insertTrack(server, 'dark');

    await Promise.all(
      Array.from({ length: 25 }, () => endTrack(user, trackId, event, listenedSec)),
    );

    expect((await getTaste(user)).dark).toBe(expectedWeight);
  });

  it('is reset for the requesting listener only', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const trackId = await insertTrack(server, 'dark');
    await endTrack(user, trackId, 'completed', 90);
    await endTrack(otherUser, trackId, 'completed', 90);

    await user.delete('/me/taste').expect(204);

    expect(await getTaste(user)).toEqual(DEFAULT_TASTE);
    expect((await getTaste(otherUser)).dark).toBe(1.1);
  });
});
