import { describe, expect, it, onTestFinished } from 'vitest';
import { createS3Storage } from '../../src/media/s3Storage.js';
import { defineStorageContractTests } from '../media/storageContract.js';
import { findFreePort, waitUntil } from '../processes/childProcess.js';
import { createTestUser } from '../support/apiClient.js';
import { completeStory, createDeployment } from './support/deployment.js';
import { setUpPostgresCluster } from './support/postgresCluster.js';
import { setUpSeaweedFs } from './support/seaweedFs.js';

const cluster = await setUpPostgresCluster();
const seaweedFs = await setUpSeaweedFs();

describe('S3 storage on SeaweedFS', () => {
  defineStorageContractTests(createS3Storage(seaweedFs.settings));

  it('fails with a wrong secret key', async () => {
    const storage = createS3Storage({ ...seaweedFs.settings, secretAccessKey: 'wrong' });

    await expect(storage.getObjectSize('probe')).rejects.toThrow('403');
  });
});

describe('a media storage outage', () => {
  async function createStoryThenStopStorage() {
    const deployment = await createDeployment(cluster.url, seaweedFs.environment);
    const server = await deployment.startServer();
    const story = await completeStory(server.url);
    await waitUntil(
      'the reveal is ready',
      async () => (await story.getReveal()).status === 'ready',
    );
    await deployment.query('update users set pro = true');
    await seaweedFs.stop();
    onTestFinished(seaweedFs.start);
    return story;
  }

  it('gives a clear error for a download', async () => {
    const { creator, getReveal } = await createStoryThenStopStorage();

    const { body } = await creator.get((await getReveal()).coverUrl).expect(503);

    expect(body.code).toBe('MEDIA_UNAVAILABLE');
  });

  it('refunds a paid job after its retries', async () => {
    const { creator, roomId, getReveal } = await createStoryThenStopStorage();

    await creator.post('/credits/spend', { roomId, kind: 'illustration' }).expect(202);

    await waitUntil(
      'the asset fails',
      async () => (await getReveal()).assets[0].status === 'failed',
    );
    expect((await creator.get('/me')).body.credits).toBe(25);
  });
});

it('gives a clear error while SMTP is down', async () => {
  const deployment = await createDeployment(cluster.url, seaweedFs.environment);
  const server = await deployment.startServer({
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'sender@balladry.example',
  });
  const user = await createTestUser(server.url);

  const { body } = await user
    .post('/auth/email/request', { email: 'reader@balladry.example' })
    .expect(503);

  expect(body.code).toBe('EMAIL_UNAVAILABLE');
});
