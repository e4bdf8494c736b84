import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';

import { createEmitter } from '@/lib/createEmitter';
import {
  PLAN_IDS,
  type BillingService,
  type Plan,
  type PurchaseResult,
  type StorePurchase,
} from '@/services/billing';

const STORAGE_KEY = 'dev.fakeBilling.purchase';

const PLANS: Plan[] = [
  { id: PLAN_IDS.month, displayPrice: '$4.99', price: 4.99, currencyCode: 'USD', period: 'month' },
  { id: PLAN_IDS.year, displayPrice: '$34.99', price: 34.99, currencyCode: 'USD', period: 'year' },
];

interface FakeBilling extends BillingService {
  /** How the next `purchase` ends. */
  outcome: PurchaseResult['status'] | 'failed';
  /** Completes a purchase outside the app, as an approved pending one does. */
  approvePurchase(planId?: string): Promise<void>;
}

async function savePurchase(purchase: StorePurchase): Promise<StorePurchase> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchase));
  return purchase;
}

/** Only server/dev/fakeReceiptVerifier.ts accepts this receipt. */
function createPurchase(planId: string): Promise<StorePurchase> {
  const id = randomUUID();
  const expiresAt = addMonths(new Date(), planId === PLAN_IDS.year ? 12 : 1);
  const receipt = `dev:${planId}:${expiresAt.getTime()}:${id}`;
  return savePurchase({ id, receipt, store: 'appStore', isFinished: false });
}

async function listPurchases(): Promise<StorePurchase[]> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? [JSON.parse(json) as StorePurchase] : [];
}

/** A store account that holds one subscription and survives a reload. */
export function createFakeBilling(): FakeBilling {
  const approvals = createEmitter<StorePurchase>();
  const fakeBilling: FakeBilling = {
    outcome: 'purchased',
    getPlans: async () => PLANS,
    async purchase(planId) {
      const status = fakeBilling.outcome;
      if (status === 'failed') throw new Error('The fake store declined the payment.');
      return status === 'purchased'
        ? { status, purchase: await createPurchase(planId) }
        : { status };
    },
    approvePurchase: async (planId = PLAN_IDS.month) =>
      approvals.emit(await createPurchase(planId)),
    restore: listPurchases,
    entitlements: listPurchases,
    finishPurchase: async (purchase) =>
      void (await savePurchase({ ...purchase, isFinished: true })),
    onPurchase: approvals.subscribe,
  };
  return fakeBilling;
}
