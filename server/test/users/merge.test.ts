import { beforeEach, describe, expect, it } from 'vitest';
import type { Room } from '../../src/rooms/schemas.js';
import { setUpAccountServer } from '../support/accounts.js';
import type { TestUser } from '../support/apiClient.js';
import { FAKE_IMAGE } from '../support/fakeGenerator.js';
import {
  createOpenRoom,
  createRevealedStory,
  makePro,
  STORY_TEXTS,
  takeTurn,
  takeTurns,
} from '../support/game.js';

const EMAIL = 'ada@example.com';

const server = await setUpAccountServer();
let account: TestUser;
let guest: TestUser;

beforeEach(async () => {
  account = await server.createAccount(EMAIL);
  guest = await server.createUser();
});

const mergeGuest = () => server.signIn(guest, EMAIL);
const getRoom = async (roomId: string): Promise<Room> =>
  (await account.get(`/rooms/${roomId}`)).body;
const createStrangerRoom = async () => createOpenRoom(server, await server.createUser());

/** Returns the ids of the first writer's sentence and the second's. */
async function writeStory(writers: TestUser[]) {
  const room = await createStrangerRoom();
  await takeTurns(writers, room.id, STORY_TEXTS);
  await server.jobs.runDue();
  return (await getRoom(room.id)).sentences.slice(1).map(({ id }) => id);
}

describe('merging a guest into an account', () => {
  it('deletes the guest and keeps the name and balance of the account', async () => {
    await mergeGuest();

    expect(await server.query('select display_name, credits from users')).toEqual([
      { display_name: account.displayName, credits: 25 },
    ]);
  });

  it('moves an invite-only room with its sentences', async () => {
    const room = await createOpenRoom(server, guest, { visibility: 'invite' });
    await takeTurn(guest, room.id);

    await mergeGuest();

    expect(await getRoom(room.id)).toMatchObject({ isCreator: true, ownSentenceIndexes: [1] });
  });

  it('combines two memberships of one room', async () => {
    const room = await createOpenRoom(server, account);
    await takeTurn(guest, room.id);
    await guest.patch(`/rooms/${room.id}/membership`, { notifyOnReveal: true }).expect(200);

    await mergeGuest();

    expect(await getRoom(room.id)).toMatchObject({
      participantCount: 1,
      writerCount: 1,
      notifyOnReveal: true,
    });
  });

  it("refuses the account a turn after the guest's sentence", async () => {
    const room = await createStrangerRoom();
    await takeTurn(guest, room.id);

    await mergeGuest();

    expect((await account.post(`/rooms/${room.id}/lock`)).body.code).toBe('CONSECUTIVE_AUTHOR');
  });

  it('refuses the account a turn after the sentence of a removed guest', async () => {
    const room = await createOpenRoom(server, account, { visibility: 'invite' });
    await guest.post('/rooms/join', { code: room.code });
    await takeTurn(guest, room.id);
    const [{ id }] = await server.query('select id from participants where user_id = $1', [
      guest.id,
    ]);
    await account.delete(`/rooms/${room.id}/participants/${id}`).expect(200);

    await mergeGuest();

    expect((await getRoom(room.id)).isLastAuthor).toBe(true);
  });

  it("releases the account's lock on the turn after the guest's sentence", async () => {
    const room = await createStrangerRoom();
    await takeTurn(guest, room.id);
    await account.post(`/rooms/${room.id}/lock`).expect(200);

    await mergeGuest();

    expect(await getRoom(room.id)).toMatchObject({ status: 'open', isLastAuthor: true });
  });

  it("releases the guest's lock and keeps the account's lock elsewhere", async () => {
    const [guestRoom, accountRoom] = [await createStrangerRoom(), await createStrangerRoom()];
    await guest.post(`/rooms/${guestRoom.id}/lock`).expect(200);
    await account.post(`/rooms/${accountRoom.id}/lock`).expect(200);

    await mergeGuest();

    expect((await getRoom(guestRoom.id)).status).toBe('open');
    expect((await getRoom(accountRoom.id)).isLockHolder).toBe(true);
  });

  it('counts the abandoned locks of both', async () => {
    const lockPath = `/rooms/${(await createStrangerRoom()).id}/lock`;
    for (const user of [account, guest]) {
      await user.post(lockPath).expect(200);
      await user.delete(lockPath).expect(204);
    }

    await mergeGuest();

    expect((await account.post(lockPath)).body.code).toBe('LOCK_LIMIT_REACHED');
  });

  it('keeps one like per sentence', async () => {
    const [sharedId, guestOnlyId] = await writeStory([await server.createUser(), account]);
    await account.put(`/sentences/${sharedId}/like`, { isLiked: true }).expect(204);
    for (const id of [sharedId, guestOnlyId])
      await guest.put(`/sentences/${id}/like`, { isLiked: true });

    await mergeGuest();

    expect(await server.query('select user_id from likes')).toEqual(
      Array(2).fill({ user_id: account.id }),
    );
  });

  it('moves blocks by and of the guest', async () => {
    const stranger = await server.createUser();
    const [guestSentenceId, strangerSentenceId] = await writeStory([guest, stranger]);
    await stranger.post('/me/blocks', { sentenceId: guestSentenceId });
    await guest.post('/me/blocks', { sentenceId: strangerSentenceId });

    await mergeGuest();

    expect((await stranger.get('/me/blocks')).body.items).toMatchObject([
      { displayName: account.displayName },
    ]);
    expect((await account.get('/me/blocks')).body.items).toMatchObject([
      { displayName: stranger.displayName },
    ]);
  });

  it('drops blocks between the two', async () => {
    const [guestSentenceId, accountSentenceId] = await writeStory([guest, account]);
    await account.post('/me/blocks', { sentenceId: guestSentenceId }).expect(204);
    await guest.post('/me/blocks', { sentenceId: accountSentenceId }).expect(204);

    await mergeGuest();

    expect((await account.get('/me/blocks')).body.items).toEqual([]);
  });

  it('keeps one report per target', async () => {
    const reportSeed = (user: TestUser, { id }: Room) =>
      user.post('/reports', { targetType: 'seed', targetId: id, reason: 'spam' });
    const sharedRoom = await createStrangerRoom();
    await reportSeed(account, sharedRoom);
    await reportSeed(guest, sharedRoom);
    await reportSeed(guest, await createStrangerRoom());

    await mergeGuest();

    expect(await server.query('select reporter_id from reports')).toEqual(
      Array(2).fill({ reporter_id: account.id }),
    );
  });

  it('moves uploads', async () => {
    await guest.post('/media').attach('file', FAKE_IMAGE, 'photo.jpg').expect(201);

    await mergeGuest();

    expect(await server.query('select owner_id from uploads')).toEqual([{ owner_id: account.id }]);
  });

  it('moves a remix and its track', async () => {
    const { room } = await createRevealedStory(server);
    await makePro(server, guest);
    await guest
      .post('/credits/spend', { roomId: room.id, kind: 'remix', style: 'jazz' })
      .expect(202);
    await server.jobs.runDue();

    await mergeGuest();

    expect(
      await server.query('select requested_by, created_by from assets join tracks using (id)'),
    ).toEqual([{ requested_by: account.id, created_by: account.id }]);
  });

  it('moves a subscription with its balance', async () => {
    await makePro(server, guest);
    await server.query(
      `insert into subscriptions (store, store_id, user_id, status, plan_id, expires_at, will_renew)
       values ('appStore', '1', $1, 'active', 'monthly', now() + interval '1 month', true)`,
      [guest.id],
    );

    await mergeGuest();

    expect((await account.get('/me')).body).toMatchObject({ pro: true, credits: 250 });
  });

  it('moves favorites', async () => {
    await createRevealedStory(server);
    const [track] = await server.query('select id from tracks');
    await guest.put(`/tracks/${track.id}/favorite`, { isFavorite: true });

    await mergeGuest();

    expect((await account.get('/me/favorites')).body.items).toHaveLength(1);
  });

  it('keeps the acceptance of the community rules', async () => {
    await guest.patch('/me', { hasAcceptedRules: true });

    await mergeGuest();

    expect((await account.get('/me')).body.hasAcceptedRules).toBe(true);
  });
});
