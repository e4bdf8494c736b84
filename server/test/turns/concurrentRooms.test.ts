import { beforeEach, describe, expect, it } from 'vitest';
import type { TestUser } from '../support/apiClient.js';
import { createOpenRoom } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const ROOM_COUNT = 12;

const server = await setUpTestServer();
let games: { writer: TestUser; roomId: string }[];

beforeEach(async () => {
  games = [];
  for (let index = 0; index < ROOM_COUNT; index++) {
    const writer = await server.createUser();
    const room = await createOpenRoom(server, writer, { visibility: 'invite' });
    games.push({ writer, roomId: room.id });
  }
});

const lockEveryRoom = () =>
  Promise.all(games.map(({ writer, roomId }) => writer.post(`/rooms/${roomId}/lock`)));

describe('simultaneous turns in different rooms', () => {
  it('give each writer the lock of their own room', async () => {
    const responses = await lockEveryRoom();

    expect(responses.map(({ body }) => body.roomId)).toEqual(games.map(({ roomId }) => roomId));
  });

  it("refuse a stranger's requests beside the members'", async () => {
    const stranger = await server.createUser();

    const [, responses] = await Promise.all([
      lockEveryRoom(),
      Promise.all(games.map(({ roomId }) => stranger.post(`/rooms/${roomId}/lock`))),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(ROOM_COUNT).fill(404));
  });

  it('store each sentence in its own room, under its own author', async () => {
    await lockEveryRoom();

    await Promise.all(
      games.map(({ writer, roomId }) =>
        writer.post(`/rooms/${roomId}/sentences`, { text: `Room ${roomId}.` }).expect(201),
      ),
    );

    const matchingRows = await server.query(`select from sentences join rooms on rooms.id = room_id
      where text = 'Room ' || room_id || '.' and author_id = creator_id`);
    expect(matchingRows).toHaveLength(ROOM_COUNT);
  });
});
