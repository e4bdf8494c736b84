import { generateKeyPairSync } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { createApnsSender } from '../../src/notifications/apnsSender.js';
import { createFcmSender } from '../../src/notifications/fcmSender.js';
import { createPushGateway } from '../../src/notifications/pushGateway.js';
import { buildPushMessage } from '../../src/notifications/pushMessage.js';

vi.mock('../../src/notifications/apnsSender.js', () => ({
  createApnsSender: vi.fn(() => ({ sendPush: async () => 'sent' })),
}));
vi.mock('../../src/notifications/fcmSender.js', () => ({
  createFcmSender: vi.fn(() => ({ sendPush: async () => 'sent' })),
}));

const MESSAGE = buildPushMessage('reveal', { id: 'room', cap: 5, sentenceCount: 5 });
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const key = String(privateKey.export({ type: 'pkcs8', format: 'pem' }));
const APNS_ENVIRONMENT = { APNS_PRIVATE_KEY: key, APNS_KEY_ID: 'KEY', APNS_TEAM_ID: 'TEAM' };

const createGateway = (environment: Record<string, string> = {}) =>
  createPushGateway(
    parseConfig({
      DATABASE_URL: 'postgres://localhost/balladry',
      PUBLIC_URL: 'https://balladry.example',
      MEDIA_DIRECTORY: 'media',
      ...environment,
    }),
  );

beforeEach(() => vi.clearAllMocks());

describe('createPushGateway', () => {
  it.each(['ios', 'android'] as const)(
    'creates no %s client without credentials',
    async (platform) => {
      const result = await createGateway().sendPush({ platform, token: 'phone' }, MESSAGE);

      expect(result).toBe('notConfigured');
      expect(createApnsSender).not.toHaveBeenCalled();
      expect(createFcmSender).not.toHaveBeenCalled();
    },
  );

  it('creates one production APNs client for iOS devices', async () => {
    const gateway = createGateway(APNS_ENVIRONMENT);

    await gateway.sendPush({ platform: 'ios', token: 'phone' }, MESSAGE);
    await gateway.sendPush({ platform: 'ios', token: 'tablet' }, MESSAGE);

    expect(createApnsSender).toHaveBeenCalledExactlyOnceWith(
      { token: { key, keyId: 'KEY', teamId: 'TEAM' }, production: true },
      'app.balladry',
    );
  });

  it('reads a key that is written on one line with escaped line breaks', async () => {
    const gateway = createGateway({
      ...APNS_ENVIRONMENT,
      APNS_PRIVATE_KEY: key.replaceAll('\n', '\\n'),
    });

    await gateway.sendPush({ platform: 'ios', token: 'phone' }, MESSAGE);

    expect(vi.mocked(createApnsSender).mock.lastCall![0].token).toMatchObject({ key });
  });

  it('creates the FCM client for an Android device', async () => {
    const account = {
      project_id: 'balladry',
      client_email: 'push@balladry.example',
      private_key: key,
    };
    const gateway = createGateway({ FCM_SERVICE_ACCOUNT: JSON.stringify(account) });

    await gateway.sendPush({ platform: 'android', token: 'phone' }, MESSAGE);

    expect(createFcmSender).toHaveBeenCalledExactlyOnceWith(account);
  });

  it.each([
    [{ APNS_KEY_ID: 'KEY' }, 'must be set together'],
    [
      { ...APNS_ENVIRONMENT, APNS_PRIVATE_KEY: 'key.p8' },
      'APNS_PRIVATE_KEY: Expected a private key',
    ],
    [{ FCM_SERVICE_ACCOUNT: 'account.json' }, 'FCM_SERVICE_ACCOUNT: Expected the JSON'],
  ])('refuses invalid configuration %#', (environment, expectedMessage) => {
    expect(() => createGateway(environment)).toThrow(expectedMessage);
  });
});
