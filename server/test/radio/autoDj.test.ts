import { describe, expect, it } from 'vitest';
import { createRandomSource } from '../../src/generator/random.js';
import type { TestUser } from '../support/apiClient.js';
import { makePro } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';
import { insertTracks } from './insertTracks.js';
import { listTrackIds, startTrack } from './listening.js';

const server = await setUpTestServer({ services: { random: createRandomSource(7) } });

async function createProUser() {
  const user = await server.createUser();
  await makePro(server, user);
  return user;
}

async function fetchMix(user: TestUser, requestCount: number) {
  const trackIds: string[] = [];
  for (let index = 0; index < requestCount; index += 1) {
    trackIds.push(...(await listTrackIds(user, '/radio/auto-dj')));
  }
  return trackIds;
}

describe('GET /radio/auto-dj', () => {
  it('refuses a free user', async () => {
    const user = await server.createUser();

    const { body } = await user.get('/radio/auto-dj').expect(403);

    expect(body.code).toBe('PRO_REQUIRED');
  });

  it('returns no tracks from an empty radio', async () => {
    expect(await fetchMix(await createProUser(), 1)).toEqual([]);
  });

  it('follows the stored taste', async () => {
    const user = await createProUser();
    const darkTrackIds = await insertTracks(server.context.database, {
      count: 60,
      moods: ['dark'],
    });
    await insertTracks(server.context.database, { count: 60, moods: ['happy'] });
    await server.query(`insert into taste_weights values ($1, 'dark', 3)`, [user.id]);

    const mix = await fetchMix(user, 40);

    const darkShare = mix.filter((id) => darkTrackIds.includes(id)).length / mix.length;
    expect(Math.abs(darkShare - 0.75)).toBeLessThan(0.1);
  });

  it('repeats no track within 20 across requests', async () => {
    await insertTracks(server.context.database, { count: 22 });

    const mix = await fetchMix(await createProUser(), 12);

    const repeats = mix.filter((id, index) => mix.slice(index + 1, index + 21).includes(id));
    expect(repeats).toEqual([]);
  });

  it('avoids the tracks that the listener has just played from a list', async () => {
    const user = await createProUser();
    const trackIds = await insertTracks(server.context.database, { count: 10 });
    for (const trackId of trackIds.slice(0, 5)) await startTrack(user, trackId);

    expect((await fetchMix(user, 1)).sort()).toEqual(trackIds.slice(5).sort());
  });

  it('keeps queued picks in the no-repeat window while earlier picks play', async () => {
    const user = await createProUser();
    await insertTracks(server.context.database, { count: 5 });
    const firstBatch = await fetchMix(user, 1);

    await user
      .post(`/tracks/${firstBatch[0]}/plays`, { event: 'started', isAutoDjPick: true })
      .expect(204);

    expect(await fetchMix(user, 1)).toEqual(firstBatch);
  });

  it('never runs dry with a single track', async () => {
    const [trackId] = await insertTracks(server.context.database);

    expect(await fetchMix(await createProUser(), 3)).toEqual([trackId, trackId, trackId]);
  });

  it('reaches beyond one sample of a large mood', async () => {
    await insertTracks(server.context.database, { count: 300, moods: ['epic'] });

    const mix = await fetchMix(await createProUser(), 20);

    expect(new Set(mix).size).toBeGreaterThan(50);
  });
});
