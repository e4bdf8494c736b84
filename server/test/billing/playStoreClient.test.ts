import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPlayStoreClient } from '../../src/billing/playStoreClient.js';
import type { StoreClient } from '../../src/billing/storeClient.js';
import { decodeClaims, listenOnLoopback } from './support/loopback.js';

const EXPIRY_TIME = '2099-01-01T00:00:00.000Z';
const API_PATH = '/androidpublisher.googleapis.com/androidpublisher/v3';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const account = {
  project_id: 'balladry',
  client_email: 'billing@balladry.example',
  private_key: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
};

let client: StoreClient;
let purchase: Record<string, unknown>;
let statuses: { token: number; api: number };
let assertions: string[];
let requests: { token: string; authorization?: string }[];

const origin = await listenOnLoopback(
  express()
    .post('/oauth2.googleapis.com/token', express.urlencoded(), (request, response) => {
      assertions.push(request.body.assertion);
      const grant = { access_token: 'access-token', token_type: 'Bearer', expires_in: 3600 };
      response
        .status(statuses.token)
        .json(statuses.token === 200 ? grant : { error: 'invalid_grant' });
    })
    .get(
      `${API_PATH}/applications/app.balladry/purchases/subscriptionsv2/tokens/:token`,
      ({ params, headers }, response) => {
        requests.push({ token: params.token, authorization: headers.authorization });
        const error = { code: statuses.api, message: 'Refused' };
        response.status(statuses.api).json(statuses.api === 200 ? purchase : { error });
      },
    ),
);

/** Sends every request to the mock, with its intended host as the first path segment. */
const fetchFromMock: typeof fetch = (url, options) =>
  fetch(String(url).replace('https:/', origin), options);

beforeEach(() => {
  client = createPlayStoreClient(account, 'app.balladry', fetchFromMock);
  statuses = { token: 200, api: 200 };
  assertions = [];
  requests = [];
  purchase = {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [
      {
        productId: 'balladry_pro_yearly',
        expiryTime: EXPIRY_TIME,
        autoRenewingPlan: { autoRenewEnabled: true },
      },
    ],
  };
});

describe('createPlayStoreClient', () => {
  it('reports an active subscription under its purchase token', async () => {
    expect(await client.verifyReceipt('abc.AO-J1_x')).toEqual({
      storeId: 'abc.AO-J1_x',
      planId: 'balladry_pro_yearly',
      expiresAt: new Date(EXPIRY_TIME),
      willRenew: true,
    });
  });

  it('authenticates with the publisher scope', async () => {
    await client.verifyReceipt('token');

    expect(decodeClaims(assertions[0]!).scope).toBe(
      'https://www.googleapis.com/auth/androidpublisher',
    );
    expect(requests).toEqual([{ token: 'token', authorization: 'Bearer access-token' }]);
  });

  it.each([
    ['CANCELED', true],
    ['IN_GRACE_PERIOD', true],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('reports state %s with access %s', async (state, hasAccess) => {
    purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;

    const report = await client.fetchReport('token');

    expect(report!.expiresAt > new Date()).toBe(hasAccess);
  });

  it('names the token that a plan change replaces', async () => {
    purchase.linkedPurchaseToken = 'previous';

    expect((await client.verifyReceipt('token'))!.replacedStoreId).toBe('previous');
  });

  it('returns null while the first payment is pending', async () => {
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
    purchase.lineItems = [{ productId: 'balladry_pro_yearly' }];

    expect(await client.verifyReceipt('token')).toBeNull();
  });

  it.each(['dev:balladry_pro_monthly:9999999999999:id', '..', 'a/b'])(
    'refuses the receipt %s without a request',
    async (receipt) => {
      expect(await client.verifyReceipt(receipt)).toBeNull();
      expect(assertions).toEqual([]);
    },
  );

  it.each([400, 404, 410])('returns null on status %i', async (status) => {
    statuses.api = status;

    expect(await client.verifyReceipt('token')).toBeNull();
  });

  it.each([403, 503])('throws on status %i', async (status) => {
    statuses.api = status;

    await expect(client.verifyReceipt('token')).rejects.toThrow('Refused');
  });

  it('throws when the credentials are refused', async () => {
    statuses.token = 400;

    await expect(client.verifyReceipt('token')).rejects.toThrow('invalid_grant');
  });
});
