import { describe, expect, it } from 'vitest';
import type { CreateRoomRequest } from '../../src/rooms/schemas.js';
import { PREDICTABLE_WORD, REJECTED_WORD } from '../support/fakeGenerator.js';
import { createOpenRoom, takeTurn, takeTurns } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function playRoom(texts: string[], settings: Partial<CreateRoomRequest> = {}) {
  const writers = [await server.createUser(), await server.createUser()] as const;
  const room = await createOpenRoom(server, writers[0], { cap: 30, ...settings });
  await takeTurns([...writers], room.id, texts);
  return { room, writers };
}

const listKinds = async () =>
  (await server.query('select kind from sentences order by index')).map(({ kind }) => kind);

async function listTwistIndexes() {
  return (await listKinds()).flatMap((kind, index) => (kind === 'twist' ? [index] : []));
}

async function passIdleHours(hourCount: number) {
  await server.query('update rooms set last_sentence_at = now() - make_interval(hours => $1)', [
    hourCount,
  ]);
  await server.jobs.runScheduled('appendIdleContinuations');
}

describe('twists', () => {
  it('follows a predictable sentence', async () => {
    await playRoom(['Surprising.', PREDICTABLE_WORD]);

    expect(await listKinds()).toEqual(['opener', 'human', 'human', 'twist']);
  });

  it('does not follow a score of exactly 0.8', async () => {
    server.generator.scoreSentence.mockResolvedValue({ predictabilityScore: 0.8, qualityScore: 0 });

    await playRoom(['Borderline.']);

    expect(await listTwistIndexes()).toEqual([]);
  });

  it('does not occur with the narrator off', async () => {
    await playRoom([PREDICTABLE_WORD], { narratorOn: false });

    expect(await listTwistIndexes()).toEqual([]);
  });

  it('occurs five sentences apart and three times at most', async () => {
    await playRoom(Array(22).fill(PREDICTABLE_WORD));

    expect(await listTwistIndexes()).toEqual([2, 8, 14]);
  });

  it('never exceeds the cap', async () => {
    await playRoom(['Two', 'Three', 'Four', PREDICTABLE_WORD], { cap: 5 });

    expect(await listKinds()).toEqual(['opener', 'human', 'human', 'human', 'human']);
  });

  it('is skipped, with the sentence kept, when the narrator fails', async () => {
    server.generator.generateTwist.mockRejectedValue(new Error('Narrator failure'));

    await playRoom([PREDICTABLE_WORD]);

    expect(await listKinds()).toEqual(['opener', 'human']);
  });

  it('is written again when moderation rejects it', async () => {
    server.generator.generateTwist.mockResolvedValueOnce({ text: REJECTED_WORD });

    await playRoom([PREDICTABLE_WORD]);

    expect(await server.query(`select text from sentences where kind = 'twist'`)).toEqual([
      { text: 'The fake twist.' },
    ]);
  });
});

describe('idle continuations', () => {
  it('follows 12 idle hours', async () => {
    await playRoom(['Two']);

    await passIdleHours(12);

    expect(await listKinds()).toEqual(['opener', 'human', 'continuation']);
  });

  it('lets the last writer go again', async () => {
    const { room, writers } = await playRoom(['Two']);

    await passIdleHours(12);

    await writers[0].post(`/rooms/${room.id}/lock`).expect(200);
  });

  it('never follows another continuation', async () => {
    await playRoom(['Two']);
    await passIdleHours(12);

    await passIdleHours(12);

    expect(await listKinds()).toHaveLength(3);
  });

  it.each([
    ['before 12 hours', ['Two'], {}, 11],
    ['without a human sentence', [], {}, 12],
    ['with the narrator off', ['Two'], { narratorOn: false }, 12],
    ['as the ending', ['Two', 'Three', 'Four'], { cap: 5 }, 12],
    ['in the slot of an award', [PREDICTABLE_WORD], { cap: 5 }, 12],
  ])('does not occur %s', async (_description, texts, settings, hourCount) => {
    await playRoom(texts, settings);

    await passIdleHours(hourCount);

    expect(await listKinds()).not.toContain('continuation');
  });

  it('suppresses a later twist that would take the slot of an award', async () => {
    const { room, writers } = await playRoom(['Two'], { cap: 5 });
    await passIdleHours(12);

    await takeTurn(writers[1], room.id, PREDICTABLE_WORD);

    expect(await listTwistIndexes()).toEqual([]);
  });
});

describe('solo rooms', () => {
  async function createSoloRoom() {
    const writer = await server.createUser();
    const { body: room } = await writer.post('/rooms/solo').expect(201);
    await server.jobs.runDue();
    return { room, writer };
  }

  it('alternates one writer with the narrator and leaves the ending to the writer', async () => {
    const { room, writer } = await createSoloRoom();

    await takeTurns([writer], room.id, Array(5).fill('Mine.'));

    const exchanges = Array(4).fill(['human', 'continuation']).flat();
    expect(await listKinds()).toEqual(['opener', ...exchanges, 'human']);
  });

  it('cannot be joined', async () => {
    await createSoloRoom();
    const [{ code }] = await server.query('select code from rooms');

    await (await server.createUser()).post('/rooms/join', { code }).expect(404);
  });
});
