import type { BillingService } from '@/services/billing';

export function createFakeBilling(): BillingService {
  return {
    getPlans: async () => [],
    purchase: async () => ({ status: 'cancelled' }),
    restore: async () => [],
    entitlements: async () => [],
    finishPurchase: async () => {},
    onPurchase: () => () => {},
  };
}
