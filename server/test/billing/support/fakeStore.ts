import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { StoreReport } from '../../../src/billing/storeClient.js';
import { setUpAccountServer } from '../../support/accounts.js';
import type { TestUser } from '../../support/apiClient.js';

/** A store whose receipts are its subscriptions' ids. */
function createFakeStore() {
  const reports = new Map<string, StoreReport>();
  const store = {
    reports,
    isReachable: true,
    /** Returns the receipt. */
    sellSubscription(overrides: Partial<StoreReport> = {}) {
      const storeId = randomUUID();
      const expiresAt = addHours(new Date(), 30 * 24);
      const planId = 'balladry_pro_monthly';
      reports.set(storeId, { storeId, planId, expiresAt, willRenew: true, ...overrides });
      return storeId;
    },
    setExpiry(receipt: string, daysFromNow: number) {
      reports.get(receipt)!.expiresAt = addHours(new Date(), daysFromNow * 24);
    },
    async fetchReport(storeId: string) {
      if (!store.isReachable) throw new Error('Store outage');
      return reports.get(storeId) ?? null;
    },
  };
  return store;
}

export function redeemReceipt(user: TestUser, receipt: string, canTransfer = true) {
  return user.post('/billing/receipts', { store: 'playStore', receipt, canTransfer });
}

export async function getUser(user: TestUser) {
  return (await user.get('/me').expect(200)).body;
}

export async function setUpBillingServer() {
  const store = createFakeStore();
  const client = { verifyReceipt: store.fetchReport, fetchReport: store.fetchReport };
  const receiptVerifier = { appStore: client, playStore: client };
  const server = await setUpAccountServer({ services: { receiptVerifier } });

  async function reviewSubscriptions() {
    await server.jobs.runScheduled('reviewSubscriptions');
    await server.jobs.runDue('checkSubscription');
  }

  /** Simulates the passage of time by moving every stored billing time into the past. */
  async function advanceDays(dayCount: number) {
    const shiftColumns = (...columns: string[]) =>
      columns.map((column) => `${column} = ${column} - interval '${dayCount * 24} hours'`).join();
    await server.query(`
      update users set ${shiftColumns('credits_anchor_at', 'credits_reset_at')};
      update subscriptions set ${shiftColumns('expires_at', 'next_check_at', 'allowance_ends_at')}`);
    for (const report of store.reports.values()) {
      report.expiresAt = addHours(report.expiresAt, -dayCount * 24);
    }
  }

  return { ...server, store, reviewSubscriptions, advanceDays };
}
