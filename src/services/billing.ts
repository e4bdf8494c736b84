/** The product ids in both stores. The server lists the same in billing/storeClient.ts. */
export const PLAN_IDS = { month: 'balladry_pro_monthly', year: 'balladry_pro_yearly' } as const;

export interface Plan {
  id: string;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  period: 'month' | 'year';
}

export interface StorePurchase {
  id: string;
  /** What the server checks with the store: a signed transaction or a purchase token. */
  receipt: string;
  store: 'appStore' | 'playStore';
  /** `false` until `finishPurchase` has been called. */
  isFinished: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** The store is waiting for approval or payment, and `onPurchase` reports the outcome. */
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Synchronises with the store, which may ask the user to sign in, and returns active purchases. */
  restore(): Promise<StorePurchase[]>;
  /** Returns active purchases, unfinished ones included, without prompting the user. */
  entitlements(): Promise<StorePurchase[]>;
  /** Finishes or acknowledges `purchase`. Call it only after the server has accepted the receipt. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports purchases that complete outside `purchase`. Returns a function that unsubscribes. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
}
