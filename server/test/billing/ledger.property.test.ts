import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { TestUser } from '../support/apiClient.js';
import { createRevealedStory } from '../support/game.js';
import { getUser, redeemReceipt, setUpBillingServer } from './support/fakeStore.js';

const server = await setUpBillingServer();
const { store } = server;

interface Scenario {
  roomId: string;
  receipt: string;
}

const spendCredits =
  (kind: string) =>
  (user: TestUser, { roomId }: Scenario) =>
    user.post('/credits/spend', { roomId, kind, style: 'jazz' });

/** Remix jobs fail in this test, and illustration jobs succeed. */
const CONCURRENT_ACTIONS = {
  spendOnFailure: spendCredits('remix'),
  spendOnSuccess: spendCredits('illustration'),
  redeemReceipt: (user: TestUser, { receipt }: Scenario) => redeemReceipt(user, receipt),
  runJobs: () => server.jobs.drain(),
  reviewSubscriptions: () => server.reviewSubscriptions(),
};

/** One of these precedes each batch of actions. */
const EVENTS = {
  none: async () => {},
  reset: async ({ receipt }: Scenario) => {
    await server.advanceDays(32);
    store.setExpiry(receipt, 30);
  },
  renewal: async ({ receipt }: Scenario) => store.setExpiry(receipt, 30),
  lapse: async ({ receipt }: Scenario) => {
    store.setExpiry(receipt, -0.001);
    await server.query('update subscriptions set next_check_at = to_timestamp(0)');
    await server.reviewSubscriptions();
  },
};

const createKeyArbitrary = <Key extends string>(record: Record<Key, unknown>) =>
  fc.constantFrom(...(Object.keys(record) as Key[]));

const stepsArbitrary = fc.array(
  fc.record({
    event: createKeyArbitrary(EVENTS),
    actions: fc.array(
      fc.record({ name: createKeyArbitrary(CONCURRENT_ACTIONS), userIndex: fc.nat(1) }),
      { minLength: 2, maxLength: 6 },
    ),
  }),
  { minLength: 6, maxLength: 12 },
);

async function expectConsistentAccounts() {
  const rows = await server.query(`select credits, pro,
    (select sum(delta)::int from credit_ledger where user_id = users.id) as "ledgerSum" from users`);
  for (const { credits, ledgerSum } of rows) expect(ledgerSum).toBe(credits);
  expect(rows.filter(({ pro }) => pro).length).toBeLessThanOrEqual(1);
}

it('keeps the ledger equal to the balance across spends, failures, resets, upgrades and lapses', async () => {
  const { room, creator, writer } = await createRevealedStory(server);
  const users = [creator, writer];
  const scenario = { roomId: room.id, receipt: store.sellSubscription() };
  server.generator.generateSong.mockRejectedValue(new Error('Remix failure'));

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      for (const { event, actions } of steps) {
        await EVENTS[event](scenario);
        const responses = await Promise.all(
          actions.map(({ name, userIndex }) =>
            CONCURRENT_ACTIONS[name](users[userIndex]!, scenario),
          ),
        );
        for (const response of responses) expect(response?.status ?? 200).toBeLessThan(500);
        await expectConsistentAccounts();
      }
    }),
    { seed: 20_270_111, numRuns: 15, endOnFailure: true },
  );

  const reasons = await server.query('select distinct reason::text from credit_ledger order by 1');
  expect(reasons.map(({ reason }) => reason)).toEqual([
    'illustration',
    'monthly',
    'refund',
    'remix',
  ]);
});

const transfersArbitrary = fc.array(
  fc.record({ action: fc.constantFrom('restore', 'delete', 'lapse'), userIndex: fc.nat(2) }),
  { minLength: 4, maxLength: 10 },
);

it('never refills credits across restores, deletions and lapses within a month', async () => {
  const { room, creator } = await createRevealedStory(server);
  const scenario = { roomId: room.id, receipt: store.sellSubscription() };
  await redeemReceipt(creator, scenario.receipt);
  await spendCredits('video')(creator, scenario).expect(202);
  const users = [creator, await server.createUser(), await server.createUser()];

  await fc.assert(
    fc.asyncProperty(transfersArbitrary, async (steps) => {
      for (const { action, userIndex } of steps) {
        if (action === 'lapse') await EVENTS.lapse(scenario);
        if (action === 'delete') {
          await users[userIndex]!.delete('/me').expect(204);
          users[userIndex] = await server.createUser();
        }
        if (action === 'restore') {
          await EVENTS.renewal(scenario);
          await redeemReceipt(users[userIndex]!, scenario.receipt).expect(200);
          expect(await getUser(users[userIndex]!)).toMatchObject({ pro: true, credits: 230 });
        }
        await expectConsistentAccounts();
      }
    }),
    { seed: 20_270_111, numRuns: 15, endOnFailure: true },
  );
});
