import { describe, expect, it } from 'vitest';
import { FAKE_AUDIO, PREDICTABLE_WORD, REJECTED_WORD } from '../support/fakeGenerator.js';
import { createCompleteStory, createRevealedStory, STORY_TEXTS } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

type Story = Awaited<ReturnType<typeof createCompleteStory>>;

const getRoom = async ({ creator, room }: Story) => (await creator.get(`/rooms/${room.id}`)).body;
const getReveal = async ({ creator, room }: Story) =>
  (await creator.get(`/rooms/${room.id}/reveal`).expect(200)).body;

describe('completion', () => {
  it('keeps the story hidden while the room is complete', async () => {
    const story = await createCompleteStory(server);
    await server.jobs.runDue('writeSummary');

    expect(await getRoom(story)).toMatchObject({ status: 'complete', sentences: [], title: null });
    expect(await getReveal(story)).toMatchObject({ status: 'pending', title: null, recap: null });
  });

  it('acceptance check 6: reveals the sentences, cover, recap, awards and song', async () => {
    const story = await createRevealedStory(server);

    const reveal = await getReveal(story);

    expect(story.room.sentences.map(({ text }) => text)).toEqual([
      'The fake opener.',
      ...STORY_TEXTS,
    ]);
    expect(reveal).toMatchObject({
      status: 'ready',
      recap: 'The fake recap.',
      coverUrl: expect.stringMatching(/^\/media\/.+\.jpg$/),
      awards: { gold: expect.any(String), silver: expect.any(String), bronze: expect.any(String) },
    });
    await server.anonymous
      .get(reveal.tracks[0].audioUrl)
      .expect('Content-Length', `${FAKE_AUDIO.length}`);
  });

  it('reveals after 15 s when only media is outstanding', async () => {
    const story = await createCompleteStory(server);
    await server.query(`update reveals set created_at = now() - interval '15.1 s'`);

    await server.jobs.runDue('writeSummary');

    expect(await getReveal(story)).toMatchObject({ title: 'Fake Title', songStatus: 'pending' });
  });

  it('reveals the story with its awards when the narrator keeps failing', async () => {
    server.generator.generateCitation.mockRejectedValue(new Error('Narrator failure'));
    const story = await createCompleteStory(server);

    await server.jobs.drain();

    expect(await getReveal(story)).toMatchObject({
      status: 'ready',
      awards: { bronze: expect.any(String) },
    });
  });

  it('still counts a writer who has deleted their data', async () => {
    const { room, creator, writer } = await createCompleteStory(server);

    await writer.delete('/me');

    expect((await creator.get(`/rooms/${room.id}`)).body.writerCount).toBe(2);
  });

  it('writes a summary without the story when moderation rejects every other', async () => {
    server.generator.generateSummary.mockImplementation(async ({ sentences }) => ({
      title: sentences.length > 0 ? REJECTED_WORD : 'Untitled',
      recap: 'Recap.',
      mood: 'dark',
    }));

    expect((await createRevealedStory(server)).room.title).toBe('Untitled');
  });
});

describe('awards', () => {
  async function getAwardedIndexes(texts: string[]) {
    const story = await createRevealedStory(server, {}, texts);
    const { gold, silver, bronze } = (await getReveal(story)).awards;
    return [gold, silver, bronze].map((id) =>
      story.room.sentences.findIndex((entry) => entry.id === id),
    );
  }

  it('go to the three highest quality scores', async () => {
    expect(await getAwardedIndexes(['aa', 'a', 'aaaa', 'aaa'])).toEqual([3, 4, 1]);
  });

  it('go to the earlier sentence on a tie', async () => {
    expect(await getAwardedIndexes(['a', 'b', 'c', 'd'])).toEqual([1, 2, 3]);
  });

  it('never go to a twist', async () => {
    expect(await getAwardedIndexes([PREDICTABLE_WORD, 'b', 'c'])).toEqual([1, 3, 4]);
  });
});

describe('media failures', () => {
  async function createStoryWithFailingSong() {
    server.generator.generateSong.mockRejectedValue(new Error('Song failure'));
    return createRevealedStory(server);
  }

  it('reveals the story with the song retrying after the first failure', async () => {
    const story = await createStoryWithFailingSong();

    expect(await getReveal(story)).toMatchObject({ title: 'Fake Title', songStatus: 'retrying' });
  });

  it('is partialFailed after three retries', async () => {
    const story = await createStoryWithFailingSong();

    await server.jobs.drain();

    expect(server.generator.generateSong).toHaveBeenCalledTimes(4);
    expect((await getReveal(story)).status).toBe('partialFailed');
  });

  it('composes the song when a participant requests it again', async () => {
    const story = await createStoryWithFailingSong();
    await server.jobs.drain();
    server.generator.generateSong.mockReset();

    await story.writer.post(`/rooms/${story.room.id}/reveal/retry`).expect(202);
    await server.jobs.drain();

    expect(await getReveal(story)).toMatchObject({
      status: 'ready',
      tracks: [{ style: 'original' }],
    });
  });

  it('refuses that request to a stranger', async () => {
    const { room } = await createStoryWithFailingSong();

    await (await server.createUser()).post(`/rooms/${room.id}/reveal/retry`).expect(403);
  });

  it('reveals the story with its song when the cover fails', async () => {
    server.generator.generateCover.mockRejectedValue(new Error('Cover failure'));
    const story = await createCompleteStory(server);

    await server.jobs.drain();

    expect(await getReveal(story)).toMatchObject({ coverStatus: 'failed', songStatus: 'ready' });
  });
});

describe('likes', () => {
  it('lists the most liked sentence first and counts a user once', async () => {
    const story = await createRevealedStory(server);
    const [, secondId, thirdId] = story.room.sentences.map(({ id }) => id);

    await story.writer.put(`/sentences/${secondId}/like`, { isLiked: true });
    await story.writer.put(`/sentences/${secondId}/like`, { isLiked: true });
    await story.writer.put(`/sentences/${thirdId}/like`, { isLiked: true });
    await story.creator.put(`/sentences/${thirdId}/like`, { isLiked: true });

    expect((await getReveal(story)).likes).toEqual([
      { sentenceId: thirdId, likeCount: 2, isLiked: true },
      { sentenceId: secondId, likeCount: 1, isLiked: false },
    ]);
  });

  it('takes a like back', async () => {
    const story = await createRevealedStory(server);
    const likePath = `/sentences/${story.room.sentences[1]!.id}/like`;
    await story.writer.put(likePath, { isLiked: true });

    await story.writer.put(likePath, { isLiked: false });

    expect((await getReveal(story)).likes).toEqual([]);
  });
});
