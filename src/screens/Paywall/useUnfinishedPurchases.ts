import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';

import { useRedeemPurchase } from '@/api/billing';
import { createQueryKey } from '@/api/queryKeys';
import type { User } from '@/api/types';
import { showToast } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { onForeground } from '@/lib/onForeground';
import type { StorePurchase } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';

/** A purchase that fails here stays unfinished, and is sent again at the next launch, resume or reconnect. */
function ignoreError(): void {}

/** Sends purchases that were interrupted, approved later or renewed. */
export function useUnfinishedPurchases(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const redeemPurchase = useRedeemPurchase();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return;

    async function sendPurchase(purchase: StorePurchase): Promise<void> {
      if (purchase.isFinished) return;
      const previousUser = queryClient.getQueryData<User>(createQueryKey('me'));
      // A renewal must not take Pro from an account that has signed out of this device.
      const user = await redeemPurchase(purchase, { canTransfer: false });
      if (user.pro && previousUser?.pro === false) {
        showToast({ message: t('paywall.toasts.purchased'), tone: 'success' });
      }
    }

    function sendStoredPurchases(): void {
      billing
        .entitlements()
        .then((purchases) => Promise.all(purchases.map(sendPurchase)))
        .catch(ignoreError);
    }

    sendStoredPurchases();
    // Google Play does not always report a pending purchase that completes in the background.
    const removeForegroundListener = onForeground(sendStoredPurchases);
    const removePurchaseListener = billing.onPurchase(
      (purchase) => void sendPurchase(purchase).catch(ignoreError),
    );
    return () => {
      removeForegroundListener();
      removePurchaseListener();
    };
  }, [billing, isOffline, queryClient, redeemPurchase]);
}
