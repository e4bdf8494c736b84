import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { createOpenRoom, createRevealedStory } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const METRICS_TOKEN = 'metrics-token-for-tests';
const logLines: string[] = [];
const server = await setUpTestServer({
  environment: { METRICS_TOKEN },
  services: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});

describe('GET /metrics', () => {
  const getMetrics = async () =>
    (await server.anonymous.get('/metrics').auth(METRICS_TOKEN, { type: 'bearer' })).text;

  it('reports latency by operation and status', async () => {
    await (await server.createUser()).get('/headlines').expect(200);

    expect(await getMetrics()).toContain(
      'duration_seconds_count{operation="listHeadlines",status="200"} 1',
    );
  });

  it('reports the queue depth by job', async () => {
    await (await server.createUser()).post('/rooms/solo').expect(201);

    expect(await getMetrics()).toContain('balladry_job_queue_depth{job="writeOpener"} 1');
  });

  it('counts failed job attempts', async () => {
    server.generator.generateSong.mockRejectedValueOnce(new Error('Song failure'));

    await createRevealedStory(server);

    expect(await getMetrics()).toContain('balladry_job_failures_total{job="composeSong"} 1');
  });

  it("refuses a user's token", async () => {
    await (await server.createUser()).get('/metrics').expect(404);
  });
});

describe('logs', () => {
  it('hold the request id of a response', async () => {
    const { headers } = await server.anonymous.get('/health').expect(200);

    expect(logLines.join('')).toContain(headers['x-request-id']);
  });

  it('hold no token, code or text when a query fails', async () => {
    const user = await server.createUser();
    const room = await createOpenRoom(server, user);
    await server.anonymous.get(`/join/${room.code}`);
    await server.query(`alter table rooms add check (seed_text <> 'Private words')`);

    await user.post('/rooms', { seedType: 'prompt', seedText: 'Private words' }).expect(500);

    expect(logLines.join('')).not.toMatch(new RegExp(`Private words|${user.token}|${room.code}`));
  });
});

describe('parseConfig', () => {
  it('names every invalid variable', () => {
    expect(() => parseConfig({ DATABASE_URL: 'mysql://localhost', PORT: 'eighty' })).toThrow(
      /DATABASE_URL.*PORT.*PUBLIC_URL/s,
    );
  });
});
