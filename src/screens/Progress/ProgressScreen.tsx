import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { getErrorCode } from '@/api/failure';
import { useRoomQuery } from '@/api/rooms';
import { EmptyState, ErrorState, IconButton, Screen, StackHeader } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { isStoryFinished } from '@/lib/roomStatus';
import type { RootScreenProps } from '@/navigation/routes';
import { InviteSheet } from '@/screens/Invite/InviteSheet';

import { ProgressDetails } from './ProgressDetails';
import { ProgressSkeleton } from './ProgressSkeleton';
import { TurnAction } from './TurnAction';

/** The invite sheet waits until this screen has slid in. */
const TRANSITION_DURATION_MS = 500;

export function ProgressScreen({ navigation, route }: RootScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const { roomId, isInviteOpen: shouldOpenInvite } = route.params;
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const query = useRoomQuery(roomId);
  const [isInviteOpen, setIsInviteOpen] = useState(false);

  const isNotFound = getErrorCode(query.error) === 'NOT_FOUND';
  const hasFailed = query.data?.status === 'failed';
  const room = isNotFound || hasFailed ? undefined : query.data;
  const isFinished = room !== undefined && isStoryFinished(room);

  useEffect(() => {
    if (isFinished && isFocused) navigation.replace('Reveal', { roomId });
  }, [isFinished, isFocused, navigation, roomId]);

  useEffect(() => {
    if (!shouldOpenInvite) return;
    const timeout = setTimeout(() => setIsInviteOpen(true), TRANSITION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [shouldOpenInvite]);

  function renderContent(): ReactNode {
    if (room) return <ProgressDetails room={room} />;
    if (isNotFound || hasFailed) {
      const reason = isNotFound ? 'gone' : 'failed';
      return (
        <EmptyState
          icon="book-outline"
          title={t(`progress.${reason}.title`)}
          message={t(`progress.${reason}.message`)}
          action={{ label: t('write.createRoom'), onPress: () => navigation.replace('CreateRoom') }}
        />
      );
    }
    if (query.isError || isOffline) return <ErrorState onRetry={() => void query.refetch()} />;
    return <ProgressSkeleton />;
  }

  return (
    <Screen
      testID="progress-screen"
      header={
        <StackHeader
          title={t('progress.title')}
          eyebrow={t('progress.eyebrow')}
          trailing={
            room?.code && (
              <IconButton
                icon="share-outline"
                accessibilityLabel={t('invite.title')}
                onPress={() => setIsInviteOpen(true)}
              />
            )
          }
        />
      }
      footer={room && <TurnAction room={room} />}
      onRefresh={query.refetch}
    >
      {renderContent()}
      {room?.code && room.inviteUrl && (
        <InviteSheet
          isOpen={isInviteOpen}
          onClose={() => setIsInviteOpen(false)}
          code={room.code}
          inviteUrl={room.inviteUrl}
          visibility={room.visibility}
        />
      )}
    </Screen>
  );
}
