import type { ReceiptVerifier } from '../src/billing/receiptVerifier.js';
import type { StoreReport } from '../src/billing/storeClient.js';

/** The app's dev/fakeBilling.ts issues `dev:<plan id>:<expiry time in ms>:<random id>`. */
const DEV_RECEIPT = /^dev:(\w+):(\d{1,14}):[\w-]+$/;

async function parseReceipt(receipt: string): Promise<StoreReport | null> {
  const [, planId, expiryTimeMs] = DEV_RECEIPT.exec(receipt) ?? [];
  if (!planId) return null;
  return { storeId: receipt, planId, expiresAt: new Date(Number(expiryTimeMs)), willRenew: true };
}

export function createFakeReceiptVerifier(): ReceiptVerifier {
  const client = { verifyReceipt: parseReceipt, fetchReport: parseReceipt };
  return { appStore: client, playStore: client };
}
