import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { findFreePort, waitUntil } from '../processes/childProcess.js';
import { createTestUser, type TestUser } from '../support/apiClient.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { createDeployment, createRoomAndAwaitOpener } from './support/deployment.js';
import { setUpPostgresCluster } from './support/postgresCluster.js';

const cluster = await setUpPostgresCluster();
const environment = { MEDIA_DIRECTORY: await createTemporaryDirectory(), SERVER_ROLE: 'api' };

const ROOM_COUNT = 50;
const TURNS_PER_ROOM = 40;
const TURNS_BETWEEN_KILLS = 250;

/** Retries a request that gets no response, as the app does. */
async function sendWithRetries(sendRequest: () => PromiseLike<Response>) {
  let response: Response | undefined;
  await waitUntil('the server responds', async () => (response = await sendRequest()));
  return response!;
}

describe('an API process that is killed repeatedly', () => {
  it('keeps each of 2,000 acknowledged sentences exactly once, without index gaps', async () => {
    const deployment = await createDeployment(cluster.url, environment);
    let server = await deployment.startServer();
    const worker = await deployment.startServer({ SERVER_ROLE: 'worker' });
    const games = await Promise.all(
      Array.from({ length: ROOM_COUNT }, async () => {
        const writers = [await createTestUser(server.url), await createTestUser(server.url)];
        return { writers, roomId: await createRoomAndAwaitOpener(writers[0]!, 50) };
      }),
    );
    await worker.stop();
    const acknowledgedSentences: { id: string; text: string }[] = [];

    async function playTurn(writer: TestUser, roomId: string, text: string) {
      const key = randomUUID();
      await sendWithRetries(() => writer.post(`/rooms/${roomId}/lock`));
      const { status, body } = await sendWithRetries(() =>
        writer.post(`/rooms/${roomId}/sentences`, { text }).set('Idempotency-Key', key),
      );
      expect(status).toBe(201);
      acknowledgedSentences.push({ id: body.id, text });
      if (acknowledgedSentences.length % TURNS_BETWEEN_KILLS > 0) return;
      await server.stop('SIGKILL');
      server = await deployment.launchServer({ PORT: String(server.port) });
    }

    await Promise.all(
      games.map(async ({ writers, roomId }) => {
        for (let index = 0; index < TURNS_PER_ROOM; index++) {
          await playTurn(writers[index % 2]!, roomId, `The goose signed form ${index}.`);
        }
      }),
    );

    const storedSentences = await deployment.query(
      `select id, text from sentences where kind = 'human'`,
    );
    const toSortedEntries = (rows: typeof acknowledgedSentences) =>
      rows.map(({ id, text }) => id + text).sort();
    expect(toSortedEntries(storedSentences)).toEqual(toSortedEntries(acknowledgedSentences));
    expect(
      await deployment.query(
        'select distinct count(*)::int, max(index) from sentences group by room_id',
      ),
    ).toEqual([{ count: TURNS_PER_ROOM + 1, max: TURNS_PER_ROOM }]);
  });
});

describe('start-up', () => {
  it('migrates once when two instances start together', async () => {
    const deployment = await createDeployment(cluster.url, environment);

    await Promise.all([
      deployment.startServer(),
      deployment.startServer({ SERVER_ROLE: 'worker' }),
    ]);

    const migrations = await deployment.query('select hash from drizzle.__drizzle_migrations');
    expect(new Set(migrations.map(({ hash }) => hash)).size).toBe(migrations.length);
  });

  it('prints one line that names DATABASE_URL when the database is unreachable', async () => {
    const deployment = await createDeployment(cluster.url, environment);

    const server = await deployment.launchServer({
      DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/balladry`,
    });

    expect(await server.exit).toBe(1);
    expect(server.getOutput()).toMatch(/^[^\n]*DATABASE_URL[^\n]*\n$/);
  });
});

describe('SIGTERM', () => {
  it('finishes the request in progress and exits with 0', async () => {
    const deployment = await createDeployment(cluster.url, environment);
    const server = await deployment.startServer({ SERVER_ROLE: 'all' });
    const request = sendHttpRequest(`${server.url}/auth/guest`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    const exit = server.stop('SIGTERM');
    await waitUntil('the port is closed', () =>
      fetch(server.url).then(
        () => false,
        () => true,
      ),
    );
    const [response] = await once(request.end('{}'), 'response');

    expect([response.resume().statusCode, await exit]).toEqual([201, 0]);
  });
});
