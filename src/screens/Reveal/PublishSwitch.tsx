import { useState, type ReactNode } from 'react';

import { showErrorToast } from '@/api/errorMessage';
import { useSetPublishedMutation } from '@/api/reveals';
import type { Room } from '@/api/types';
import { ConfirmSheet, showToast, SwitchRow } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

/** Publishing asks first, since it makes a private story public. Withdrawing does not. */
export function PublishSwitch({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const setPublished = useSetPublishedMutation(room.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function savePublished(isPublished: boolean) {
    setPublished.mutate(isPublished, {
      onError: showErrorToast,
      onSuccess() {
        setIsConfirming(false);
        showToast({
          message: t(isPublished ? 'reveal.publish.published' : 'reveal.publish.withdrawn'),
          tone: 'success',
        });
      },
    });
  }

  return (
    <>
      <SwitchRow
        icon="radio-outline"
        title={t('reveal.publish.label')}
        subtitle={t(room.isPublished ? 'reveal.publish.onHint' : 'reveal.publish.offHint')}
        value={room.isPublished}
        isDisabled={isOffline || setPublished.isPending}
        onValueChange={(isPublished) =>
          isPublished ? setIsConfirming(true) : savePublished(false)
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('reveal.publish.confirmTitle')}
        message={t('reveal.publish.confirmMessage')}
        confirmLabel={t('reveal.publish.confirm')}
        isLoading={setPublished.isPending}
        onConfirm={() => savePublished(true)}
      />
    </>
  );
}
