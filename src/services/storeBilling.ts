import type { BillingService } from './billing';

export function createStoreBilling(): BillingService {
  throw new Error('createStoreBilling is not implemented.');
}
