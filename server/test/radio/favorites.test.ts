import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { insertTracks } from './insertTracks.js';
import { addFavorite, insertTrack, listAllTrackIds, listTrackIds } from './listening.js';

const server = await setUpTestServer();

describe('favorites', () => {
  it('lists a track once, however often it is added', async () => {
    const user = await server.createUser();
    const trackId = await insertTrack(server);

    await addFavorite(user, trackId);
    await addFavorite(user, trackId);

    expect(await listTrackIds(user, '/me/favorites')).toEqual([trackId]);
  });

  it('marks the track for its listener only', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const trackId = await insertTrack(server);

    await addFavorite(user, trackId);

    expect((await user.get(`/tracks/${trackId}`)).body.isFavorite).toBe(true);
    expect((await otherUser.get(`/tracks/${trackId}`)).body.isFavorite).toBe(false);
  });

  it('removes a track', async () => {
    const user = await server.createUser();
    const trackId = await insertTrack(server);
    await addFavorite(user, trackId);

    await user.put(`/tracks/${trackId}/favorite`, { isFavorite: false }).expect(204);

    expect(await listTrackIds(user, '/me/favorites')).toEqual([]);
  });

  it('pages through the list, latest first', async () => {
    const user = await server.createUser();
    const trackIds = await insertTracks(server.context.database, { count: 25 });
    await server.query('insert into favorites select $1, id, created_at from tracks', [user.id]);

    expect(await listAllTrackIds(user, '/me/favorites?')).toEqual(trackIds);
  });
});
