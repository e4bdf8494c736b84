import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import { runInTransaction, type Database } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { hasBannedOwner } from '../users/retainedBans.js';
import type { StoreReport } from './storeClient.js';
import {
  hasStoreId,
  insertMissingSubscription,
  lockBilling,
  lockSubscription,
  updateSubscription,
} from './subscriptionRows.js';
import type { Store, SubscriptionRow } from './tables.js';
import { activateSubscription, lapseSubscription } from './transitions.js';

/** Both stores retry a failed payment for up to this long. */
const BILLING_RETRY_DAY_COUNT = 60;

/** The user who sent the receipt. */
export interface Claim {
  userId: string;
  /** Whether to take an active subscription from another user. */
  canTransfer: boolean;
}

function getNextCheckTime(expiresAt: Date, now: Date): Date | null {
  const tomorrow = addDays(now, 1);
  if (expiresAt > now) return min([expiresAt, tomorrow]);
  return addDays(expiresAt, BILLING_RETRY_DAY_COUNT) > now ? tomorrow : null;
}

function selectOwnerId(row: SubscriptionRow, claim: Claim | undefined): string | null {
  return claim && (claim.canTransfer || row.status !== 'active') ? claim.userId : row.userId;
}

/** Brings a subscription and its users in line with `report`. Returns whether it gives access. */
export function applyStoreReport(
  database: Database,
  store: Store,
  report: StoreReport,
  claim?: Claim,
): Promise<boolean> {
  const { storeId, planId, expiresAt, willRenew } = report;
  return runInTransaction(database, async (transaction) => {
    await lockBilling(transaction);
    await insertMissingSubscription(transaction, store, report);
    const row = await lockSubscription(transaction, hasStoreId(store, storeId), claim?.userId);
    if (row.status === 'replaced') return false;

    const now = new Date();
    // A ban covers the period already paid for. A later purchase is honoured, as the store charged it.
    if (claim && row.expiresAt > now && (await hasBannedOwner(transaction, row))) {
      throw new ApiError('BANNED', 'An operator has banned the owner of this subscription');
    }
    const nextCheckAt = getNextCheckTime(expiresAt, now);
    await updateSubscription(transaction, row.id, { planId, expiresAt, willRenew, nextCheckAt });
    if (expiresAt <= now) {
      await lapseSubscription(transaction, row, expiresAt);
      return false;
    }
    const ownerId = selectOwnerId(row, claim);
    if (ownerId) await activateSubscription(transaction, row, ownerId);
    return true;
  });
}
