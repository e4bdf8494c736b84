import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { t } from 'i18next';

import { usePurchaseMutation, useRestoreMutation } from '@/api/billing';
import { getErrorMessage } from '@/api/errorMessage';
import { ApiError, getErrorCode } from '@/api/failure';
import { showToast } from '@/components';

export interface Checkout {
  isPurchasing: boolean;
  isRestoring: boolean;
  isAwaitingApproval: boolean;
  /** The user has just become Pro, and the Paywall is closing. */
  isComplete: boolean;
  purchasePlan(planId: string): Promise<void>;
  restorePurchase(): Promise<void>;
}

/** An `ApiError` comes after the store has taken the payment, and any other error before. */
function getPurchaseErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t('paywall.toasts.failed');
  if (getErrorCode(error) === 'RECEIPT_INVALID') return getErrorMessage(error);
  return t('paywall.toasts.unconfirmed');
}

function getRestoreErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getErrorMessage(error) : t('paywall.toasts.restoreFailed');
}

export function useCheckout(): Checkout {
  const navigation = useNavigation();
  const purchase = usePurchaseMutation();
  const restore = useRestoreMutation();

  function completeCheckout(outcome: 'purchased' | 'restored'): void {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast({ message: t(`paywall.toasts.${outcome}`), tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    isAwaitingApproval: purchase.data === 'pending',
    isComplete:
      purchase.data === 'purchased' || purchase.data === 'restored' || restore.data === true,
    async purchasePlan(planId) {
      try {
        const outcome = await purchase.mutateAsync(planId);
        if (outcome === 'purchased' || outcome === 'restored') completeCheckout(outcome);
      } catch (error) {
        showToast({ message: getPurchaseErrorMessage(error), tone: 'error' });
      }
    },
    async restorePurchase() {
      try {
        if (await restore.mutateAsync()) completeCheckout('restored');
        else showToast({ message: t('paywall.toasts.nothingToRestore') });
      } catch (error) {
        showToast({ message: getRestoreErrorMessage(error), tone: 'error' });
      }
    },
  };
}
