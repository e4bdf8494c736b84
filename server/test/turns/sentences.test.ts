import { beforeEach, describe, expect, it } from 'vitest';
import type { Room } from '../../src/rooms/schemas.js';
import type { TestUser } from '../support/apiClient.js';
import { REJECTED_WORD } from '../support/fakeGenerator.js';
import { createOpenRoom, expireLock, takeTurn } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
let writer: TestUser;
let room: Room;

beforeEach(async () => {
  writer = await server.createUser();
  room = await createOpenRoom(server, await server.createUser());
  await writer.post(`/rooms/${room.id}/lock`).expect(200);
});

const submitText = (text: string) => writer.post(`/rooms/${room.id}/sentences`, { text });
const getRoom = async () => (await writer.get(`/rooms/${room.id}`)).body;
const listHumanTexts = async () =>
  (await server.query(`select text from sentences where kind = 'human'`)).map(({ text }) => text);

describe('POST /rooms/:id/sentences', () => {
  it('advances the room and releases the lock', async () => {
    await submitText('The goose approved the loan.').expect(201);

    expect(await getRoom()).toMatchObject({
      status: 'open',
      sentenceCount: 2,
      isLockHolder: false,
    });
  });

  it('makes the writer a participant', async () => {
    await submitText('The goose approved the loan.');

    expect(await getRoom()).toMatchObject({
      isParticipant: true,
      writerNames: [writer.displayName],
      ownSentenceIndexes: [1],
    });
  });

  it.each([
    ['31 words', 'word '.repeat(31), 'the limit is 30'],
    ['301 code points', 'a'.repeat(301), 'the limit is 300'],
    ['an invisible character', '\u3164', 'empty'],
  ])('rejects %s and names the limit', async (_description, text, expectedDetail) => {
    const { body } = await submitText(text).expect(422);

    expect(body).toMatchObject({
      code: 'SENTENCE_INVALID',
      detail: expect.stringContaining(expectedDetail),
    });
  });

  it.each(['<b>hi</b>', "hi'); --", 'hi $& $1', '#name# {{name}}', 'a \\u0000 "b"', '灯塔', '👩‍👩‍👧'])(
    'stores %s literally',
    async (text) => {
      await submitText(text).expect(201);

      expect(await listHumanTexts()).toEqual([text]);
    },
  );

  it('stores text without U+0000 and unpaired surrogates', async () => {
    await submitText('go\u0000ose\uD800').expect(201);

    expect(await listHumanTexts()).toEqual(['goose']);
  });

  it('rejects a user who does not hold the lock', async () => {
    const stranger = await server.createUser();

    const { body } = await stranger.post(`/rooms/${room.id}/sentences`, { text: 'Hi' }).expect(409);

    expect(body.code).toBe('LOCK_NOT_HELD');
  });

  it('rejects the holder of an expired lock', async () => {
    await expireLock(server, room.id);

    expect((await submitText('Too late.')).body.code).toBe('LOCK_NOT_HELD');
  });

  it('rejects a sentence whose lock expires while it is judged', async () => {
    server.generator.scoreSentence.mockImplementationOnce(async () => {
      await expireLock(server, room.id);
      return { predictabilityScore: 0, qualityScore: 0 };
    });

    expect((await submitText('Too late.')).body.code).toBe('LOCK_NOT_HELD');
  });
});

describe('moderation', () => {
  it('rejects a flagged sentence', async () => {
    expect((await submitText(REJECTED_WORD).expect(422)).body.code).toBe('CONTENT_REJECTED');
  });

  it('keeps the lock after a rejection', async () => {
    await submitText(REJECTED_WORD);

    expect((await getRoom()).isLockHolder).toBe(true);
  });

  it('rejects the sentence when the moderator fails', async () => {
    server.generator.moderateText.mockRejectedValue(new Error('Moderator failure'));

    expect((await submitText('Harmless.')).body.code).toBe('CONTENT_REJECTED');
  });
});

describe('Idempotency-Key', () => {
  const submitWithKey = () => submitText('Once.').set('Idempotency-Key', 'key-1').expect(201);

  it('returns the first result after the story has moved on', async () => {
    const first = await submitWithKey();
    await takeTurn(await server.createUser(), room.id);

    const retry = await submitWithKey();

    expect(retry.body).toEqual(first.body);
  });

  it('stores one sentence for simultaneous retries', async () => {
    await Promise.all(Array.from({ length: 10 }, submitWithKey));

    expect(await listHumanTexts()).toEqual(['Once.']);
  });
});
