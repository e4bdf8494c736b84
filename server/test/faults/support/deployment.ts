import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFailed, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  replaceDatabaseName,
} from '../../../dev/databaseAdministration.js';
import { waitUntil } from '../../processes/childProcess.js';
import {
  launchServerProcess,
  waitUntilHealthy,
  type Environment,
} from '../../processes/serverProcess.js';
import { createTestUser, type TestUser } from '../../support/apiClient.js';
import { STORY_TEXTS, takeTurns } from '../../support/game.js';

const REPORTED_OUTPUT_LENGTH = 3000;

/** An empty database, and real server processes on it that end with the test. */
export async function createDeployment(clusterUrl: string, sharedEnvironment: Environment) {
  const databaseUrl = replaceDatabaseName(clusterUrl, `test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);

  async function launchServer(environment: Environment = {}) {
    const server = await launchServerProcess({
      DATABASE_URL: databaseUrl,
      ...sharedEnvironment,
      ...environment,
    });
    onTestFailed(() => {
      const { exitCode, signalCode } = server.child;
      const outputEnd = server.getOutput().slice(-REPORTED_OUTPUT_LENGTH);
      console.error({ environment, exitCode, signalCode }, outputEnd);
    });
    onTestFinished(async () => void (await server.stop()));
    return server;
  }

  return {
    launchServer,
    async startServer(environment?: Environment) {
      const server = await launchServer(environment);
      await waitUntilHealthy(server);
      return server;
    },
    async query(text: string, values?: unknown[]) {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      return (await client.query(text, values).finally(() => client.end())).rows;
    },
  };
}

export async function createRoomAndAwaitOpener(creator: TestUser, cap: number): Promise<string> {
  const seed = { seedType: 'prompt', seedText: 'A goose runs a bank.' };
  const { body } = await creator.post('/rooms', { ...seed, cap, narratorOn: false }).expect(201);
  await waitUntil(
    'the room is open',
    async () => (await creator.get(`/rooms/${body.id}`)).body.status === 'open',
  );
  return body.id;
}

export async function completeStory(serverUrl: string) {
  const writers = [await createTestUser(serverUrl), await createTestUser(serverUrl)] as const;
  const roomId = await createRoomAndAwaitOpener(writers[0], 5);
  await takeTurns([...writers], roomId, STORY_TEXTS);
  const getReveal = async () => (await writers[0].get(`/rooms/${roomId}/reveal`)).body;
  return { roomId, creator: writers[0], getReveal };
}
