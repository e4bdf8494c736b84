import { describe, expect, it } from 'vitest';
import { QUEUES } from '../../src/jobs/job.js';
import { waitUntil } from '../processes/childProcess.js';
import { waitUntilHealthy } from '../processes/serverProcess.js';
import { createTestUser } from '../support/apiClient.js';
import { takeTurn } from '../support/game.js';
import { openSocket } from '../support/socket.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { completeStory, createDeployment, createRoomAndAwaitOpener } from './support/deployment.js';
import { setUpPostgresCluster } from './support/postgresCluster.js';

const cluster = await setUpPostgresCluster();
const environment = { MEDIA_DIRECTORY: await createTemporaryDirectory() };

describe('a PostgreSQL crash and restart', () => {
  it('gives 503 while the database is down', async () => {
    const server = await (await createDeployment(cluster.url, environment)).startServer();
    const user = await createTestUser(server.url);

    cluster.crash();
    const responses = await Promise.all([
      user.get('/health'),
      user.get('/me'),
      user.post('/auth/guest'),
    ]).finally(cluster.start);

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
  });

  it('closes sockets, so that clients refetch, and then delivers events again', async () => {
    const server = await (await createDeployment(cluster.url, environment)).startServer();
    const user = await createTestUser(server.url);
    const roomId = await createRoomAndAwaitOpener(user, 5);
    const { socket } = await openSocket(server, user);

    cluster.crash();
    cluster.start();
    await waitUntil('the socket closes', async () => socket.readyState === socket.CLOSED);
    await waitUntilHealthy(server);
    const { waitForEvent } = await openSocket(server, user);
    await takeTurn(user, roomId);

    await waitForEvent({ type: 'room.progress', roomId, sentenceCount: 2 });
  });

  it('loses no song that was rendering, and ends no process', async () => {
    const deployment = await createDeployment(cluster.url, environment);
    const api = await deployment.startServer({ SERVER_ROLE: 'api' });
    const worker = await deployment.startServer({ SERVER_ROLE: 'worker' });
    const { getReveal } = await completeStory(api.url);
    const selectRunningSong = `select from graphile_worker.jobs where task_identifier = 'composeSong' and attempts = 1`;
    await waitUntil(
      'the song job runs',
      async () => (await deployment.query(selectRunningSong)).length,
    );

    cluster.crash();
    await waitUntil('the song job fails', async () =>
      worker.getOutput().includes('"job":"composeSong"'),
    ).finally(cluster.start);

    await waitUntil('the reveal is ready', async () => (await getReveal()).status === 'ready', {
      timeoutMs: 120_000,
    });
    expect([api.child.exitCode, worker.child.exitCode]).toEqual([null, null]);
  });

  it('runs a job whose claim committed without reaching the worker', async () => {
    const deployment = await createDeployment(cluster.url, environment);
    const worker = await deployment.startServer({ SERVER_ROLE: 'worker' });
    const countRows = async (source: string) =>
      (await deployment.query(`select from ${source}`)).length;
    await waitUntil('the worker reports', async () => (await countRows('worker_heartbeats')) > 0);
    await deployment.query(`
      select graphile_worker.add_job('deleteExpiredData', job_key => 'claimed');
      update graphile_worker._private_jobs
        set locked_at = now(), locked_by = (select min(pool_id) from worker_heartbeats)`);

    cluster.crash();
    await waitUntil('every queue fails', async () =>
      QUEUES.every((queue) => worker.getOutput().includes(`"queue":"${queue}"`)),
    ).finally(cluster.start);

    await expect
      .poll(() => countRows(`graphile_worker.jobs where key = 'claimed'`), { timeout: 120_000 })
      .toBe(0);
  });
});
