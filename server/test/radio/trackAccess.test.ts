import { describe, expect, it } from 'vitest';
import { createRevealedStory, makePro } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';
import { addFavorite, listTrackIds } from './listening.js';

const server = await setUpTestServer();

async function createInviteOnlyTrack() {
  const { room, creator, writer } = await createRevealedStory(server, { visibility: 'invite' });
  const [{ id: trackId }] = await server.query('select id from tracks');
  const setPublished = (isPublished: boolean) =>
    creator.put(`/rooms/${room.id}/publication`, { isPublished }).expect(200);
  return { trackId, writer, stranger: await server.createUser(), setPublished };
}

describe('track access', () => {
  it('gives a participant the lyrics and versions of a private track', async () => {
    const { trackId, writer } = await createInviteOnlyTrack();

    const { body } = await writer.get(`/tracks/${trackId}`).expect(200);

    expect(body).toMatchObject({ lyrics: [{ text: 'La' }], versions: [{ id: trackId }] });
  });

  it.each([
    ['get', '', undefined],
    ['post', '/plays', { event: 'started' }],
    ['put', '/favorite', { isFavorite: true }],
  ] as const)(
    'answers %s /tracks/:id%s with 404 for a stranger',
    async (method, suffix, requestBody) => {
      const { trackId, stranger } = await createInviteOnlyTrack();

      const { body } = await stranger[method](`/tracks/${trackId}${suffix}`, requestBody).expect(
        404,
      );

      expect(body.code).toBe('NOT_FOUND');
    },
  );

  it.each(['/radio', '/radio/auto-dj', '/me/favorites'])(
    'drops a withdrawn story from %s',
    async (path) => {
      const { trackId, stranger, setPublished } = await createInviteOnlyTrack();
      await makePro(server, stranger);
      await setPublished(true);
      await addFavorite(stranger, trackId);
      const publishedIds = await listTrackIds(stranger, path);

      await setPublished(false);

      expect(publishedIds).toEqual([trackId]);
      expect(await listTrackIds(stranger, path)).toEqual([]);
    },
  );

  it.each([
    ['not revealed yet', `status = 'complete'`],
    ['removed', 'removed_at = now()'],
  ])('hides the track of a story that is %s from a participant', async (_state, assignment) => {
    const { trackId, writer } = await createInviteOnlyTrack();
    await server.query(`update rooms set ${assignment}`);

    expect((await writer.get(`/tracks/${trackId}`)).status).toBe(404);
  });
});
