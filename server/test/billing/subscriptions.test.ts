import { beforeEach, describe, expect, it } from 'vitest';
import { addLedgerEntry, lockCreditAccount } from '../../src/credits/ledger.js';
import { runInTransaction } from '../../src/db/database.js';
import type { TestUser } from '../support/apiClient.js';
import { getUser, redeemReceipt, setUpBillingServer } from './support/fakeStore.js';

const server = await setUpBillingServer();
const { store, advanceDays, reviewSubscriptions } = server;
let subscriber: TestUser;
let otherUser: TestUser;
let receipt: string;

function debitCredits({ id: userId }: TestUser, amount: number) {
  return runInTransaction(server.context.database, async (transaction) => {
    await lockCreditAccount(transaction, userId);
    await addLedgerEntry(transaction, { userId, delta: -amount, reason: 'video' });
  });
}

// The subscriber has 50 of this month's 250 credits left.
beforeEach(async () => {
  await server.query('delete from subscriptions');
  store.isReachable = true;
  [subscriber, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  receipt = store.sellSubscription();
  await redeemReceipt(subscriber, receipt).expect(200);
  await debitCredits(subscriber, 200);
});

describe('a purchase', () => {
  it('makes the user Pro with 250 credits', async () => {
    const { body } = await redeemReceipt(otherUser, store.sellSubscription()).expect(200);

    expect(body).toMatchObject({ pro: true, credits: 250 });
  });

  it('starts a new credit month', async () => {
    await advanceDays(25);

    const { body } = await redeemReceipt(otherUser, store.sellSubscription());

    expect(Date.parse(body.creditsResetAt) - Date.now()).toBeGreaterThan(27 * 24 * 3_600_000);
  });

  it('is listed with its plan and renewal', async () => {
    const expiresAt = store.reports.get(receipt)!.expiresAt.toISOString();

    expect((await subscriber.get('/me/subscriptions')).body.items).toEqual([
      { store: 'playStore', planId: 'balladry_pro_monthly', expiresAt, willRenew: true },
    ]);
  });

  it.each([
    ['an unknown receipt', () => 'unknown'],
    ['another product', () => store.sellSubscription({ planId: 'other_product' })],
    ['an expired subscription', () => store.sellSubscription({ expiresAt: new Date(0) })],
  ])('is refused for %s', async (_name, createReceipt) => {
    const { body } = await redeemReceipt(otherUser, createReceipt()).expect(422);

    expect(body.code).toBe('RECEIPT_INVALID');
    expect(await getUser(otherUser)).toMatchObject({ pro: false, credits: 25 });
  });

  it('is refused as unavailable during a store outage', async () => {
    store.isReachable = false;

    const { body } = await redeemReceipt(otherUser, store.sellSubscription()).expect(503);

    expect(body.code).toBe('BILLING_UNAVAILABLE');
  });

  it('does not refill credits when replayed', async () => {
    expect((await redeemReceipt(subscriber, receipt)).body.credits).toBe(50);
  });

  it('makes one of several concurrent claimants Pro', async () => {
    const users = await Promise.all(Array.from({ length: 6 }, server.createUser));
    const newReceipt = store.sellSubscription();

    await Promise.all(users.map((user) => redeemReceipt(user, newReceipt).expect(200)));

    const proUsers = (await Promise.all(users.map(getUser))).filter(({ pro }) => pro);
    expect(proUsers).toMatchObject([{ credits: 250 }]);
  });
});

describe('a restore on another account', () => {
  it('moves Pro, the balance and the reset date', async () => {
    const { creditsResetAt } = await getUser(subscriber);

    const { body } = await redeemReceipt(otherUser, receipt);

    expect(body).toMatchObject({ pro: true, credits: 50, creditsResetAt });
    expect(await getUser(subscriber)).toMatchObject({ pro: false, credits: 0 });
  });

  it('moves nothing without canTransfer', async () => {
    const { body } = await redeemReceipt(otherUser, receipt, false).expect(200);

    expect(body.pro).toBe(false);
    expect(await getUser(subscriber)).toMatchObject({ pro: true, credits: 50 });
  });

  it('does not add to the balance of a Pro account', async () => {
    await redeemReceipt(otherUser, store.sellSubscription());

    expect((await redeemReceipt(otherUser, receipt)).body.credits).toBe(250);
  });

  it("recovers a deleted account's balance and reset date", async () => {
    const { creditsResetAt } = await getUser(subscriber);
    await subscriber.delete('/me').expect(204);

    const { body } = await redeemReceipt(otherUser, receipt);

    expect(body).toMatchObject({ pro: true, credits: 50, creditsResetAt });
  });

  it("grants a new allowance once the deleted account's month is over", async () => {
    await subscriber.delete('/me').expect(204);
    await advanceDays(32);
    store.setExpiry(receipt, 28);

    expect((await redeemReceipt(otherUser, receipt)).body.credits).toBe(250);
  });
});

describe('a sign-in', () => {
  it("moves the guest's subscription and balance to the account", async () => {
    await server.signIn(otherUser, 'ada@example.com');

    const account = await server.signIn(subscriber, 'ada@example.com');

    expect(await getUser(account)).toMatchObject({ id: otherUser.id, pro: true, credits: 50 });
    expect((await account.get('/me/subscriptions')).body.items).toHaveLength(1);
  });
});

describe('a plan change on Google Play', () => {
  it('keeps the balance', async () => {
    const newReceipt = store.sellSubscription({ replacedStoreId: receipt });

    expect((await redeemReceipt(subscriber, newReceipt)).body.credits).toBe(50);
  });

  it('does not refill credits when an intermediate token was never sent', async () => {
    const unsentReceipt = store.sellSubscription({ replacedStoreId: receipt });
    const newReceipt = store.sellSubscription({ replacedStoreId: unsentReceipt });

    expect((await redeemReceipt(otherUser, newReceipt)).body.credits).toBe(50);
  });

  it('invalidates the previous token', async () => {
    await redeemReceipt(subscriber, store.sellSubscription({ replacedStoreId: receipt }));

    await redeemReceipt(otherUser, receipt).expect(422);
  });
});

describe('the scheduled review', () => {
  async function refundSubscription() {
    store.setExpiry(receipt, 0);
    await advanceDays(1);
    await reviewSubscriptions();
  }

  it('keeps a renewed subscriber Pro', async () => {
    await advanceDays(30);
    store.setExpiry(receipt, 30);

    await reviewSubscriptions();
    await advanceDays(2);

    expect(await getUser(subscriber)).toMatchObject({ pro: true, credits: 250 });
  });

  it('ends Pro within a day of a refund and leaves the balance', async () => {
    await refundSubscription();

    expect(await getUser(subscriber)).toMatchObject({ pro: false, credits: 50 });
  });

  it('grants the free allowance at a reset after the expiry', async () => {
    store.setExpiry(receipt, 20);
    await advanceDays(32);

    await reviewSubscriptions();

    expect(await getUser(subscriber)).toMatchObject({ pro: false, credits: 25 });
  });

  it('ends Pro when the store no longer knows the subscription', async () => {
    store.reports.delete(receipt);
    await advanceDays(1);

    await reviewSubscriptions();

    expect((await getUser(subscriber)).pro).toBe(false);
  });

  it('keeps Pro through a short outage at the renewal', async () => {
    store.isReachable = false;
    await advanceDays(30.5);

    await reviewSubscriptions();

    expect((await getUser(subscriber)).pro).toBe(true);
  });

  it('ends Pro a day after the expiry if the store stays unreachable', async () => {
    store.isReachable = false;
    await advanceDays(31.5);

    await reviewSubscriptions();

    expect((await getUser(subscriber)).pro).toBe(false);
  });

  it('reactivates a subscription whose payment recovers', async () => {
    await advanceDays(33);
    await reviewSubscriptions();
    await advanceDays(1);
    store.setExpiry(receipt, 30);

    await reviewSubscriptions();

    expect(await getUser(subscriber)).toMatchObject({ pro: true, credits: 250 });
  });

  it('does not refill credits at a reactivation in the same credit month', async () => {
    await refundSubscription();
    store.setExpiry(receipt, 20);

    const { body } = await redeemReceipt(subscriber, receipt);

    expect(body).toMatchObject({ pro: true, credits: 50 });
  });

  it('keeps Pro while a second subscription is active', async () => {
    await redeemReceipt(subscriber, store.sellSubscription());

    await refundSubscription();

    expect((await getUser(subscriber)).pro).toBe(true);
  });
});
