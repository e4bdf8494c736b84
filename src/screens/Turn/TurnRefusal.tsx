import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import { getErrorCode, isTransientError } from '@/api/failure';
import { Button, EmptyState } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { SoloRoomButton } from '@/screens/Write/SoloRoomButton';

import { BusyRoom } from './BusyRoom';

interface TurnRefusalProps {
  /** Undefined if a random room was requested. */
  roomId: string | undefined;
  error: unknown;
  onRetry: () => void;
}

export function TurnRefusal({ roomId, error, onRetry }: TurnRefusalProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const code = getErrorCode(error);
  const openTurn = (id?: string) =>
    navigation.dispatch(StackActions.replace('Turn', { roomId: id }));

  if (code === 'NO_ROOM_AVAILABLE') {
    return (
      <EmptyState
        icon="create-outline"
        title={getErrorMessage(error)}
        message={t('turn.refusal.noRoomMessage')}
      >
        <SoloRoomButton onOpen={openTurn} />
        <Button
          variant="ghost"
          label={t('write.createRoom')}
          onPress={() => navigation.dispatch(StackActions.replace('CreateRoom'))}
        />
      </EmptyState>
    );
  }

  if (
    roomId &&
    (code === 'ROOM_LOCKED' || code === 'CONSECUTIVE_AUTHOR' || code === 'ROOM_NOT_OPEN')
  ) {
    return (
      <BusyRoom roomId={roomId} code={code} onRetry={onRetry} onTryAnother={() => openTurn()} />
    );
  }

  const canRetry = !roomId || isTransientError(error) || code === 'RATE_LIMITED';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('turn.refusal.unavailableTitle')}
      message={getErrorMessage(error)}
      action={{
        label: t(canRetry ? 'common.retry' : 'turn.anotherRoom'),
        isDisabled: isOffline,
        onPress: canRetry ? onRetry : () => openTurn(),
      }}
    />
  );
}
