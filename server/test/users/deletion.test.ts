import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { setUpAccountServer } from '../support/accounts.js';
import { FAKE_IMAGE } from '../support/fakeGenerator.js';
import { createOpenRoom, createRevealedStory, makePro } from '../support/game.js';
import { openSocket } from '../support/socket.js';

const EMAIL = 'ada@example.com';

const server = await setUpAccountServer();

async function findTablesContaining(text: string) {
  const tables = await server.query(`select tablename from pg_tables
    where schemaname = 'public' and tablename <> 'rate_limits'`);
  const names: string[] = [];
  for (const { tablename } of tables) {
    const rows = await server.query(
      `select from ${tablename} entry where strpos(entry::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) names.push(tablename);
  }
  return names;
}

describe('DELETE /me', () => {
  it('revokes the tokens of every device', async () => {
    const devices = [await server.createAccount(EMAIL), await server.createAccount(EMAIL)];

    await devices[0]!.delete('/me').expect(204);

    for (const device of devices) await device.get('/me').expect(401);
  });

  it('credits the sentences to "a stranger"', async () => {
    const { room, creator, writer } = await createRevealedStory(server);

    await creator.delete('/me').expect(204);

    expect((await writer.get(`/rooms/${room.id}`)).body.sentences[1]).toMatchObject({
      text: 'Sentence two.',
      author: { displayName: 'a stranger' },
    });
  });

  it("keeps the user's remix", async () => {
    const { room, creator, writer } = await createRevealedStory(server);
    await makePro(server, creator);
    await creator.post('/credits/spend', { roomId: room.id, kind: 'remix', style: 'jazz' });
    await server.jobs.runDue();

    await creator.delete('/me').expect(204);

    expect((await writer.get(`/rooms/${room.id}/reveal`)).body.tracks).toHaveLength(2);
  });

  it('releases a held lock', async () => {
    const [creator, holder] = [await server.createUser(), await server.createUser()];
    const room = await createOpenRoom(server, creator);
    await holder.post(`/rooms/${room.id}/lock`).expect(200);

    await holder.delete('/me').expect(204);

    await creator.post(`/rooms/${room.id}/lock`).expect(200);
  });

  it('closes the sockets', async () => {
    const user = await server.createUser();
    const closing = once((await openSocket(server, user)).socket, 'close');

    await user.delete('/me');

    expect((await closing)[0]).toBe(1008);
  });

  it('deletes an uploaded photo and keeps its room', async () => {
    const [creator, stranger] = [await server.createUser(), await server.createUser()];
    const { body: photo } = await creator.post('/media').attach('file', FAKE_IMAGE, 'photo.jpg');
    const room = await createOpenRoom(server, creator, {
      seedType: 'photo',
      seedMediaId: photo.id,
      visibility: 'open',
    });

    await creator.delete('/me').expect(204);
    await server.jobs.runDue();

    await stranger.get(photo.url).expect(404);
    expect((await stranger.get(`/rooms/${room.id}`)).body.seedMediaUrl).toBeNull();
  });

  it('leaves the id, address and push token in no table', async () => {
    const { room, creator, writer } = await createRevealedStory(server);
    const user = await server.signIn(writer, EMAIL);
    const lockPath = `/rooms/${(await createOpenRoom(server, creator)).id}/lock`;
    await user.post(lockPath).expect(200);
    await user.delete(lockPath);
    await creator.post(lockPath).expect(200);
    await user.post(lockPath).expect(409);
    await user
      .post('/rooms', { seedType: 'prompt', seedText: 'A goose.' })
      .set('Idempotency-Key', 'a');
    await user.post('/reports', { targetType: 'story', targetId: room.id, reason: 'spam' });
    await user.put('/me/push-token', { platform: 'ios', token: 'device-token' }).expect(204);
    await server.requestCode(user, EMAIL);

    await user.delete('/me').expect(204);

    for (const text of [user.id, EMAIL, 'device-token']) {
      expect(await findTablesContaining(text)).toEqual([]);
    }
  });
});
