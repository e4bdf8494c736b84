import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { insertTracks } from './insertTracks.js';
import { insertTrack, startTrack } from './listening.js';

const server = await setUpTestServer();

async function getTrack(trackId: string) {
  const user = await server.createUser();
  return (await user.get(`/tracks/${trackId}`).expect(200)).body;
}

async function advanceHours(hourCount: number) {
  const interval = `interval '${hourCount} hours'`;
  await server.query(`update tracks set created_at = created_at - ${interval};
    update play_events
    set created_at = created_at - ${interval}, hour_start_at = hour_start_at - ${interval}`);
}

describe('trendScore', () => {
  it('is the play count divided by (hours since creation + 2)^1.5', async () => {
    const trackId = await insertTrack(server, 'dark', 7);

    await startTrack(await server.createUser(), trackId);
    await startTrack(await server.createUser(), trackId);

    expect((await getTrack(trackId)).trendScore).toBeCloseTo(2 / 27, 3);
  });

  it('counts concurrent plays by one listener once per hour', async () => {
    const trackId = await insertTrack(server);
    const user = await server.createUser();

    await Promise.all([
      startTrack(user, trackId),
      startTrack(user, trackId),
      startTrack(user, trackId),
    ]);

    // One hour, unless the requests straddled its end.
    const hours = await server.query('select distinct hour_start_at from play_events');
    expect((await getTrack(trackId)).plays).toBe(hours.length);
  });

  it('counts the same listener again in a later hour', async () => {
    const trackId = await insertTrack(server);
    const user = await server.createUser();
    await startTrack(user, trackId);
    await advanceHours(1);

    await startTrack(user, trackId);

    expect((await getTrack(trackId)).plays).toBe(2);
  });

  it('decays as the track ages', async () => {
    const trackId = await insertTrack(server);
    await startTrack(await server.createUser(), trackId);
    await advanceHours(14);

    await server.jobs.runScheduled('refreshTrendScores');

    expect((await getTrack(trackId)).trendScore).toBeCloseTo(1 / 64, 4);
  });

  it('drops plays older than 72 hours, and keeps them in the total', async () => {
    const trackId = await insertTrack(server, 'dark', 25);
    await startTrack(await server.createUser(), trackId);
    await advanceHours(2);
    await startTrack(await server.createUser(), trackId);
    await advanceHours(71);

    await server.jobs.runScheduled('refreshTrendScores');

    expect(await getTrack(trackId)).toMatchObject({
      plays: 2,
      trendScore: expect.closeTo(1 / 1000, 5),
    });
  });

  it('deletes expired play events', async () => {
    await startTrack(await server.createUser(), await insertTrack(server));
    await advanceHours(73);

    await server.jobs.runScheduled('refreshTrendScores');

    expect(await server.query('select from play_events')).toHaveLength(0);
  });

  it('refreshes more tracks than one batch holds', async () => {
    await insertTracks(server.context.database, { count: 1001 });
    await server.query('update tracks set recent_play_count = 1, trend_score = 1');

    await server.jobs.runScheduled('refreshTrendScores');

    expect(await server.query('select from tracks where trend_score > 0')).toHaveLength(0);
  });
});
