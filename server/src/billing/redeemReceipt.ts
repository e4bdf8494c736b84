import type { AppContext } from '../context.js';
import { ApiError } from '../http/problem.js';
import { getCurrentUser } from '../users/currentUser.js';
import type { User } from '../users/schemas.js';
import { applyStoreReport } from './applyStoreReport.js';
import type { ReceiptRequest } from './schemas.js';
import { PLAN_IDS, type StoreReport } from './storeClient.js';

async function verifyReceipt(
  { receiptVerifier, logger }: AppContext,
  { store, receipt }: ReceiptRequest,
): Promise<StoreReport | null> {
  try {
    return await receiptVerifier[store].verifyReceipt(receipt);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.error({ err: error, store }, 'Receipt check failed');
    throw new ApiError('BILLING_UNAVAILABLE', `The request to store ${store} failed`);
  }
}

export async function redeemReceipt(
  context: AppContext,
  userId: string,
  request: ReceiptRequest,
): Promise<User> {
  const { store, canTransfer } = request;
  const report = await verifyReceipt(context, request);
  if (!report || !PLAN_IDS.includes(report.planId)) {
    throw new ApiError('RECEIPT_INVALID', 'receipt is not for a Pro plan of this app');
  }
  if (!(await applyStoreReport(context.database, store, report, { userId, canTransfer }))) {
    throw new ApiError('RECEIPT_INVALID', 'The subscription is expired, refunded or replaced');
  }
  return getCurrentUser(context, userId);
}
