import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { afterAll } from 'vitest';
import {
  findFreePort,
  startProcess,
  waitUntil,
  type ManagedProcess,
} from '../../processes/childProcess.js';
import { createTemporaryDirectory } from '../../support/temporaryDirectory.js';

const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const COMPONENTS = ['master', 'volume', 'filer', 's3'];
/** Too large for the filer to store inline, so a write shows that a volume is ready. */
const PROBE_CONTENT = 'x'.repeat(100_000);

/** Starts a SeaweedFS S3 server on loopback for one test file. `weed` must be on the PATH. */
export async function setUpSeaweedFs() {
  const directory = await createTemporaryDirectory();
  const identity = {
    name: 'test',
    credentials: [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports: Record<string, number> = {};
  for (const component of COMPONENTS) {
    ports[`${component}.port`] = await findFreePort();
    ports[`${component}.port.grpc`] = await findFreePort();
  }
  const settings = {
    bucketUrl: `http://127.0.0.1:${ports['s3.port']}/media`,
    region: 'us-east-1',
    ...CREDENTIALS,
  };
  const client = new AwsClient({ ...settings, service: 's3', retries: 0 });
  let server: ManagedProcess;

  async function startServer() {
    server = startProcess(
      'weed',
      [
        ...[
          'server',
          '-s3',
          '-s3.config=s3.json',
          '-s3.port.iceberg=0',
          '-dir=.',
          '-volume.max=100',
        ],
        ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
        ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`),
      ],
      { cwd: directory },
    );
    await waitUntil('SeaweedFS accepts a write', async () => {
      await client.fetch(settings.bucketUrl, { method: 'PUT' });
      return (
        await client.fetch(`${settings.bucketUrl}/probe`, { method: 'PUT', body: PROBE_CONTENT })
      ).ok;
    });
  }

  afterAll(async () => void (await server.stop()));
  await startServer();
  return {
    settings,
    environment: {
      S3_BUCKET_URL: settings.bucketUrl,
      S3_ACCESS_KEY_ID: settings.accessKeyId,
      S3_SECRET_ACCESS_KEY: settings.secretAccessKey,
    },
    start: startServer,
    stop: () => server.stop(),
  };
}
