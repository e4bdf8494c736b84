import { beforeEach, describe, expect, it } from 'vitest';
import type { TestUser } from '../support/apiClient.js';
import { createOpenRoom, createRevealedStory, takeTurn } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

const getIds = (rooms: { id: string }[]) => rooms.map(({ id }) => id);

describe('GET /rooms', () => {
  it('lists only open rooms that need a sentence', async () => {
    const openRoom = await createOpenRoom(server, user);
    await createOpenRoom(server, user, { visibility: 'invite' });
    await createRevealedStory(server);

    const { body } = await user.get('/rooms');

    expect(getIds(body.items)).toEqual([openRoom.id]);
  });

  it('pages through rooms with equal times without gaps or repeats', async () => {
    const rooms = [];
    while (rooms.length < 21) rooms.push(await createOpenRoom(server, user));
    await server.query('update rooms set last_sentence_at = now()');

    const { body: firstPage } = await user.get('/rooms');
    const { body: lastPage } = await user.get(`/rooms?cursor=${firstPage.nextCursor}`);

    expect(getIds([...firstPage.items, ...lastPage.items]).sort()).toEqual(getIds(rooms).sort());
  });

  it('counts only the rooms that the user can write in', async () => {
    await createOpenRoom(server, user);
    await takeTurn(user, (await createOpenRoom(server, user)).id);

    expect((await user.get('/rooms')).body.waitingCount).toBe(1);
  });
});

describe('GET /me/rooms', () => {
  it('lists a room that the user wrote in as in progress', async () => {
    const creator = await server.createUser();
    const room = await createOpenRoom(server, creator);
    await createOpenRoom(server, creator);
    await takeTurn(user, room.id);

    const { body } = await user.get('/me/rooms?status=inProgress');

    expect(getIds(body.items)).toEqual([room.id]);
  });

  it('lists a revealed story as unread', async () => {
    const { writer } = await createRevealedStory(server);

    const { body } = await writer.get('/me/rooms?status=revealed');

    expect(body).toMatchObject({
      unreadCount: 1,
      items: [{ title: 'Fake Title', hasUnreadReveal: true }],
    });
  });

  it('stops counting a reveal that the user has seen', async () => {
    const { writer, room } = await createRevealedStory(server);

    await writer.patch(`/rooms/${room.id}/membership`, { hasSeenReveal: true }).expect(200);

    expect((await writer.get('/me/rooms')).body.unreadCount).toBe(0);
  });
});
