import { beforeEach, describe, expect, it } from 'vitest';
import type { Room } from '../../src/rooms/schemas.js';
import type { TestUser } from '../support/apiClient.js';
import { createRevealedStory, makePro } from '../support/game.js';
import { openSocket } from '../support/socket.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
let proUser: TestUser;
let freeUser: TestUser;
let room: Room;

beforeEach(async () => {
  ({ room, creator: proUser, writer: freeUser } = await createRevealedStory(server));
  await makePro(server, proUser);
});

const spendCredits = (kind: string, style?: string, user = proUser) =>
  user.post('/credits/spend', { roomId: room.id, kind, style });
const getCredits = async () => (await proUser.get('/me')).body.credits;
const getReveal = async (user = proUser) => (await user.get(`/rooms/${room.id}/reveal`)).body;

describe('POST /credits/spend', () => {
  it('acceptance check 8: refuses a free user with 25 credits', async () => {
    expect((await spendCredits('remix', 'jazz', freeUser).expect(403)).body.code).toBe(
      'PRO_REQUIRED',
    );
  });

  it('acceptance check 8: leaves a Pro user with 240 credits and a Jazz track', async () => {
    await spendCredits('remix', 'jazz').expect(202);
    await server.jobs.drain();

    expect(await getCredits()).toBe(240);
    expect((await getReveal()).tracks).toMatchObject([
      { style: 'original' },
      { styleName: 'Jazz' },
    ]);
  });

  it('gives a remix the melody seed of the original song', async () => {
    await spendCredits('remix', 'jazz');
    await server.jobs.drain();

    const [original, remix] = server.generator.generateSong.mock.calls.map(([input]) => input);
    expect(remix!.randomSeed).toBe(original!.randomSeed);
  });

  it('delivers three captioned illustrations for 5 credits', async () => {
    await spendCredits('illustration');
    await server.jobs.drain();

    expect(await getCredits()).toBe(245);
    expect((await getReveal()).assets[0].images).toHaveLength(3);
  });

  it('delivers a video for 20 credits', async () => {
    await spendCredits('video');
    await server.jobs.drain();

    expect(await getCredits()).toBe(230);
    expect((await getReveal()).assets[0].url).toMatch(/\.mp4$/);
  });

  it('rejects an unknown style', async () => {
    await spendCredits('remix', 'polka').expect(400);
  });

  it('rejects a video while the song is missing', async () => {
    await server.query(`update reveals set song_status = 'retrying'`);

    expect((await spendCredits('video')).body.code).toBe('SONG_NOT_READY');
  });

  it('never overdraws under concurrent spends', async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => spendCredits('video')));

    expect(responses.filter(({ status }) => status === 202)).toHaveLength(12);
    expect(await getCredits()).toBe(10);
  });

  it('debits once for retries with one key', async () => {
    const sendRequest = () => spendCredits('video').set('Idempotency-Key', 'key-1').expect(202);

    await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

    expect(await getCredits()).toBe(230);
  });
});

describe('a failed job', () => {
  beforeEach(async () => {
    server.generator.generateSong.mockRejectedValue(new Error('Remix failure'));
    await spendCredits('remix', 'jazz').expect(202);
  });

  it('acceptance check 9: restores the balance with a refund entry', async () => {
    await server.jobs.drain();

    expect(await getCredits()).toBe(250);
    expect((await proUser.get('/me/ledger')).body.items[0]).toMatchObject({
      reason: 'refund',
      delta: 10,
    });
  });

  it('tells the requester of the refund', async () => {
    const { waitForEvent } = await openSocket(server, proUser);

    await server.jobs.drain();

    await waitForEvent({ type: 'credits.refunded', kind: 'remix', amount: 10 });
  });

  it('is refunded on top of a reset that fell due meanwhile', async () => {
    await server.query(`update users set credits_reset_at = now() - interval '1 s'`);

    await server.jobs.drain();

    expect(await getCredits()).toBe(260);
  });

  it('is not shown to other readers', async () => {
    await server.jobs.drain();

    expect((await getReveal(freeUser)).assets).toEqual([]);
  });
});

describe('the monthly reset', () => {
  it('grants one allowance after months of absence', async () => {
    await spendCredits('video');
    await server.query(`update users set credits_anchor_at = now() - interval '100 days',
      credits_reset_at = now() - interval '70 days'`);

    const { body } = await proUser.get('/me');

    expect(body.credits).toBe(250);
    expect(Date.parse(body.creditsResetAt)).toBeGreaterThan(Date.now());
  });
});
