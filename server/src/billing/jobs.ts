import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { applyStoreReport } from './applyStoreReport.js';
import { lockBilling, lockSubscription, updateSubscription } from './subscriptionRows.js';
import { subscriptions } from './tables.js';
import { lapseSubscription } from './transitions.js';

/** How long after its expiry a subscription stays active while the store cannot be reached. */
const OUTAGE_GRACE_HOUR_COUNT = 24;

const checkSubscriptionJob: Job<{ subscriptionId: string }> = {
  name: 'checkSubscription',
  queue: 'background',
  // A failed check is scheduled again through `nextCheckAt`.
  maxAttempts: 1,
  async run({ database, receiptVerifier }, { subscriptionId }) {
    const [row] = await database
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.id, subscriptionId));
    if (!row) return;

    const { store, storeId, planId } = row;
    const report = await receiptVerifier[store].fetchReport(storeId);
    const expiresAt = min([row.expiresAt, new Date()]);
    const endedReport = { storeId, planId, expiresAt, willRenew: false };
    await applyStoreReport(database, store, report ?? endedReport);
  },
};

function enqueueDueChecks({ database }: AppContext): Promise<void> {
  const now = new Date();
  return runInTransaction(database, async (transaction) => {
    // Rows that a purchase, a merge or a deletion has locked wait for the next run.
    const dueRows = await transaction
      .select({ id: subscriptions.id })
      .from(subscriptions)
      .where(and(lte(subscriptions.nextCheckAt, now), isNotNull(subscriptions.userId)))
      .for('update', { skipLocked: true });
    for (const { id } of dueRows) {
      await updateSubscription(transaction, id, { nextCheckAt: addHours(now, 1) });
      await enqueueJob(transaction, checkSubscriptionJob, { subscriptionId: id });
    }
  });
}

/** Needs no answer from the store. A later successful check reactivates a renewed subscription. */
async function lapseOverdueSubscriptions({ database }: AppContext): Promise<void> {
  const deadline = subHours(new Date(), OUTAGE_GRACE_HOUR_COUNT);
  const overdueRows = await database
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(and(eq(subscriptions.status, 'active'), lte(subscriptions.expiresAt, deadline)));
  for (const { id } of overdueRows) {
    await runInTransaction(database, async (transaction) => {
      await lockBilling(transaction);
      const row = await lockSubscription(transaction, eq(subscriptions.id, id));
      if (row.expiresAt <= deadline) await lapseSubscription(transaction, row, row.expiresAt);
    });
  }
}

export const billingJobs: Job[] = [
  checkSubscriptionJob,
  {
    name: 'reviewSubscriptions',
    queue: 'background',
    maxAttempts: 1,
    schedule: '*/5 * * * *',
    async run(context) {
      await lapseOverdueSubscriptions(context);
      await enqueueDueChecks(context);
    },
  },
];
