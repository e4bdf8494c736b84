import { useEffect, useEffectEvent } from 'react';

import { useRoomQuery } from '@/api/rooms';
import { showToast } from '@/components';
import { useTranslation } from '@/i18n';

interface OpenerCallbacks {
  onOpen(roomId: string): void;
  onFailure(): void;
}

/** Waits for the opener of a room that was just created. `roomId` is undefined until then. */
export function useOpenerResult(roomId: string | undefined, callbacks: OpenerCallbacks): void {
  const { t } = useTranslation();
  const status = useRoomQuery(roomId).data?.status ?? 'generating';
  const isSettled = status !== 'generating';

  const handleResult = useEffectEvent((settledRoomId: string) => {
    if (status !== 'failed') return callbacks.onOpen(settledRoomId);
    showToast({ message: t('createRoom.openerFailed'), tone: 'error' });
    callbacks.onFailure();
  });

  useEffect(() => {
    if (roomId && isSettled) handleResult(roomId);
  }, [roomId, isSettled]);
}
