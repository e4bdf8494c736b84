import { useSocketEvents } from '@/api/useSocketEvents';
import { showToast } from '@/components';
import { useTranslation } from '@/i18n';

/** Tells the user of a failed Pro action and its refund, on whichever screen they are. */
export function useRefundToast(): void {
  const { t } = useTranslation();
  useSocketEvents((event) => {
    if (event.type !== 'credits.refunded') return;
    const failure = t(`reveal.pro.${event.kind}.failed`);
    const credits = t('common.credits', { count: event.amount });
    showToast({ message: t('reveal.pro.refundToast', { failure, credits }), tone: 'error' });
  });
}
