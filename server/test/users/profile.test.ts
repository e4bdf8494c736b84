import { beforeEach, describe, expect, it } from 'vitest';
import type { TestUser } from '../support/apiClient.js';
import { REJECTED_WORD } from '../support/fakeGenerator.js';
import { createCompleteStory, createRevealedStory } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const NO_AWARDS = { gold: 0, silver: 0, bronze: 0 };

const server = await setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

describe('PATCH /me', () => {
  it.each([
    ['  Ada \n Lovelace ', 'Ada Lovelace'],
    ['Ze\u0301lie\u0000\u202E', 'Zélie'],
    ['<b>Ada</b>', '<b>Ada</b>'],
    ['🦆'.repeat(24), '🦆'.repeat(24)],
  ])('saves the nickname %j as %s', async (displayName, expected) => {
    const { body } = await user.patch('/me', { displayName }).expect(200);

    expect(body.displayName).toBe(expected);
  });

  it.each([
    '',
    '\u3164',
    'a'.repeat(25),
    'The Narrator',
    'a  stranger.',
    'YOU',
    'Sh1thead',
    REJECTED_WORD,
  ])('rejects the nickname %j', async (displayName) => {
    const { body } = await user.patch('/me', { displayName }).expect(422);

    expect(body.code).toBe('DISPLAY_NAME_INVALID');
  });

  it('rejects a nickname when moderation fails', async () => {
    server.generator.moderateText.mockRejectedValue(new Error('The model is unavailable'));

    await user.patch('/me', { displayName: 'Ada' }).expect(422);
  });

  it('changes nothing for an empty body', async () => {
    const { body } = await user.patch('/me', {}).expect(200);

    expect(body).toMatchObject({ displayName: user.displayName, hasAcceptedRules: false });
  });
});

describe('GET /me/statistics', () => {
  it('is zero for a new user', async () => {
    expect((await user.get('/me/statistics')).body).toEqual({
      sentenceCount: 0,
      storyCount: 0,
      likeCount: 0,
      awardCounts: NO_AWARDS,
    });
  });

  it('counts sentences, stories and awards', async () => {
    const texts = ['The very longest sentence.', 'A longer sentence.', 'A short one.', 'Hi.'];
    const { creator } = await createRevealedStory(server, {}, texts);

    expect((await creator.get('/me/statistics')).body).toMatchObject({
      sentenceCount: 2,
      storyCount: 1,
      awardCounts: { gold: 1, silver: 0, bronze: 1 },
    });
  });

  it("counts other users' likes only", async () => {
    const { room, creator, writer } = await createRevealedStory(server);
    for (const reader of [creator, writer, user]) {
      await reader.put(`/sentences/${room.sentences[1]!.id}/like`, { isLiked: true });
    }

    expect((await creator.get('/me/statistics')).body.likeCount).toBe(2);
  });

  it('counts no award before the reveal', async () => {
    const { room, creator } = await createCompleteStory(server);
    await server.jobs.runDue();
    await server.query(`update rooms set status = 'complete' where id = $1`, [room.id]);

    expect((await creator.get('/me/statistics')).body.awardCounts).toEqual(NO_AWARDS);
  });
});
