import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createFcmSender } from '../../src/notifications/fcmSender.js';
import { buildPushMessage, type PushSender } from '../../src/notifications/pushMessage.js';

const ROOM_ID = '7d0c5f0e-3a55-4a53-9d0b-0a6f3d0f7b11';
const MESSAGE = buildPushMessage('turn', { id: ROOM_ID, cap: 5, sentenceCount: 2 });

const buildFcmError = (code: number, errorCode: string) => ({
  code,
  details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
});
/** The documented error bodies, by the registration token that makes the mock send them. */
const ERRORS_BY_TOKEN: Record<string, { code: number; details: object[] }> = {
  unregistered: buildFcmError(404, 'UNREGISTERED'),
  malformed: buildFcmError(400, 'INVALID_ARGUMENT'),
  otherProject: buildFcmError(403, 'SENDER_ID_MISMATCH'),
  unavailable: buildFcmError(503, 'UNAVAILABLE'),
  badMessage: {
    code: 400,
    details: [{ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [] }],
  },
};

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const account = {
  project_id: 'balladry',
  client_email: 'push@balladry.example',
  private_key: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
};

let assertions: string[];
let sends: { authorization?: string; body: unknown }[];
let sender: PushSender;

const gateway = express()
  .post('/oauth2.googleapis.com/token', express.urlencoded(), (request, response) => {
    assertions.push(request.body.assertion);
    response.json({ access_token: 'access-token', token_type: 'Bearer', expires_in: 3600 });
  })
  .post(
    '/fcm.googleapis.com/v1/projects/balladry/messages\\:send',
    express.json(),
    (request, response) => {
      sends.push({ authorization: request.headers.authorization, body: request.body });
      const error = ERRORS_BY_TOKEN[request.body.message.token];
      if (error) response.status(error.code).json({ error: { ...error, message: 'Refused' } });
      else response.json({ name: 'projects/balladry/messages/1' });
    },
  )
  .listen(0, '127.0.0.1');
await once(gateway, 'listening');
afterAll(() => void gateway.close());

/** Sends every request to the mock, with its intended host as the first path segment. */
const fetchFromMock: typeof fetch = (url, options) => {
  const { host, pathname } = new URL(String(url));
  return fetch(
    `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/${host}${pathname}`,
    options,
  );
};

beforeEach(() => {
  assertions = [];
  sends = [];
  sender = createFcmSender(account, fetchFromMock);
});

describe('createFcmSender', () => {
  it('posts a notification message with an access token', async () => {
    expect(await sender.sendPush('phone', MESSAGE)).toBe('sent');

    const message = {
      token: 'phone',
      notification: { title: MESSAGE.title, body: MESSAGE.body },
      data: { type: 'turn', roomId: ROOM_ID },
      android: {
        priority: 'HIGH',
        ttl: '86400s',
        notification: { channel_id: 'turn', tag: ROOM_ID },
      },
    };
    expect(sends).toEqual([{ authorization: 'Bearer access-token', body: { message } }]);
  });

  it('requests the messaging scope with a signed assertion', async () => {
    await sender.sendPush('phone', MESSAGE);

    const [header, claims = '', signature = ''] = assertions[0]!.split('.');
    expect(JSON.parse(Buffer.from(claims, 'base64url').toString())).toMatchObject({
      iss: account.client_email,
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
    expect(
      verify(
        'sha256',
        Buffer.from(`${header}.${claims}`),
        publicKey,
        Buffer.from(signature, 'base64url'),
      ),
    ).toBe(true);
  });

  it('reuses the access token', async () => {
    await sender.sendPush('phone', MESSAGE);
    await sender.sendPush('tablet', MESSAGE);

    expect(assertions).toHaveLength(1);
  });

  it.each(['unregistered', 'malformed'])('reports the %s token as invalid', async (token) => {
    expect(await sender.sendPush(token, MESSAGE)).toBe('invalidToken');
  });

  it.each(['otherProject', 'unavailable', 'badMessage'])(
    'throws on the %s error',
    async (token) => {
      await expect(sender.sendPush(token, MESSAGE)).rejects.toThrow('Refused');
    },
  );
});
