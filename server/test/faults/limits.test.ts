import { once } from 'node:events';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { EVENT_CHANNEL } from '../../src/realtime/eventPublisher.js';
import { createTestUser } from '../support/apiClient.js';
import { openSocket } from '../support/socket.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { createDeployment } from './support/deployment.js';
import { setUpPostgresCluster } from './support/postgresCluster.js';

const cluster = await setUpPostgresCluster();
const environment = {
  MEDIA_DIRECTORY: await createTemporaryDirectory(),
  SERVER_ROLE: 'api',
  NODE_OPTIONS: '--max-old-space-size=256',
};

async function startCappedServer() {
  const deployment = await createDeployment(cluster.url, environment);
  const server = await deployment.startServer();
  return { deployment, server, user: await createTestUser(server.url) };
}

/** A small PNG whose header declares 30,000 × 30,000 pixels. */
async function createOversizePng() {
  const png = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('with a 256 MB heap', () => {
  it('refuses a 50 MB JSON body', async () => {
    const { user } = await startCappedServer();

    await user.post('/rooms', { seedText: 'a'.repeat(50_000_000) }).expect(413);
  });

  it('refuses an image of 900 megapixels', async () => {
    const { user } = await startCappedServer();

    const { body } = await user
      .post('/media')
      .attach('file', await createOversizePng(), 'photo.png');

    expect(body.code).toBe('PHOTO_TOO_MANY_PIXELS');
  });

  it('closes a socket that sends a 50 MB frame and keeps serving', async () => {
    const { server, user } = await startCappedServer();
    const { socket } = await openSocket(server, user);

    socket.on('error', () => {}).send(Buffer.alloc(50_000_000));
    await new Promise((resolve) => socket.on('close', resolve));

    await user.get('/me').expect(200);
  });

  it('drops a socket that never reads', async () => {
    const { deployment, server, user } = await startCappedServer();
    const observer = await createTestUser(server.url);
    const stalled = await openSocket(server, user);
    const { waitForEvent } = await openSocket(server, observer);
    stalled.socket.pause();

    // Padded events fill the kernel's buffers, which hold several megabytes, in few messages.
    const eventCount = 5000;
    const notifyUser = (userId: string, count: number) =>
      deployment.query(
        'select pg_notify($1, replace($2, $3, number::text)) from generate_series(1, $4) number',
        [
          EVENT_CHANNEL,
          JSON.stringify({
            userIds: [userId],
            event: { type: 'reveal.updated', roomId: '#'.padEnd(7000) },
          }),
          '#',
          count,
        ],
      );
    await notifyUser(user.id, eventCount);
    await notifyUser(observer.id, 1);
    await waitForEvent({ type: 'reveal.updated' });
    stalled.socket.resume();

    await once(stalled.socket, 'close');
    expect(stalled.events.length).toBeLessThan(eventCount);
  });
});
