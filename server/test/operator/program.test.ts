import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { createOperatorProgram } from '../../src/operator/program.js';
import { PREDICTABLE_WORD } from '../support/fakeGenerator.js';
import {
  createCompleteStory,
  createOpenRoom,
  createRevealedStory,
  makePro,
  STORY_TEXTS,
} from '../support/game.js';
import { openSocket } from '../support/socket.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function runCommand(...commandArguments: string[]) {
  const rows: Record<string, unknown>[] = [];
  const program = createOperatorProgram(
    async () => server.context,
    (line) => rows.push(JSON.parse(line)),
  );
  await program.parseAsync(commandArguments, { from: 'user' });
  return rows;
}

const runAction = (name: string, targetId: unknown) =>
  runCommand(name, String(targetId), '--note', 'Reviewed', '--operator', 'on-call');

async function createReportedStory() {
  const story = await createRevealedStory(server);
  const sentenceId = story.room.sentences[1]!.id;
  await story.writer.post('/reports', {
    targetType: 'sentence',
    targetId: sentenceId,
    reason: 'hate',
  });
  const getReveal = async () => (await story.creator.get(`/rooms/${story.room.id}/reveal`)).body;
  return { ...story, sentenceId, getReveal };
}

describe('reports', () => {
  it('are listed with their text and author', async () => {
    const { creator } = await createReportedStory();

    expect(await runCommand('list-reports')).toMatchObject([
      { text: STORY_TEXTS[0], authorId: creator.id, authorName: creator.displayName },
    ]);
  });

  it('relist their story when dismissed', async () => {
    const { room } = await createReportedStory();
    await server.query('update rooms set hidden_at = now()');
    const [report] = await runCommand('list-reports');

    await runAction('dismiss-report', report!.id);

    await server.anonymous.get(`/stories/${room.id}`).expect(200);
  });
});

describe('remove-sentence', () => {
  it('withholds the text', async () => {
    const { room, creator, sentenceId } = await createReportedStory();

    await runAction('remove-sentence', sentenceId);

    const { body } = await creator.get(`/rooms/${room.id}`);
    expect(body.sentences[1]).toMatchObject({ text: '', isRemoved: true });
  });

  it.each([
    ['withholds', 'The goose denied everything.', ''],
    ['keeps', 'It was all a dream.', 'It was all a dream.'],
  ])('%s the later twist %j', async (_action, twist, expected) => {
    server.generator.generateTwist.mockResolvedValue({ text: twist });
    const texts = [`The geese were ${PREDICTABLE_WORD}.`, 'Four', 'Five'];
    const { room, creator } = await createRevealedStory(server, {}, texts);

    await runAction('remove-sentence', room.sentences[1]!.id);

    const { body } = await creator.get(`/rooms/${room.id}`);
    expect(body.sentences[2]).toMatchObject({ isTwist: true, text: expected });
  });

  it('deletes the old song', async () => {
    const { sentenceId, getReveal } = await createReportedStory();
    const { audioUrl } = (await getReveal()).tracks[0];

    await runAction('remove-sentence', sentenceId);
    await server.jobs.drain();

    await server.anonymous.get(audioUrl).expect(404);
  });

  it('regenerates the recap, song and clip without the sentence', async () => {
    const { room, creator, sentenceId, getReveal } = await createReportedStory();
    await makePro(server, creator);
    await creator.post('/credits/spend', { roomId: room.id, kind: 'video' });
    await server.jobs.drain();

    await runAction('remove-sentence', sentenceId);
    await server.jobs.drain();

    const { generateSummary, generateSong, generateVideo } = server.generator;
    for (const { mock } of [generateSummary, generateSong, generateVideo]) {
      expect(mock.lastCall![0].sentences).not.toContain(STORY_TEXTS[0]);
    }
    expect(await getReveal()).toMatchObject({ status: 'ready', assets: [{ status: 'ready' }] });
  });

  it('discards a song that was rendering with the sentence', async () => {
    await createCompleteStory(server);
    const [{ id: sentenceId }] = await server.query('select id from sentences where index = 1');
    const composeSong = server.generator.generateSong.getMockImplementation()!;
    server.generator.generateSong.mockImplementationOnce(async (input) => {
      await runAction('remove-sentence', sentenceId);
      return { ...(await composeSong(input)), durationSec: 1 };
    });

    await server.jobs.drain();

    expect(await server.query('select duration_sec from tracks')).toEqual([{ duration_sec: 90 }]);
  });

  it('resolves the report', async () => {
    await runAction('remove-sentence', (await createReportedStory()).sentenceId);

    expect(await runCommand('list-reports')).toEqual([]);
  });

  it('leaves an audit record', async () => {
    const { sentenceId } = await createReportedStory();

    await runAction('remove-sentence', sentenceId);

    expect((await runCommand('list-audit')).at(-1)).toMatchObject({
      action: 'removeSentence',
      targetId: sentenceId,
      operator: 'on-call',
      note: 'Reviewed',
    });
  });
});

describe('remove-story', () => {
  it('hides the room from its own creator', async () => {
    const { room, creator } = await createRevealedStory(server);

    await runAction('remove-story', room.id);

    await creator.get(`/rooms/${room.id}`).expect(404);
  });

  it('refunds an unfinished purchase', async () => {
    const { room, creator } = await createRevealedStory(server);
    await makePro(server, creator);
    await creator.post('/credits/spend', { roomId: room.id, kind: 'video' }).expect(202);

    await runAction('remove-story', room.id);

    expect((await creator.get('/me')).body.credits).toBe(250);
  });

  it('refunds no delivered purchase', async () => {
    const { room, creator } = await createRevealedStory(server);
    await makePro(server, creator);
    await creator.post('/credits/spend', { roomId: room.id, kind: 'video' }).expect(202);
    await server.jobs.drain();

    await runAction('remove-story', room.id);

    expect((await creator.get('/me')).body.credits).toBe(230);
  });

  it('refuses a story that is already removed', async () => {
    const { room } = await createRevealedStory(server);
    await runAction('remove-story', room.id);

    await expect(runAction('remove-story', room.id)).rejects.toThrow('already removed');
  });

  it('keeps a later remove-sentence from regenerating its media', async () => {
    const { room, sentenceId } = await createReportedStory();
    await runAction('remove-story', room.id);

    await expect(runAction('remove-sentence', sentenceId)).rejects.toThrow('already removed');
  });
});

describe('remove-remix', () => {
  it('keeps the original song', async () => {
    const { room, creator, getReveal } = await createReportedStory();
    await makePro(server, creator);
    const { body } = await creator.post('/credits/spend', {
      roomId: room.id,
      kind: 'remix',
      style: 'jazz',
    });
    await server.jobs.drain();

    await runAction('remove-remix', body.assetId);

    expect((await getReveal()).tracks).toMatchObject([{ style: 'original' }]);
  });
});

describe('reset-nickname', () => {
  it("replaces the name on the user's sentences", async () => {
    const { room, creator, writer } = await createRevealedStory(server);
    await creator.patch('/me', { displayName: 'R00de Name' }).expect(200);

    await runAction('reset-nickname', creator.id);

    const { body } = await writer.get(`/rooms/${room.id}`);
    expect(body.sentences[1].author.displayName).toMatch(/^[A-Z][a-z]+ [A-Z][a-z]+$/);
  });
});

describe('ban-user', () => {
  it("refuses the user's requests with 403", async () => {
    const user = await server.createUser();

    await runAction('ban-user', user.id);

    expect((await user.get('/me').expect(403)).body.code).toBe('BANNED');
  });

  it("stops offering the user's rooms", async () => {
    const user = await server.createUser();
    await createOpenRoom(server, user);

    await runAction('ban-user', user.id);

    expect((await (await server.createUser()).get('/rooms')).body.items).toEqual([]);
  });

  it("closes the user's socket", async () => {
    const user = await server.createUser();
    const closure = once((await openSocket(server, user)).socket, 'close');

    await runAction('ban-user', user.id);

    expect((await closure)[0]).toBe(1008);
  });

  it('names an id that matches no user', async () => {
    const userId = crypto.randomUUID();

    await expect(runAction('ban-user', userId)).rejects.toThrow(`No user has the id ${userId}`);
  });
});

describe('seed-radio', () => {
  it("puts each of the narrator's stories on the radio once", async () => {
    await runCommand('seed-radio');
    await runCommand('seed-radio');
    await server.jobs.drain();

    const { body } = await (await server.createUser()).get('/radio?sort=new');

    expect(body.items).toMatchObject(Array(6).fill({ writerCount: 0 }));
  });
});
