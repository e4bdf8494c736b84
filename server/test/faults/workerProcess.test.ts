import { describe, expect, it } from 'vitest';
import { waitUntil } from '../processes/childProcess.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { completeStory, createDeployment } from './support/deployment.js';
import { setUpPostgresCluster } from './support/postgresCluster.js';

const cluster = await setUpPostgresCluster();
const environment = { MEDIA_DIRECTORY: await createTemporaryDirectory(), SERVER_ROLE: 'worker' };

const RECOVERY_TIMEOUT = { timeoutMs: 120_000, intervalMs: 250 };

async function startStory() {
  const deployment = await createDeployment(cluster.url, environment);
  const api = await deployment.startServer({ SERVER_ROLE: 'api' });
  const worker = await deployment.startServer();

  async function replaceWorkerDuringJob(jobName: string) {
    const selectRunningJob =
      'select from graphile_worker.jobs where task_identifier = $1 and locked_by is not null';
    await waitUntil(
      'the job runs',
      async () => (await deployment.query(selectRunningJob, [jobName])).length,
    );
    await worker.stop('SIGKILL');
    expect(await deployment.query(selectRunningJob, [jobName])).toHaveLength(1);
    await deployment.startServer();
  }

  return { deployment, replaceWorkerDuringJob, ...(await completeStory(api.url)) };
}

describe('a worker that is killed', () => {
  it('during a song is replaced, and the story gets one song', async () => {
    const { replaceWorkerDuringJob, getReveal } = await startStory();

    await replaceWorkerDuringJob('composeSong');

    await waitUntil(
      'the reveal is ready',
      async () => (await getReveal()).status === 'ready',
      RECOVERY_TIMEOUT,
    );
    expect((await getReveal()).tracks).toHaveLength(1);
  });

  it.each([
    { attempt: 'first', attemptCount: 1, status: 'ready', ledger: [-10, 25] },
    { attempt: 'last', attemptCount: 3, status: 'failed', ledger: [10, -10, 25] },
  ])('in the $attempt attempt of a remix leaves it $status, settled once', async (expected) => {
    const { deployment, replaceWorkerDuringJob, getReveal, creator, roomId } = await startStory();
    await waitUntil('the reveal is ready', async () => (await getReveal()).status === 'ready');
    await deployment.query('update users set pro = true');
    await creator.post('/credits/spend', { roomId, kind: 'remix', style: 'jazz' }).expect(202);

    await replaceWorkerDuringJob('renderAsset');
    await deployment.query(
      'update graphile_worker._private_jobs set attempts = $1 where locked_by is not null',
      [expected.attemptCount],
    );

    const getStatus = async () => (await getReveal()).assets[0].status;
    await waitUntil(
      'the remix is settled',
      async () => (await getStatus()) !== 'pending',
      RECOVERY_TIMEOUT,
    );
    expect(await getStatus()).toBe(expected.status);
    expect((await creator.get('/me/ledger')).body.items).toMatchObject(
      expected.ledger.map((delta) => ({ delta })),
    );
  });
});
