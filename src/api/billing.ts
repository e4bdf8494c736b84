import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Plan, PurchaseResult, StorePurchase } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { getErrorCode } from './failure';
import { createQueryKey } from './queryKeys';
import type { Schemas, User } from './types';

export type Subscription = Schemas['Subscription'];
export type PurchaseOutcome = PurchaseResult['status'] | 'restored';

export function usePlansQuery(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: createQueryKey('billing', 'plans'),
    queryFn: () => billing.getPlans(),
    // A price from an earlier launch may no longer be the store's.
    meta: { isPersisted: false },
  });
}

export function useSubscriptionsQuery(): UseQueryResult<{ items: Subscription[] }> {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('me', 'subscriptions'),
    queryFn: () => unwrapResponse(api.GET('/me/subscriptions')),
  });
}

type PurchaseRedeemer = (
  purchase: StorePurchase,
  options: { canTransfer: boolean },
) => Promise<User>;

/** Sends a purchase to the server, and finishes it in the store only once that has accepted it. */
export function useRedeemPurchase(): PurchaseRedeemer {
  const api = useApi();
  const queryClient = useQueryClient();
  const { billing, crashReporter } = useServices();
  return useCallback(
    async (purchase, { canTransfer }) => {
      const body = { store: purchase.store, receipt: purchase.receipt, canTransfer };
      const user = await unwrapResponse(api.POST('/billing/receipts', { body }));
      if (!purchase.isFinished) {
        // The user is Pro either way, and an unfinished purchase is sent again at the next launch.
        billing.finishPurchase(purchase).catch((error) => crashReporter.reportError(error));
      }
      queryClient.setQueryData(createQueryKey('me'), user);
      void queryClient.invalidateQueries({ queryKey: createQueryKey('me') });
      return user;
    },
    [api, queryClient, billing, crashReporter],
  );
}

/** Returns whether the server accepted one of `purchases`. */
async function restorePurchases(
  purchases: StorePurchase[],
  redeemPurchase: PurchaseRedeemer,
): Promise<boolean> {
  for (const purchase of purchases) {
    try {
      await redeemPurchase(purchase, { canTransfer: true });
      return true;
    } catch (error) {
      if (getErrorCode(error) !== 'RECEIPT_INVALID') throw error;
    }
  }
  return false;
}

export function usePurchaseMutation(): UseMutationResult<PurchaseOutcome, Error, string> {
  const { billing } = useServices();
  const redeemPurchase = useRedeemPurchase();
  return useMutation({
    async mutationFn(planId) {
      // Google Play would sell the other plan to a subscriber, and charge for both.
      if (await restorePurchases(await billing.entitlements(), redeemPurchase)) return 'restored';

      const result = await billing.purchase(planId);
      if (result.status === 'purchased')
        await redeemPurchase(result.purchase, { canTransfer: true });
      return result.status;
    },
  });
}

/** Its result is whether a subscription was restored. */
export function useRestoreMutation(): UseMutationResult<boolean, Error, void> {
  const { billing } = useServices();
  const redeemPurchase = useRedeemPurchase();
  return useMutation({
    mutationFn: async () => restorePurchases(await billing.restore(), redeemPurchase),
  });
}
