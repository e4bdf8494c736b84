/** The product ids in both stores. The app lists the same in src/services/billing.ts. */
export const PLAN_IDS = ['balladry_pro_monthly', 'balladry_pro_yearly'];

export const STORE_TIMEOUT_MS = 10_000;

/** What a store says about a subscription now. */
export interface StoreReport {
  storeId: string;
  /** The subscription that this one continues, after a plan change on Google Play. */
  replacedStoreId?: string;
  planId: string;
  /** When access ends, the store's grace period included. In the past after a refund or a lapse. */
  expiresAt: Date;
  willRenew: boolean;
}

/** Both methods return `null` for what the store did not sell in this app, and throw on an outage. */
export interface StoreClient {
  verifyReceipt(receipt: string): Promise<StoreReport | null>;
  fetchReport(storeId: string): Promise<StoreReport | null>;
}

/** A store reports a refund or a pause by status, and may leave the expiry time in the future. */
export function getAccessEndTime(hasAccess: boolean, expiryTimeMs: number): Date {
  return new Date(hasAccess ? expiryTimeMs : Math.min(expiryTimeMs, Date.now()));
}
