import { beforeEach, describe, expect, it } from 'vitest';
import type { Room } from '../../src/rooms/schemas.js';
import type { TestUser } from '../support/apiClient.js';
import { createOpenRoom, createRevealedStory, joinRoom } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
let creator: TestUser;
let room: Room;

beforeEach(async () => {
  creator = await server.createUser();
  room = await createOpenRoom(server, creator, { visibility: 'invite' });
});

describe('POST /rooms/join', () => {
  it('accepts a whole invite message', async () => {
    const friend = await server.createUser();

    const { body } = await friend.post('/rooms/join', { code: `Join me: ${room.inviteUrl}.` });

    expect(body).toMatchObject({ id: room.id, isParticipant: true, participantCount: 2 });
  });

  it('refuses a newcomer a week after the reveal', async () => {
    const story = await createRevealedStory(server, { visibility: 'invite' });
    await server.query(`update rooms set last_sentence_at = now() - interval '8 days'`);

    await creator.post('/rooms/join', { code: story.room.code }).expect(404);
  });

  it('keeps refusing an expired code once the story is published', async () => {
    const story = await createRevealedStory(server, { visibility: 'invite' });
    await server.query(
      `update rooms set is_published = true, last_sentence_at = now() - interval '8 days'`,
    );

    await creator.post('/rooms/join', { code: story.room.code }).expect(404);
  });

  it('distinguishes a malformed code from an unknown one', async () => {
    const codes = ['ABC', room.code === 'AAAAAA' ? 'BBBBBB' : 'AAAAAA'];

    const responses = await Promise.all(codes.map((code) => creator.post('/rooms/join', { code })));

    expect(responses.map(({ body }) => body.code)).toEqual(['INVITE_CODE_INVALID', 'NOT_FOUND']);
  });
});

describe('DELETE /rooms/:id/participants/:participantId', () => {
  async function removeParticipant(caller: TestUser, participantIndex: number) {
    const { body } = await caller.get(`/rooms/${room.id}/participants`);
    return caller.delete(`/rooms/${room.id}/participants/${body.items[participantIndex].id}`);
  }

  it('invalidates the old code', async () => {
    const friend = await joinRoom(server, room);

    await removeParticipant(creator, 1);

    await friend.post('/rooms/join', { code: room.code }).expect(404);
  });

  it("releases the removed writer's lock", async () => {
    await (await joinRoom(server, room)).post(`/rooms/${room.id}/lock`).expect(200);

    const { body } = await removeParticipant(creator, 1);

    expect(body.status).toBe('open');
  });

  it('keeps out a writer whose submit is in progress', async () => {
    const friend = await joinRoom(server, room);
    await friend.post(`/rooms/${room.id}/lock`);
    server.generator.moderateText.mockImplementationOnce(async () => ({
      isAllowed: (await removeParticipant(creator, 1)).ok,
    }));

    await friend.post(`/rooms/${room.id}/sentences`, { text: 'Still here.' }).expect(404);
  });

  it('rejects a caller who is not the creator', async () => {
    const friend = await joinRoom(server, room);

    expect((await removeParticipant(friend, 0)).body.code).toBe('CREATOR_REQUIRED');
  });

  it('does not remove the creator', async () => {
    expect((await removeParticipant(creator, 0)).status).toBe(404);
  });
});
