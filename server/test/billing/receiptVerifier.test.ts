import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createFakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { createReceiptVerifier } from '../../src/billing/receiptVerifier.js';
import { parseConfig } from '../../src/config.js';
import { createAppleSigner } from './support/appleSigner.js';

const DEV_RECEIPT = 'dev:balladry_pro_monthly:4070908800000:id';

const createVerifier = (environment: Record<string, string> = {}) =>
  createReceiptVerifier(
    parseConfig({
      DATABASE_URL: 'postgres://localhost/balladry_unused',
      PUBLIC_URL: 'https://balladry.example',
      MEDIA_DIRECTORY: 'unused',
      ...environment,
    }),
  );

describe('createReceiptVerifier', () => {
  it.each(['appStore', 'playStore'] as const)('refuses %s without credentials', async (store) => {
    await expect(createVerifier()[store].verifyReceipt(DEV_RECEIPT)).rejects.toMatchObject({
      code: 'BILLING_UNAVAILABLE',
      message: `The server has no credentials for store ${store}`,
    });
  });

  it('refuses the dev receipt with credentials', async () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const { appStore } = createVerifier({
      APP_STORE_PRIVATE_KEY: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
      APP_STORE_KEY_ID: 'KEY',
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_APPLE_ID: '1',
      APP_STORE_ROOT_CERTIFICATE: (await createAppleSigner()).rootCertificate,
    });

    expect(await appStore.verifyReceipt(DEV_RECEIPT)).toBeNull();
  });

  it('rejects incomplete App Store credentials', () => {
    expect(() => createVerifier({ APP_STORE_KEY_ID: 'KEY' })).toThrow('must be set together');
  });

  it('rejects a malformed root certificate', () => {
    expect(() => createVerifier({ APP_STORE_ROOT_CERTIFICATE: 'text' })).toThrow('PEM format');
  });
});

describe('createFakeReceiptVerifier', () => {
  it('reads the plan and the expiry from the dev receipt', async () => {
    expect(await createFakeReceiptVerifier().appStore.verifyReceipt(DEV_RECEIPT)).toMatchObject({
      planId: 'balladry_pro_monthly',
      expiresAt: new Date('2099-01-01T00:00:00Z'),
    });
  });
});
