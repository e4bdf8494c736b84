import { describe, expect, it } from 'vitest';
import { createRevealedStory } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';
import { insertTracks } from './insertTracks.js';
import { insertTrack, listAllTrackIds, listTrackIds, startTrack } from './listening.js';

const server = await setUpTestServer();

describe('GET /radio', () => {
  it('lists the song of a revealed open story', async () => {
    const { room, writer } = await createRevealedStory(server);

    const { body } = await writer.get('/radio').expect(200);

    expect(body.items).toMatchObject([{ roomId: room.id, title: 'Fake Title', style: 'original' }]);
  });

  it('filters by mood', async () => {
    const darkTrackId = await insertTrack(server, 'dark');
    await insertTrack(server, 'happy');

    expect(await listTrackIds(await server.createUser(), '/radio?mood=dark')).toEqual([
      darkTrackId,
    ]);
  });

  it('treats an empty mood as every mood', async () => {
    await insertTracks(server.context.database, { count: 3 });

    expect(await listTrackIds(await server.createUser(), '/radio?mood=')).toHaveLength(3);
  });

  it.each(['mood=furious', 'sort=oldest', 'cursor=1_2'])('rejects %s', async (query) => {
    const user = await server.createUser();

    const { body } = await user.get('/radio?' + query).expect(400);

    expect(body.code).toBe('REQUEST_INVALID');
  });

  it('pages through the new tracks, newest first', async () => {
    const trackIds = await insertTracks(server.context.database, { count: 45 });

    expect(await listAllTrackIds(await server.createUser(), '/radio?sort=new')).toEqual(trackIds);
  });

  it('pages through tiny and equal trend scores without a gap or a duplicate', async () => {
    const trackIds = await insertTracks(server.context.database, { count: 45 });
    await server.query('update tracks set trend_score = 1e-7 / 3 where id = any($1)', [
      trackIds.slice(0, 25),
    ]);

    const listedIds = await listAllTrackIds(await server.createUser(), '/radio?sort=trending');

    expect(listedIds.sort()).toEqual(trackIds.sort());
  });

  it('ranks a new track with one play above an old track with two', async () => {
    const [firstUser, secondUser] = [await server.createUser(), await server.createUser()];
    const oldTrackId = await insertTrack(server, 'dark', 48);
    const newTrackId = await insertTrack(server, 'dark', 1);
    const unplayedTrackId = await insertTrack(server, 'dark', 0);

    await startTrack(firstUser, oldTrackId);
    await startTrack(secondUser, oldTrackId);
    await startTrack(firstUser, newTrackId);

    expect(await listTrackIds(firstUser, '/radio')).toEqual([
      newTrackId,
      oldTrackId,
      unplayedTrackId,
    ]);
  });
});
