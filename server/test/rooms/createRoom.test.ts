import { beforeEach, describe, expect, it } from 'vitest';
import { createDailyRoom } from '../../src/rooms/dailyRoom.js';
import type { TestUser } from '../support/apiClient.js';
import { FAKE_IMAGE, REJECTED_WORD } from '../support/fakeGenerator.js';
import { createOpenRoom, createRevealedStory, joinRoom } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const PROMPT_SEED = { seedType: 'prompt', seedText: 'A goose runs a bank.' };
let creator: TestUser;

beforeEach(async () => {
  creator = await server.createUser();
});

const getOpenerInput = () => server.generator.generateOpener.mock.lastCall![0];

describe('POST /rooms', () => {
  it('applies the default settings', async () => {
    const { body } = await creator.post('/rooms', PROMPT_SEED).expect(201);

    expect(body).toMatchObject({ cap: 20, visibleCount: 2, narratorOn: true, visibility: 'open' });
  });

  it('returns an invite code and its link', async () => {
    const { body } = await creator.post('/rooms', PROMPT_SEED);

    expect(body.inviteUrl).toMatch(/^https:\/\/balladry\.example\/join\/[0-9A-HJKMNP-TV-Z]{6}$/);
  });

  it('opens the room with the opener as its first sentence', async () => {
    expect(await createOpenRoom(server, creator)).toMatchObject({
      status: 'open',
      sentenceCount: 1,
    });
  });

  it.each([
    [{ cap: 4 }, 'REQUEST_INVALID'],
    [{ cap: 51 }, 'REQUEST_INVALID'],
    [{ visibleCount: 6 }, 'REQUEST_INVALID'],
    [{ seedText: ' \u200B ' }, 'SEED_INVALID'],
    [{ seedText: 'a'.repeat(281) }, 'SEED_INVALID'],
    [{ seedText: REJECTED_WORD }, 'CONTENT_REJECTED'],
    [{ seedType: 'news', seedText: 'a'.repeat(1001) }, 'SEED_INVALID'],
    [{ seedType: 'news', seedLink: 'not a link' }, 'LINK_INVALID'],
    [{ seedType: 'news', seedLink: `https://news.example/${'a'.repeat(2048)}` }, 'LINK_INVALID'],
    [{ seedType: 'photo' }, 'SEED_INVALID'],
  ])('rejects invalid input %#', async (fields, expectedCode) => {
    const { body } = await creator.post('/rooms', { ...PROMPT_SEED, ...fields });

    expect(body.code).toBe(expectedCode);
  });

  it('creates one room for simultaneous retries with one key', async () => {
    const sendRequest = () => creator.post('/rooms', PROMPT_SEED).set('Idempotency-Key', 'key-1');

    const responses = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

    const [{ id }] = await server.query('select id from rooms');
    expect(responses.map(({ body }) => body.id)).toEqual([id, id, id]);
  });
});

describe('opener failures', () => {
  async function getStatusAfterFailures(failureCount: number) {
    for (let index = 0; index < failureCount; index++) {
      server.generator.generateOpener.mockRejectedValueOnce(new Error('Narrator failure'));
    }
    const { body: room } = await creator.post('/rooms', PROMPT_SEED);
    await server.jobs.drain();
    return (await creator.get(`/rooms/${room.id}`)).body.status;
  }

  it('opens the room after one failure', async () => {
    expect(await getStatusAfterFailures(1)).toBe('open');
  });

  it('marks the room failed after two failures', async () => {
    expect(await getStatusAfterFailures(2)).toBe('failed');
  });
});

describe('news seeds', () => {
  const NEWS_SEED = { seedType: 'news', seedText: 'Ada Realname wins example.com/story' } as const;

  it('gives the narrator the fetched headline and the pasted text', async () => {
    server.newsFetcher.fetchHeadline.mockResolvedValue('Goose elected');

    await createOpenRoom(server, creator, NEWS_SEED);

    expect(getOpenerInput().seedText).toBe('Goose elected. Ada Realname wins');
  });

  it('gives the narrator the pasted text and the domain when the fetch fails', async () => {
    await createOpenRoom(server, creator, NEWS_SEED);

    expect(getOpenerInput().seedText).toBe('Ada Realname wins. example.com');
  });

  it('ignores a fetched headline that moderation rejects', async () => {
    server.newsFetcher.fetchHeadline.mockResolvedValue(REJECTED_WORD);

    await createOpenRoom(server, creator, NEWS_SEED);

    expect(getOpenerInput().seedText).not.toContain(REJECTED_WORD);
  });

  it('shows other users the fictional line without the link', async () => {
    const room = await createOpenRoom(server, creator, NEWS_SEED);

    const { body } = await (await joinRoom(server, room)).get(`/rooms/${room.id}`);

    expect(body).toMatchObject({ seedText: 'The fake seed line.', seedLink: null });
  });
});

describe('photo seeds', () => {
  const uploadPhoto = async (user: TestUser) =>
    (await user.post('/media').attach('file', FAKE_IMAGE, 'photo.jpg').expect(201)).body.id;

  it('is invite-only by default', async () => {
    const seedMediaId = await uploadPhoto(creator);

    const room = await createOpenRoom(server, creator, { seedType: 'photo', seedMediaId });

    expect(room).toMatchObject({ visibility: 'invite', seedMediaUrl: `/media/${seedMediaId}` });
  });

  it("gives the narrator the photo's description", async () => {
    const seedMediaId = await uploadPhoto(creator);

    await createOpenRoom(server, creator, { seedType: 'photo', seedMediaId });

    expect(getOpenerInput().photoDescription).toMatchObject({ colorName: 'grey' });
  });

  it("rejects another user's upload", async () => {
    const seedMediaId = await uploadPhoto(await server.createUser());

    await creator.post('/rooms', { seedType: 'photo', seedMediaId }).expect(422);
  });
});

describe('playing again', () => {
  it('adds the previous participants to the new room', async () => {
    const story = await createRevealedStory(server, { visibility: 'invite' });

    const room = await createOpenRoom(server, story.writer, { previousRoomId: story.room.id });

    expect((await story.creator.get(`/rooms/${room.id}`)).body.isParticipant).toBe(true);
  });

  it('keeps the group out of an open room', async () => {
    const { writer, room } = await createRevealedStory(server, { visibility: 'invite' });

    const settings = { previousRoomId: room.id, visibility: 'open' } as const;

    expect((await createOpenRoom(server, writer, settings)).visibility).toBe('invite');
  });

  it('leaves out a participant who blocked the new creator', async () => {
    const story = await createRevealedStory(server, { visibility: 'invite' });
    await story.creator.post('/me/blocks', { sentenceId: story.room.sentences[2]!.id });

    const room = await createOpenRoom(server, story.writer, { previousRoomId: story.room.id });

    await story.creator.get(`/rooms/${room.id}`).expect(404);
  });

  it('rejects the strangers of an open room', async () => {
    const story = await createRevealedStory(server);

    await story.creator
      .post('/rooms', { ...PROMPT_SEED, previousRoomId: story.room.id })
      .expect(409);
  });
});

describe('prompt of the day', () => {
  it('is created once by simultaneous instances', async () => {
    await Promise.all([1, 2, 3].map(() => server.jobs.runScheduled('createDailyRoom')));

    expect(await server.query('select from rooms')).toHaveLength(1);
  });

  it("is today's room, not yesterday's", async () => {
    server.generator.generatePrompt.mockResolvedValueOnce({ text: 'Yesterday.' });
    await createDailyRoom(server.context, new Date(Date.now() - 86_400_000));
    await createDailyRoom(server.context);
    await server.jobs.runDue();

    const { body } = await creator.get('/rooms/daily');

    expect(body.room).toMatchObject({
      kind: 'daily',
      status: 'open',
      seedText: 'The fake prompt.',
    });
  });
});
