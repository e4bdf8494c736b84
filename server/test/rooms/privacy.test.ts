import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import type { TestUser } from '../support/apiClient.js';
import { FAKE_IMAGE } from '../support/fakeGenerator.js';
import {
  createOpenRoom,
  createRevealedStory,
  joinRoom,
  makePro,
  takeTurn,
  takeTurns,
} from '../support/game.js';
import { openSocket } from '../support/socket.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const SECRET = 'SECRET';
const EMAIL = 'creator@secret.example';
const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** These end the caller's session or are not HTTP requests, so they run last or not at all. */
const SESSION_ENDING_PATH = /^\/(me|auth\/(?!guest|email).*)$/;
const OPERATIONS = Object.entries<object>(paths)
  .filter(([path]) => path !== '/ws')
  .flatMap(([path, methods]) => Object.keys(methods).map((method) => ({ path, method })))
  .sort((first, second) => Number(endsSession(first)) - Number(endsSession(second)));

function endsSession({ path, method }: { path: string; method: string }) {
  return SESSION_ENDING_PATH.test(path) && (method === 'delete' || method === 'post');
}

/** An invite-only story that is revealed, one in progress, and an open room with hidden text. */
async function createPrivateContent() {
  const settings = { visibility: 'invite', seedText: `${SECRET} seed` } as const;
  server.generator.generateSummary.mockResolvedValue({
    title: SECRET,
    recap: SECRET,
    mood: 'dark',
  });
  const { room, creator, writer } = await createRevealedStory(
    server,
    settings,
    Array(4).fill(SECRET),
  );
  await server.query('update users set email = $1 where id = $2', [EMAIL, creator.id]);
  const roomInProgress = await createOpenRoom(server, creator, settings);
  const removedMember = await joinRoom(server, roomInProgress);
  await removedMember.post('/rooms/join', { code: room.code }).expect(200);
  await takeTurn(creator, roomInProgress.id, SECRET);
  const openRoom = await createOpenRoom(server, creator, { visibleCount: 1 });
  await takeTurns([creator, writer], openRoom.id, [SECRET, 'Visible to the lock holder.']);

  const { body: reveal } = await creator.get(`/rooms/${room.id}/reveal`);
  await removedMember.put(`/tracks/${reveal.tracks[0].id}/favorite`, { isFavorite: true });
  const [{ id: participantId }] = await server.query(
    'select id from participants where user_id = $1',
    [writer.id],
  );
  const memberships = await server.query('select * from participants where user_id = $1', [
    removedMember.id,
  ]);
  for (const { id, room_id: roomId } of memberships) {
    await creator.delete(`/rooms/${roomId}/participants/${id}`).expect(200);
  }

  const privateIds = [room.id, roomInProgress.id, room.sentences[1]!.id, reveal.tracks[0].id];
  const codes = (await server.query('select code from rooms')).map(({ code }) => code);
  const secrets = [
    SECRET,
    EMAIL,
    creator.id,
    writer.id,
    reveal.coverUrl,
    reveal.tracks[0].audioUrl,
  ];
  return {
    creator,
    removedMember,
    roomInProgress,
    openRoom,
    participantId,
    privateIds,
    secrets: [...secrets, ...codes],
  };
}

/** One body with the fields of every route, so that requests get past validation. */
function createRequestBody(id: string) {
  return {
    ...{ seedType: 'prompt', seedText: 'Again.', previousRoomId: id },
    ...{ roomId: id, kind: 'illustration', sentenceId: id, text: 'Hello.' },
    ...{ targetType: 'story', targetId: id, reason: 'spam' },
    ...{ isLiked: true, isPublished: true, isFavorite: true, hasSeenReveal: true },
  };
}

describe('every route in openapi.json', () => {
  type Content = Awaited<ReturnType<typeof createPrivateContent>>;

  async function createProStranger() {
    const stranger = await server.createUser();
    await makePro(server, stranger);
    return stranger;
  }

  it.each([
    ['an anonymous caller', async () => server.anonymous],
    ['a stranger', createProStranger],
    ['a removed member', async (content: Content) => content.removedMember],
  ])('leaks nothing to %s', async (_description, getCaller) => {
    const content = await createPrivateContent();
    const caller = await getCaller(content);
    const leaks = [];

    for (const { path, method } of OPERATIONS) {
      // The caller must not join the open room, whose code participants may see.
      const publicIds = path.endsWith('/sentences') ? [] : [content.openRoom.id];
      for (const id of [...content.privateIds, ...publicIds]) {
        const url = path.replace('{participantId}', content.participantId).replace(/\{\w+\}/, id);
        const body = method === 'get' ? undefined : createRequestBody(id);
        const response = await caller[method as 'get'](url, body);

        const isPrivateTarget = content.privateIds.includes(id);
        const namesContent = /^\/(rooms|sentences|tracks|stories)\/\{/.test(path);
        const forbiddenValues = [
          ...content.secrets,
          ...content.privateIds.filter((other) => other !== id),
        ];
        const leakedValues = forbiddenValues.filter((value) => response.text?.includes(value));
        const isWronglyAccepted = isPrivateTarget && namesContent && response.ok;
        if (leakedValues.length > 0 || isWronglyAccepted || response.status === 500) {
          leaks.push({ method, path, status: response.status, leakedValues });
        }
      }
    }

    expect(leaks).toEqual([]);
  });
});

describe('sockets', () => {
  it('sends no event of an invite-only room to a stranger or a removed member', async () => {
    const { removedMember, roomInProgress, creator } = await createPrivateContent();
    const stranger = await server.createUser();
    await stranger.post(`/rooms/${roomInProgress.id}/lock`);
    const outsiders = [stranger, removedMember];
    const sockets = await Promise.all(outsiders.map((user) => openSocket(server, user)));

    const { body: room } = await creator.get(`/rooms/${roomInProgress.id}`);
    await takeTurn(await joinRoom(server, room), room.id);

    // Events arrive in order, so a later event shows that no earlier one is still under way.
    for (const [index, outsider] of outsiders.entries()) {
      await sockets[index]!.waitForEvent({ roomId: (await createOpenRoom(server, outsider)).id });
    }
    expect(JSON.stringify(sockets.map(({ events }) => events))).not.toContain(room.id);
  });
});

describe('hidden context', () => {
  it('gives a participant without the lock no sentences', async () => {
    const creator = await server.createUser();
    const room = await createOpenRoom(server, creator);
    await takeTurn(creator, room.id);

    expect((await creator.get(`/rooms/${room.id}`)).body.sentences).toEqual([]);
  });

  it('gives the lock holder the last visibleCount sentences', async () => {
    const writers: TestUser[] = [await server.createUser(), await server.createUser()];
    const room = await createOpenRoom(server, writers[0]!, { visibleCount: 1 });
    await takeTurns(writers, room.id, ['Two', 'Three']);
    await writers[0]!.post(`/rooms/${room.id}/lock`);

    const { body } = await writers[0]!.get(`/rooms/${room.id}`);

    expect(body.sentences).toMatchObject([{ text: 'Three' }]);
  });
});

describe('publishing an invite-only story', () => {
  async function publishPhotoStory() {
    const { room, creator } = await createRevealedStory(server, { visibility: 'invite' });
    const { body: photo } = await creator.post('/media').attach('file', FAKE_IMAGE, 'photo.jpg');
    await server.query('update rooms set seed_media_id = $1', [photo.id]);
    await creator.put(`/rooms/${room.id}/publication`, { isPublished: true }).expect(200);
    return { room, creator, stranger: await server.createUser() };
  }

  it('shows strangers the story without its code or photo', async () => {
    const { room, stranger } = await publishPhotoStory();

    const { body } = await stranger.get(`/rooms/${room.id}`);

    expect(body).toMatchObject({ title: 'Fake Title', code: null, seedMediaUrl: null });
  });

  it('puts the song on the radio', async () => {
    const { room, stranger } = await publishPhotoStory();

    expect((await stranger.get('/radio?sort=new')).body.items).toMatchObject([{ roomId: room.id }]);
  });

  it('is undone by withdrawing', async () => {
    const { room, creator, stranger } = await publishPhotoStory();

    await creator.put(`/rooms/${room.id}/publication`, { isPublished: false });

    await stranger.get(`/rooms/${room.id}`).expect(404);
    expect((await stranger.get('/radio?sort=new')).body.items).toEqual([]);
  });

  it('is refused to a participant who is not the creator', async () => {
    const { room, writer } = await createRevealedStory(server, { visibility: 'invite' });

    await writer.put(`/rooms/${room.id}/publication`, { isPublished: true }).expect(403);
  });
});
