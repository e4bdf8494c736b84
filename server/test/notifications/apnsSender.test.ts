import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';
import { afterAll, describe, expect, it } from 'vitest';
import { createApnsSender } from '../../src/notifications/apnsSender.js';
import { buildPushMessage } from '../../src/notifications/pushMessage.js';

const ROOM_ID = '7d0c5f0e-3a55-4a53-9d0b-0a6f3d0f7b11';
const MESSAGE = buildPushMessage('reveal', { id: ROOM_ID, cap: 5, sentenceCount: 5 });
/** The mock refuses a device token that equals one of these documented reasons. */
const STATUS_BY_REASON: Record<string, number> = {
  BadDeviceToken: 400,
  DeviceTokenNotForTopic: 400,
  InvalidProviderToken: 403,
  ExpiredToken: 410,
  Unregistered: 410,
  ServiceUnavailable: 503,
};

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const certificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

const requests: { headers: IncomingHttpHeaders; body: unknown }[] = [];
const sessions: Http2Session[] = [];
const gateway = createSecureServer(
  { key: certificate.private, cert: certificate.cert },
  (request, response) => {
    void json(request).then((body) => {
      requests.push({ headers: request.headers, body });
      const reason = request.url.replace('/3/device/', '');
      const status = STATUS_BY_REASON[reason];
      response.writeHead(status ?? 200).end(status ? JSON.stringify({ reason }) : '');
    });
  },
);
gateway.on('session', (session) => sessions.push(session));
await once(gateway.listen(0, '127.0.0.1'), 'listening');
afterAll(() => {
  sessions.forEach((session) => session.destroy());
  gateway.close();
});

const sender = createApnsSender(
  {
    address: '127.0.0.1',
    port: (gateway.address() as AddressInfo).port,
    ca: [certificate.cert],
    token: {
      key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      keyId: 'KEY1234567',
      teamId: 'TEAM123456',
    },
  },
  'app.balladry',
);

const decodeSegment = (segment: string) => JSON.parse(Buffer.from(segment, 'base64url').toString());

describe('createApnsSender', () => {
  it('posts an alert for the device and the topic', async () => {
    expect(await sender.sendPush('a1b2', MESSAGE)).toBe('sent');

    expect(requests.at(-1)).toEqual({
      headers: expect.objectContaining({
        ':method': 'POST',
        ':path': '/3/device/a1b2',
        'apns-topic': 'app.balladry',
        'apns-push-type': 'alert',
        'apns-collapse-id': ROOM_ID,
      }),
      body: {
        aps: { alert: { title: MESSAGE.title, body: MESSAGE.body }, sound: 'default' },
        body: { type: 'reveal', roomId: ROOM_ID },
      },
    });
  });

  it('sets the expiration in epoch seconds', async () => {
    await sender.sendPush('a1b2', MESSAGE);

    const expirationSec = Number(requests.at(-1)!.headers['apns-expiration']);
    expect(expirationSec).toBeCloseTo(Date.now() / 1000 + MESSAGE.timeToLiveSec, -3);
  });

  it('authenticates with an ES256 provider token', async () => {
    await sender.sendPush('a1b2', MESSAGE);

    const providerToken = requests.at(-1)!.headers.authorization!.replace('bearer ', '');
    const [header = '', claims = '', signature = ''] = providerToken.split('.');
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' } as const;
    expect(decodeSegment(header)).toMatchObject({ alg: 'ES256', kid: 'KEY1234567' });
    expect(decodeSegment(claims)).toEqual({ iss: 'TEAM123456', iat: expect.any(Number) });
    expect(
      verify(
        'sha256',
        Buffer.from(`${header}.${claims}`),
        key,
        Buffer.from(signature, 'base64url'),
      ),
    ).toBe(true);
  });

  it.each(['BadDeviceToken', 'ExpiredToken', 'Unregistered'])(
    'reports %s as an invalid token',
    async (reason) => {
      expect(await sender.sendPush(reason, MESSAGE)).toBe('invalidToken');
    },
  );

  it.each(['DeviceTokenNotForTopic', 'InvalidProviderToken', 'ServiceUnavailable'])(
    'throws on %s',
    async (reason) => {
      await expect(sender.sendPush(reason, MESSAGE)).rejects.toThrow(reason);
    },
  );
});
