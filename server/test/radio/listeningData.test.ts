import { describe, expect, it, onTestFinished, vi } from 'vitest';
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

function waitForBlockedQuery() {
  const blockedQueries = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitFor(async () => expect(await server.query(blockedQueries)).toHaveLength(1), {
    timeout: 60_000,
  });
}

describe('listening data', () => {
  it('is deleted with its user', async () => {
    const user = await createListener(await insertTrack(server));

    await user.delete('/me').expect(204);

    expect(await countRows(user.id)).toEqual([0, 0, 0, 0]);
  });

  it('is not locked by a play that waits for a deletion, which would deadlock', async () => {
    const user = await createListener(await insertTrack(server));
    const trackId = await insertTrack(server);
    const deletion = await server.context.database.$client.connect();
    await deletion.query('begin');
    await deletion.query('select from users where id = $1 for update', [user.id]);
    const play = Promise.resolve(startTrack(user, trackId));
    onTestFinished(async () => {
      await deletion.query('rollback');
      deletion.release();
      await play;
    });
    await waitForBlockedQuery();

    const { rowCount } = await deletion.query(
      'select from listening_histories for update skip locked',
    );

    expect(rowCount).toBe(1);
  });

  it('is refused with 404 when its user is deleted during the request', async () => {
    const user = await server.createUser();
    const trackId = await insertTrack(server);
    const deletion = await server.context.database.$client.connect();
    onTestFinished(() => deletion.release(true));
    await deletion.query('begin');
    await deletion.query('delete from users where id = $1', [user.id]);
    const play = Promise.resolve(user.post(`/tracks/${trackId}/plays`, { event: 'started' }));
    await waitForBlockedQuery();

    await deletion.query('commit');

    expect((await play).status).toBe(404);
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
