import { describe, expect, it } from 'vitest';
import { moveListeningData } from '../../src/radio/moveListeningData.js';
import { setUpTestServer } from '../support/testServer.js';
import { addFavorite, endTrack, insertTrack, listTrackIds, startTrack } from './listening.js';

const server = await setUpTestServer();

const TABLE_NAMES = ['favorites', 'play_events', 'taste_weights', 'listening_histories'];

/** Returns a user with one row in each table. */
async function createListener(trackId: string) {
  const user = await server.createUser();
  await startTrack(user, trackId);
  await endTrack(user, trackId, 'completed', 90);
  await addFavorite(user, trackId);
  return user;
}

function countRows(userId: string) {
  return Promise.all(
    TABLE_NAMES.map(
      async (name) =>
        (await server.query(`select from ${name} where user_id = $1`, [userId])).length,
    ),
  );
}

describe('listening data', () => {
  it('is deleted with its user', async () => {
    const user = await createListener(await insertTrack(server));

    await server.query('delete from users where id = $1', [user.id]);

    expect(await countRows(user.id)).toEqual([0, 0, 0, 0]);
  });

  it('moves to another account', async () => {
    const guest = await createListener(await insertTrack(server));
    const account = await server.createUser();

    await moveListeningData(server.context.database, guest.id, account.id);

    expect(await countRows(account.id)).toEqual([1, 1, 1, 1]);
  });

  it("keeps the account's own entry where both users have one", async () => {
    const trackId = await insertTrack(server, 'dark');
    const [guest, account] = [await createListener(trackId), await createListener(trackId)];
    await endTrack(account, trackId, 'completed', 90);

    await moveListeningData(server.context.database, guest.id, account.id);

    expect((await account.get('/me')).body.tasteVector.dark).toBe(1.2);
    expect(await listTrackIds(account, '/me/favorites')).toEqual([trackId]);
  });
});
