import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { PushGateway } from '../../src/notifications/pushGateway.js';
import type { Room } from '../../src/rooms/schemas.js';
import { setUpAccountServer } from '../support/accounts.js';
import type { TestUser } from '../support/apiClient.js';
import { createOpenRoom, joinRoom, STORY_TEXTS, takeTurn, takeTurns } from '../support/game.js';

const EMAIL = 'ada@example.com';
const ALL_DISABLED = { notifyOnReveal: false, notifyOnTurn: false };

const sendPush = vi.fn<PushGateway['sendPush']>(async () => 'sent');
const server = await setUpAccountServer({ services: { pushGateway: { sendPush } } });
let creator: TestUser;
let writer: TestUser;
let room: Room;

const registerDevice = (user: TestUser, token: string) =>
  user.put('/me/push-token', { platform: 'ios', token }).expect(204);
const subscribeToRoom = (user: TestUser, flags: object) =>
  user.patch(`/rooms/${room.id}/membership`, flags).expect(200);
const getSentTokens = () => sendPush.mock.calls.map(([device]) => device.token).sort();

beforeEach(async () => {
  creator = await server.createUser();
  room = await createOpenRoom(server, creator, { visibility: 'invite' });
  writer = await joinRoom(server, room);
  await registerDevice(creator, 'creator-phone');
  await registerDevice(writer, 'writer-phone');
});

async function revealStory(writers?: TestUser[]) {
  writers ??= [await joinRoom(server, room), await joinRoom(server, room)];
  await takeTurns(writers, room.id, STORY_TEXTS);
  await server.jobs.drain();
}

describe('reveal notifications', () => {
  beforeEach(() => subscribeToRoom(creator, { notifyOnReveal: true }));

  it('sends one to the subscriber only, without story text', async () => {
    await revealStory([creator, writer]);

    expect(sendPush).toHaveBeenCalledExactlyOnceWith(
      { platform: 'ios', token: 'creator-phone' },
      expect.objectContaining({
        title: 'Your story is revealed',
        body: 'All 5 sentences are in. See what became of yours.',
        data: { type: 'reveal', roomId: room.id },
      }),
    );
  });

  it('retries a failed delivery without repeating the others', async () => {
    await subscribeToRoom(writer, { notifyOnReveal: true });
    sendPush.mockRejectedValueOnce(new Error('The gateway is unavailable'));

    await revealStory();

    const [failedToken, ...deliveredTokens] = sendPush.mock.calls.map(([device]) => device.token);
    expect(deliveredTokens.at(-1)).toBe(failedToken);
    expect(deliveredTokens.sort()).toEqual(['creator-phone', 'writer-phone']);
  });

  it('drops an invalid token', async () => {
    sendPush.mockResolvedValue('invalidToken');

    await revealStory();

    expect(await server.query('select token from push_devices')).toEqual([
      { token: 'writer-phone' },
    ]);
  });

  it('skips a device that has turned them off', async () => {
    await creator
      .put('/me/push-settings', { notifyOnReveal: false, notifyOnTurn: true })
      .expect(200);

    await revealStory();

    expect(getSentTokens()).toEqual([]);
  });

  it('sends to the newest token of a device', async () => {
    await registerDevice(creator, 'rotated-token');

    await revealStory();

    expect(getSentTokens()).toEqual(['rotated-token']);
  });

  it('follows a guest into an account and reaches both of its devices', async () => {
    await registerDevice(await server.createAccount(EMAIL), 'tablet');
    await server.signIn(creator, EMAIL);

    await revealStory();

    expect(getSentTokens()).toEqual(['creator-phone', 'tablet']);
  });

  it('skips a device that has signed out', async () => {
    await (await server.signIn(creator, EMAIL)).post('/auth/sign-out').expect(204);

    await revealStory();

    expect(getSentTokens()).toEqual([]);
  });

  it('skips a phone that another user has registered since', async () => {
    await registerDevice(await server.createUser(), 'creator-phone');

    await revealStory();

    expect(getSentTokens()).toEqual([]);
  });
});

describe('turn notifications', () => {
  beforeEach(async () => {
    for (const user of [creator, writer]) await subscribeToRoom(user, { notifyOnTurn: true });
  });

  it('tells the subscribers other than the last author, without story text', async () => {
    await takeTurn(creator, room.id);
    await server.jobs.drain();

    expect(sendPush).toHaveBeenCalledExactlyOnceWith(
      { platform: 'ios', token: 'writer-phone' },
      expect.objectContaining({
        title: 'Your turn',
        body: 'Sentence 3 of 5 is waiting for you.',
        data: { type: 'turn', roomId: room.id },
      }),
    );
  });

  it('discards one that a later sentence has made obsolete', async () => {
    await takeTurns([creator, await joinRoom(server, room)], room.id, ['Two.', 'Three.']);
    await server.jobs.drain();

    expect(getSentTokens()).toEqual(['creator-phone', 'writer-phone']);
  });

  it('sends none once the story is complete', async () => {
    await revealStory([creator, writer]);

    expect(getSentTokens()).toEqual([]);
  });

  it('skips a writer who is removed before the delivery', async () => {
    await takeTurn(creator, room.id);
    const [{ id }] = await server.query('select id from participants where user_id = $1', [
      writer.id,
    ]);
    await creator.delete(`/rooms/${room.id}/participants/${id}`).expect(200);

    await server.jobs.drain();

    expect(getSentTokens()).toEqual([]);
  });
});

describe('PUT /me/push-token', () => {
  it('accepts one token from several sessions at once', async () => {
    const users = await Promise.all(Array.from({ length: 8 }, server.createUser));

    await Promise.all(users.map((user) => registerDevice(user, 'shared-phone')));

    expect(
      await server.query(`select from push_devices where token = 'shared-phone'`),
    ).toHaveLength(1);
  });
});

describe('push settings', () => {
  it('are off without a push token', async () => {
    const user = await server.createUser();

    expect((await user.get('/me/push-settings')).body).toEqual(ALL_DISABLED);
  });

  it('survive a new push token', async () => {
    await creator.put('/me/push-settings', ALL_DISABLED);

    await registerDevice(creator, 'rotated-token');

    expect((await creator.get('/me/push-settings')).body).toEqual(ALL_DISABLED);
  });

  it('reject a token that is not one path segment', async () => {
    await creator.put('/me/push-token', { platform: 'ios', token: 'a/b' }).expect(400);
  });
});
