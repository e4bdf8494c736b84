import { getStoreBillingModule } from '../../modules/store-billing';
import { PLAN_IDS, type BillingService } from './billing';

/** Without the native module the app runs as usual, and the Paywall has no plans. */
const unavailableBilling: BillingService = {
  getPlans: async () => [],
  purchase: () => Promise.reject(new Error('The StoreBilling native module is missing.')),
  restore: async () => [],
  entitlements: async () => [],
  finishPurchase: async () => {},
  onPurchase: () => () => {},
};

export function createStoreBilling(): BillingService {
  const store = getStoreBillingModule();
  if (!store) return unavailableBilling;

  return {
    getPlans: () => store.getPlans(Object.values(PLAN_IDS)),
    purchase: (planId) => store.purchase(planId),
    async restore() {
      await store.synchronize();
      return store.getActivePurchases();
    },
    entitlements: () => store.getActivePurchases(),
    finishPurchase: ({ id }) => store.finishPurchase(id),
    onPurchase(listener) {
      const subscription = store.addListener('onPurchase', listener);
      return () => subscription.remove();
    },
  };
}
