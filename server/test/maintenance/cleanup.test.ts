import { describe, expect, it } from 'vitest';
import { FAKE_IMAGE } from '../support/fakeGenerator.js';
import { createOpenRoom } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function runCleanupAfterHours(hourCount: number) {
  for (const table of ['uploads', 'idempotency_keys']) {
    await server.query(`update ${table} set created_at = now() - make_interval(hours => $1)`, [
      hourCount,
    ]);
  }
  await server.jobs.runScheduled('deleteExpiredData');
  await server.jobs.drain();
}

async function uploadPhoto() {
  const user = await server.createUser();
  const { body: photo } = await user.post('/media').attach('file', FAKE_IMAGE, 'photo.jpg');
  return { user, photo };
}

describe('deleteExpiredData', () => {
  it.each([
    [23, 200],
    [25, 404],
  ])(
    'leaves an unattached upload of %i hours with status %i',
    async (hourCount, expectedStatus) => {
      const { photo } = await uploadPhoto();

      await runCleanupAfterHours(hourCount);

      await server.anonymous.get(photo.url).expect(expectedStatus);
    },
  );

  it("keeps a room's photo", async () => {
    const { user, photo } = await uploadPhoto();
    await createOpenRoom(server, user, { seedType: 'photo', seedMediaId: photo.id });

    await runCleanupAfterHours(25);

    await server.anonymous.get(photo.url).expect(200);
  });

  it('deletes an idempotency key after a day', async () => {
    await (
      await server.createUser()
    )
      .post('/rooms/solo')
      .set('Idempotency-Key', 'key-1')
      .expect(201);

    await runCleanupAfterHours(25);

    expect(await server.query('select from idempotency_keys')).toEqual([]);
  });
});
