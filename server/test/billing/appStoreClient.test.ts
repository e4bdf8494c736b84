import { generateKeyPairSync } from 'node:crypto';
import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import express from 'express';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAppStoreClient } from '../../src/billing/appStoreClient.js';
import { createAppleSigner } from './support/appleSigner.js';
import { decodeClaims, listenOnLoopback } from './support/loopback.js';

const DAY_MS = 86_400_000;
const TRANSACTION = {
  transactionId: '2002',
  originalTransactionId: '1001',
  bundleId: 'app.balladry',
  productId: 'balladry_pro_monthly',
  expiresDate: Date.now() + 30 * DAY_MS,
  environment: 'Production',
  signedDate: Date.now(),
};

const { rootCertificate, signPayload } = await createAppleSigner();
const receipt = signPayload(TRANSACTION);
let subscription: { status: Status; transaction?: object; renewal?: object };
let failure: { status: number; errorCode?: number } | undefined;
let requests: { environment: string; id: string; authorization: string }[];

const origin = await listenOnLoopback(
  express().get('/:environment/inApps/v1/subscriptions/:id', (request, response) => {
    const { environment, id } = request.params;
    requests.push({ environment, id, authorization: request.headers.authorization! });
    if (failure) return void response.status(failure.status).json({ errorCode: failure.errorCode });

    const { status, transaction, renewal } = subscription;
    const item = {
      originalTransactionId: id,
      status,
      signedTransactionInfo: signPayload({ ...TRANSACTION, environment, ...transaction }),
      signedRenewalInfo: signPayload({ environment, autoRenewStatus: 1, ...renewal }),
    };
    response.json({
      environment,
      bundleId: 'app.balladry',
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [item] }],
    });
  }),
);

type FetchRequest = AppStoreServerAPIClient['makeFetchRequest'];

/** Sends every request to the mock, with its environment as the first path segment. */
class LoopbackApiClient extends AppStoreServerAPIClient {
  private readonly mockUrl: string;

  constructor(...parameters: ConstructorParameters<typeof AppStoreServerAPIClient>) {
    super(...parameters);
    this.mockUrl = `${origin}/${parameters[4]}`;
  }

  protected override makeFetchRequest(...[path, , method, , headers]: Parameters<FetchRequest>) {
    return fetch(this.mockUrl + path, { method, headers }) as unknown as ReturnType<FetchRequest>;
  }
}

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const client = createAppStoreClient(
  {
    privateKey: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    keyId: 'KEY',
    issuerId: 'issuer',
    appleId: 1,
    bundleId: 'app.balladry',
    rootCertificate,
  },
  LoopbackApiClient,
);

beforeEach(() => {
  subscription = { status: Status.ACTIVE };
  failure = undefined;
  requests = [];
});

describe('createAppStoreClient', () => {
  it('reports an active subscription under its original transaction id', async () => {
    expect(await client.verifyReceipt(receipt)).toEqual({
      storeId: 'Production:1001',
      planId: 'balladry_pro_monthly',
      expiresAt: new Date(TRANSACTION.expiresDate),
      willRenew: true,
    });
  });

  it("authenticates with the issuer's token", async () => {
    await client.fetchReport('Production:1001');

    expect(decodeClaims(requests[0]!.authorization)).toMatchObject({
      iss: 'issuer',
      bid: 'app.balladry',
      aud: 'appstoreconnect-v1',
    });
  });

  it('sends a sandbox receipt to the sandbox only', async () => {
    await client.verifyReceipt(signPayload({ ...TRANSACTION, environment: 'Sandbox' }));

    expect(requests).toMatchObject([{ environment: 'Sandbox', id: '1001' }]);
  });

  it('ends access after a refund, whatever the receipt says', async () => {
    subscription.status = Status.REVOKED;

    const report = await client.verifyReceipt(receipt);

    expect(report!.expiresAt.getTime()).toBeLessThanOrEqual(Date.now());
  });

  it('extends access through the billing grace period', async () => {
    const gracePeriodExpiresDate = Date.now() + 5 * DAY_MS;
    subscription = {
      status: Status.BILLING_GRACE_PERIOD,
      transaction: { expiresDate: Date.now() - DAY_MS },
      renewal: { gracePeriodExpiresDate },
    };

    expect((await client.verifyReceipt(receipt))!.expiresAt.getTime()).toBe(gracePeriodExpiresDate);
  });

  it('reports that renewal is off', async () => {
    subscription.renewal = { autoRenewStatus: 0 };

    expect((await client.verifyReceipt(receipt))!.willRenew).toBe(false);
  });

  it.each([
    ['a bare transaction id', async () => '1001'],
    ['the dev receipt', async () => 'dev:balladry_pro_monthly:9999999999999:id'],
    ["another app's receipt", async () => signPayload({ ...TRANSACTION, bundleId: 'app.other' })],
    ['an Xcode test receipt', async () => signPayload({ ...TRANSACTION, environment: 'Xcode' })],
    ['another root certificate', async () => (await createAppleSigner()).signPayload(TRANSACTION)],
  ])('refuses %s without a request', async (_name, createReceipt) => {
    expect(await client.verifyReceipt(await createReceipt())).toBeNull();
    expect(requests).toEqual([]);
  });

  it('returns null for a transaction that the store does not know', async () => {
    failure = { status: 404, errorCode: 4_040_010 };

    expect(await client.verifyReceipt(receipt)).toBeNull();
  });

  it.each([401, 429, 500])('throws on status %i', async (status) => {
    failure = { status };

    await expect(client.verifyReceipt(receipt)).rejects.toMatchObject({ httpStatusCode: status });
  });
});
