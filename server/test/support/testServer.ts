import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, vi } from 'vitest';
import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdministration.js';
import { parseConfig } from '../../src/config.js';
import { createContext, type Services } from '../../src/context.js';
import { startServer } from '../../src/server.js';
import { createApiClient, createTestUser } from './apiClient.js';
import { createFakeGenerator } from './fakeGenerator.js';
import { createJobQueue } from './jobQueue.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

interface TestServerOptions {
  environment?: Record<string, string>;
  services?: Partial<Services>;
}

/**
 * Starts an API server on its own database for one test file, and empties it before each test.
 * Jobs run only when a test calls `jobs.drain`, `jobs.runDue` or `jobs.runScheduled`.
 */
export async function setUpTestServer({ environment, services }: TestServerOptions = {}) {
  const databaseName = `balladry_test_${randomUUID().replaceAll('-', '')}`;
  const config = parseConfig({
    DATABASE_URL: replaceDatabaseName(DEV_DATABASE_URL, databaseName),
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
    PUBLIC_URL: 'https://balladry.example',
    PORT: '0',
    SERVER_ROLE: 'api',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    RATE_LIMIT_MULTIPLIER: '1000',
    ...environment,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);

  const generator = createFakeGenerator();
  const newsFetcher = { fetchHeadline: vi.fn(async (): Promise<string | null> => null) };
  const context = createContext(config, { generator, newsFetcher, ...services });
  const server = await startServer(context);
  const url = `http://127.0.0.1:${server.port}`;
  const jobs = await createJobQueue(context);
  const query = async (text: string, values?: unknown[]) =>
    (await context.database.$client.query(text, values)).rows;

  beforeEach(async () => {
    vi.resetAllMocks();
    await jobs.clear();
    await query(
      'delete from rooms; delete from uploads; delete from users; delete from rate_limits',
    );
  });

  afterAll(async () => {
    await jobs.release();
    await server.stop();
    await dropDatabase(config.DATABASE_URL);
  });

  return {
    url,
    context,
    generator,
    newsFetcher,
    jobs,
    query,
    anonymous: createApiClient(url),
    createUser: () => createTestUser(url),
  };
}

export type TestServer = Awaited<ReturnType<typeof setUpTestServer>>;
