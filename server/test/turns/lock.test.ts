import { beforeEach, describe, expect, it } from 'vitest';
import type { Room } from '../../src/rooms/schemas.js';
import type { TestUser } from '../support/apiClient.js';
import { PREDICTABLE_WORD } from '../support/fakeGenerator.js';
import {
  createCompleteStory,
  createOpenRoom,
  expireLock,
  takeTurn,
  takeTurns,
} from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
let creator: TestUser;
let stranger: TestUser;
let room: Room;
let lockPath: string;

beforeEach(async () => {
  creator = await server.createUser();
  stranger = await server.createUser();
  room = await createOpenRoom(server, creator, { cap: 20 });
  lockPath = `/rooms/${room.id}/lock`;
});

const getStatus = async (roomId: string) => (await creator.get(`/rooms/${roomId}`)).body.status;

async function abandonLock(user: TestUser) {
  await user.post(lockPath).expect(200);
  await user.delete(lockPath).expect(204);
}

describe('POST /rooms/:id/lock', () => {
  it('grants 180 s', async () => {
    const { body } = await stranger.post(lockPath).expect(200);

    expect(body.remainingMs).toBeCloseTo(180_000, -1);
  });

  it('acceptance check 3: returns exactly sentences 5 and 6 of 6', async () => {
    await takeTurns([creator, stranger], room.id, ['Two', 'Three', 'Four', 'Five', 'Six']);

    const { body } = await stranger.post(lockPath);

    expect(body.sentences).toMatchObject([{ text: 'Five' }, { text: 'Six' }]);
  });

  it('acceptance check 4: grants one of 50 simultaneous requests', async () => {
    const users = await Promise.all(Array.from({ length: 50 }, server.createUser));

    const responses = await Promise.all(users.map((user) => user.post(lockPath)));

    const outcomes = responses.map(({ body }) => body.code ?? 'granted').sort();
    expect(outcomes).toEqual([...Array(49).fill('ROOM_LOCKED'), 'granted']);
  });

  it('acceptance check 5: rejects the last author', async () => {
    await takeTurn(stranger, room.id);

    const response = await stranger.post(lockPath).expect(409);

    expect(response.body.code).toBe('CONSECUTIVE_AUTHOR');
  });

  it('rejects the last human author after a twist', async () => {
    await takeTurn(stranger, room.id, PREDICTABLE_WORD);

    expect((await stranger.post(lockPath)).body.code).toBe('CONSECUTIVE_AUTHOR');
  });

  it('returns a held lock without extending it', async () => {
    await stranger.post(lockPath);
    await server.query(`update rooms set lock_expires_at = now() + interval '60 s'`);

    const { body } = await stranger.post(lockPath).expect(200);

    expect(body.remainingMs).toBeLessThanOrEqual(60_001);
  });

  it('takes over an expired lock', async () => {
    await stranger.post(lockPath);
    await expireLock(server, room.id);

    await creator.post(lockPath).expect(200);
  });

  it("releases the user's previous lock", async () => {
    const otherRoom = await createOpenRoom(server, creator);
    await stranger.post(lockPath);

    await stranger.post(`/rooms/${otherRoom.id}/lock`).expect(200);

    expect(await getStatus(room.id)).toBe('open');
  });

  it('leaves a user with one lock after simultaneous requests for several rooms', async () => {
    const otherRooms = [
      await createOpenRoom(server, creator),
      await createOpenRoom(server, creator),
    ];

    await Promise.all([room, ...otherRooms].map(({ id }) => stranger.post(`/rooms/${id}/lock`)));

    expect(await server.query(`select from rooms where status = 'locked'`)).toHaveLength(1);
  });

  it('rejects a complete room', async () => {
    const story = await createCompleteStory(server);

    const { body } = await stranger.post(`/rooms/${story.room.id}/lock`);

    expect(body.code).toBe('ROOM_NOT_OPEN');
  });

  it('rejects a third lock after one release and one expiry', async () => {
    await abandonLock(stranger);
    await stranger.post(lockPath);
    await expireLock(server, room.id);

    expect((await stranger.post(lockPath)).body.code).toBe('LOCK_LIMIT_REACHED');
  });

  it('forgets abandoned locks after a day', async () => {
    await abandonLock(stranger);
    await abandonLock(stranger);
    await server.query(`update abandoned_locks set created_at = now() - interval '25 hours'`);

    await stranger.post(lockPath).expect(200);
  });
});

describe('lock status', () => {
  it('is open once the lock has expired, before any sweep', async () => {
    await stranger.post(lockPath);
    await expireLock(server, room.id);

    expect(await getStatus(room.id)).toBe('open');
  });

  it('stays locked when another user asks to release it', async () => {
    await stranger.post(lockPath);

    await creator.delete(lockPath);

    expect(await getStatus(room.id)).toBe('locked');
  });
});

describe('POST /rooms/lock-random', () => {
  const lockRandomRoom = async () => (await stranger.post('/rooms/lock-random')).body;

  it('locks an open room', async () => {
    expect(await lockRandomRoom()).toMatchObject({ roomId: room.id, sentenceCount: 1 });
  });

  it('takes over an expired lock', async () => {
    await creator.post(lockPath);
    await expireLock(server, room.id);

    expect((await lockRandomRoom()).roomId).toBe(room.id);
  });

  it('returns the held lock to a retry when no other room is waiting', async () => {
    await lockRandomRoom();

    expect((await lockRandomRoom()).roomId).toBe(room.id);
  });

  it.each([
    ['is locked', () => creator.post(lockPath)],
    ['the user just wrote in', () => takeTurn(stranger, room.id)],
    ['the user just left', () => abandonLock(stranger)],
    ['is invite-only', () => server.query(`update rooms set visibility = 'invite'`)],
  ])('skips a room that %s', async (_description, arrange) => {
    await arrange();

    expect((await lockRandomRoom()).code).toBe('NO_ROOM_AVAILABLE');
  });
});
