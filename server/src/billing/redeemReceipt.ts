import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { getCurrentUser } from '../users/currentUser.js';
import type { User } from '../users/schemas.js';
import { applyStoreReport } from './applyStoreReport.js';
import type { ReceiptRequest } from './schemas.js';
import { PLAN_IDS, type StoreClient, type StoreReport } from './storeClient.js';
import { insertMissingSubscription, isKnownSubscription, lockBilling } from './subscriptionRows.js';
import type { Store } from './tables.js';

async function queryStore(
  { receiptVerifier, logger }: AppContext,
  store: Store,
  method: keyof StoreClient,
  input: string,
): Promise<StoreReport | null> {
  try {
    return await receiptVerifier[store][method](input);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.error({ err: error, store }, 'Store request failed');
    throw new ApiError('BILLING_UNAVAILABLE', `The request to store ${store} failed`);
  }
}

/** Records plan changes whose receipts never arrived, so that `report` is not taken as new. */
async function recordPredecessors(
  context: AppContext,
  store: Store,
  { replacedStoreId }: StoreReport,
): Promise<void> {
  const { database } = context;
  if (!replacedStoreId || (await isKnownSubscription(database, store, replacedStoreId))) return;
  const predecessor = await queryStore(context, store, 'fetchReport', replacedStoreId);
  if (!predecessor) return;

  await recordPredecessors(context, store, predecessor);
  await runInTransaction(database, async (transaction) => {
    await lockBilling(transaction);
    await insertMissingSubscription(transaction, store, predecessor);
  });
}

export async function redeemReceipt(
  context: AppContext,
  userId: string,
  { store, receipt, canTransfer }: ReceiptRequest,
): Promise<User> {
  const report = await queryStore(context, store, 'verifyReceipt', receipt);
  if (!report || !PLAN_IDS.includes(report.planId)) {
    throw new ApiError('RECEIPT_INVALID', 'receipt is not for a Pro plan of this app');
  }
  await recordPredecessors(context, store, report);
  if (!(await applyStoreReport(context.database, store, report, { userId, canTransfer }))) {
    throw new ApiError('RECEIPT_INVALID', 'The subscription is expired, refunded or replaced');
  }
  return getCurrentUser(context, userId);
}
