import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { getSingleRow, type Executor } from '../db/database.js';
import { users } from '../users/tables.js';
import type { StoreReport } from './storeClient.js';
import { subscriptions, type Store, type SubscriptionRow } from './tables.js';

const BILLING_ADVISORY_LOCK_CLASS = 3;

export function hasStoreId(store: Store, storeId: string): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.storeId, storeId));
}

export async function isKnownSubscription(
  executor: Executor,
  store: Store,
  storeId: string,
): Promise<boolean> {
  return (await executor.$count(subscriptions, hasStoreId(store, storeId))) > 0;
}

/** Runs subscription changes one at a time. They are rare, and no store request is made inside. */
export async function lockBilling(transaction: Executor): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${BILLING_ADVISORY_LOCK_CLASS}, 0)`);
}

/** Locks the owner and `claimantId` first, in the order that merging and deletion use. */
export async function lockSubscription(
  transaction: Executor,
  condition: SQL | undefined,
  claimantId?: string,
): Promise<SubscriptionRow> {
  const { userId } = getSingleRow(await transaction.select().from(subscriptions).where(condition));
  const userIds = [userId, claimantId].filter((id) => typeof id === 'string');
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
  return getSingleRow(
    await transaction.select().from(subscriptions).where(condition).for('update'),
  );
}

/** A new row starts lapsed and without an owner. One that continues another takes over its row. */
export async function insertMissingSubscription(
  transaction: Executor,
  store: Store,
  { storeId, replacedStoreId, ...columns }: StoreReport,
): Promise<void> {
  if (await isKnownSubscription(transaction, store, storeId)) return;
  if (replacedStoreId) {
    await transaction
      .update(subscriptions)
      .set({ storeId })
      .where(and(hasStoreId(store, replacedStoreId), ne(subscriptions.status, 'replaced')));
    await transaction
      .insert(subscriptions)
      .values({ ...columns, store, storeId: replacedStoreId, status: 'replaced' })
      .onConflictDoNothing();
  }
  await transaction
    .insert(subscriptions)
    .values({ ...columns, store, storeId, status: 'lapsed' })
    .onConflictDoNothing();
}

export async function updateSubscription(
  transaction: Executor,
  id: string,
  columns: Partial<SubscriptionRow>,
): Promise<void> {
  await transaction.update(subscriptions).set(columns).where(eq(subscriptions.id, id));
}
