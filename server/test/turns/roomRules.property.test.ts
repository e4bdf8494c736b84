import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Room } from '../../src/rooms/schemas.js';
import type { TestUser } from '../support/apiClient.js';
import { PREDICTABLE_WORD } from '../support/fakeGenerator.js';
import { createOpenRoom } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const USER_COUNT = 3;

const ACTIONS = {
  lock: (user: TestUser, room: Room) => user.post(`/rooms/${room.id}/lock`),
  release: (user: TestUser, room: Room) => user.delete(`/rooms/${room.id}/lock`),
  submit: (user: TestUser, room: Room) =>
    user.post(`/rooms/${room.id}/sentences`, { text: PREDICTABLE_WORD }),
  async takeTurn(user: TestUser, room: Room) {
    await ACTIONS.lock(user, room);
    return ACTIONS.submit(user, room);
  },
  async expireLock(user: TestUser, room: Room) {
    await server.query(`update rooms set lock_expires_at = now() where status = 'locked'`);
    return user.get(`/rooms/${room.id}`);
  },
  async passDay(user: TestUser, room: Room) {
    await server.query(
      `update rooms set last_sentence_at = now() - interval '1 day' where id = $1`,
      [room.id],
    );
    await server.query('delete from abandoned_locks');
    await server.jobs.runScheduled('appendIdleContinuations');
    return user.get(`/rooms/${room.id}`);
  },
};

const actionArbitrary = fc.record({
  userIndex: fc.nat(USER_COUNT - 1),
  name: fc.oneof(
    fc.constant('takeTurn' as const),
    fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  ),
});

const gameArbitrary = fc.record({
  cap: fc.integer({ min: 5, max: 16 }),
  visibleCount: fc.integer({ min: 1, max: 5 }),
  // The actions of one batch run concurrently.
  batches: fc.array(fc.array(actionArbitrary, { minLength: 1, maxLength: 3 }), {
    minLength: 15,
    maxLength: 30,
  }),
});

async function expectValidStory(room: Room, acknowledgedIds: string[]) {
  const [{ sentence_count: sentenceCount, status }] = await server.query(
    'select * from rooms where id = $1',
    [room.id],
  );
  const sentences = await server.query(
    'select * from sentences where room_id = $1 order by index',
    [room.id],
  );
  const kinds = sentences.map(({ kind }) => kind).join(' ');
  const humanSentences = sentences.filter(({ kind }) => kind === 'human');
  const turnOrder = sentences.filter(({ kind }) => kind !== 'twist');

  expect(sentences.map(({ index }) => index)).toEqual([...Array(sentenceCount).keys()]);
  expect(humanSentences.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
  expect(kinds).not.toMatch(/twist( \w+){0,4} twist|continuation continuation/);
  for (const [index, { author_id: authorId }] of turnOrder.entries()) {
    if (authorId) expect(authorId).not.toBe(turnOrder[index - 1].author_id);
  }
  if (status === 'complete') {
    expect(humanSentences.length).toBeGreaterThanOrEqual(3);
    expect(kinds).not.toMatch(/continuation$/);
  }
}

it('keeps the room rules under random concurrent actions', async () => {
  const users = await Promise.all(Array.from({ length: USER_COUNT }, server.createUser));

  await fc.assert(
    fc.asyncProperty(gameArbitrary, async ({ batches, ...settings }) => {
      const room = await createOpenRoom(server, users[0]!, settings);
      const acknowledgedIds = [];

      for (const batch of batches) {
        const responses = await Promise.all(
          batch.map(({ name, userIndex }) => ACTIONS[name](users[userIndex]!, room)),
        );
        for (const { status, body } of responses) {
          expect(status).toBeLessThan(500);
          expect(body.sentences?.length ?? 0).toBeLessThanOrEqual(room.visibleCount);
          if (status === 201) acknowledgedIds.push(body.id);
        }
      }

      await expectValidStory(room, acknowledgedIds);
    }),
    { seed: 20_270_111, numRuns: 25, endOnFailure: true },
  );
});
