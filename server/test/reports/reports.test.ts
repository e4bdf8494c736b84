import { describe, expect, it } from 'vitest';
import { createOpenRoom, createRevealedStory, takeTurn } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function createEstablishedUser() {
  const user = await server.createUser();
  await takeTurn(user, (await createOpenRoom(server, user, { visibility: 'invite' })).id);
  await server.query(`update users set created_at = now() - interval '2 days' where id = $1`, [
    user.id,
  ]);
  return user;
}

describe('POST /reports', () => {
  async function countRadioTracksAfterReports(
    createReporter: typeof server.createUser,
    count: number,
  ) {
    const { room, creator } = await createRevealedStory(server);
    for (let index = 0; index < count; index++) {
      const reporter = await createReporter();
      for (const targetType of ['story', 'seed']) {
        await reporter
          .post('/reports', { targetType, targetId: room.id, reason: 'hate' })
          .expect(204);
      }
    }
    return (await creator.get('/radio?sort=new')).body.items.length;
  }

  it('hides a story that three established accounts report', async () => {
    expect(await countRadioTracksAfterReports(createEstablishedUser, 3)).toBe(0);
  });

  it('keeps a story that two established accounts report repeatedly', async () => {
    expect(await countRadioTracksAfterReports(createEstablishedUser, 2)).toBe(1);
  });

  it('keeps a story that only new accounts report', async () => {
    expect(await countRadioTracksAfterReports(server.createUser, 5)).toBe(1);
  });

  it('never lists a hidden story again', async () => {
    const { room, creator } = await createRevealedStory(server);
    await server.query('update rooms set hidden_at = now()');

    await creator.post('/reports', { targetType: 'story', targetId: room.id, reason: 'spam' });

    await server.anonymous.get(`/stories/${room.id}`).expect(404);
  });

  it('rejects a target that the reporter cannot view', async () => {
    const { room } = await createRevealedStory(server, { visibility: 'invite' });
    const report = { targetType: 'sentence', targetId: room.sentences[1]!.id, reason: 'spam' };

    await (await server.createUser()).post('/reports', report).expect(404);
  });
});

describe('blocks', () => {
  async function blockCreator() {
    const story = await createRevealedStory(server);
    await story.writer.post('/me/blocks', { sentenceId: story.room.sentences[1]!.id }).expect(204);
    return story;
  }

  it("marks the blocked writer's sentences", async () => {
    const { room, writer } = await blockCreator();

    const { body } = await writer.get(`/rooms/${room.id}`);

    const flags = body.sentences.map(({ author }: (typeof room.sentences)[0]) => author.isBlocked);
    expect(flags).toEqual([false, true, false, true, false]);
  });

  it("does not offer the blocked writer's rooms", async () => {
    const { creator, writer } = await blockCreator();

    await createOpenRoom(server, creator);

    expect((await writer.get('/rooms')).body.items).toEqual([]);
    await writer.post('/rooms/lock-random').expect(404);
  });

  it('offers those rooms again after unblocking', async () => {
    const { creator, writer } = await blockCreator();
    await createOpenRoom(server, creator);

    await writer.delete(`/me/blocks/${(await writer.get('/me/blocks')).body.items[0].id}`);

    expect((await writer.get('/rooms')).body.items).toHaveLength(1);
  });

  it("rejects the user's own sentence", async () => {
    const { room, creator } = await createRevealedStory(server);

    await creator.post('/me/blocks', { sentenceId: room.sentences[1]!.id }).expect(409);
  });
});
