import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

import { EmptyState } from './EmptyState';

/** The state of a screen without data: the offline wording while offline, otherwise `message`. */
export function ErrorState({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="thunderstorm-outline"
      title={t('common.error.title')}
      message={message ?? t('common.error.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
