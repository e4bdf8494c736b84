import { useEffect, type ReactNode } from 'react';

import { getErrorCode } from '@/api/failure';
import { useRevealQuery } from '@/api/reveals';
import { useRoomQuery } from '@/api/rooms';
import { EmptyState, ErrorState, Screen, StackHeader } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

import { ComposingStory } from './ComposingStory';
import { RevealedStory } from './RevealedStory';
import { RevealSkeleton } from './RevealSkeleton';

export function RevealScreen({ navigation, route }: RootScreenProps<'Reveal'>): ReactNode {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const isOffline = useIsOffline();
  const roomQuery = useRoomQuery(roomId);
  const room = roomQuery.data;
  const revealQuery = useRevealQuery(roomId);
  const reveal = revealQuery.data;
  const refetchStory = () => Promise.all([roomQuery.refetch(), revealQuery.refetch()]);
  const header = <StackHeader title={t('reveal.title')} />;

  // A reader who is no participant gets no event, and learns of the reveal by polling it.
  const isRoomOutdated = Boolean(reveal?.title) && room?.status === 'complete';
  const { refetch: refetchRoom } = roomQuery;
  useEffect(() => {
    if (isRoomOutdated) void refetchRoom();
  }, [isRoomOutdated, refetchRoom]);

  // Takes precedence over the cache, so that a withdrawn story does not stay readable.
  if (getErrorCode(roomQuery.error) === 'NOT_FOUND') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('reveal.unavailable.title')}
          message={t('reveal.unavailable.message')}
        />
      </Screen>
    );
  }

  if (room?.status === 'revealed' && reveal?.title) {
    return (
      <RevealedStory room={room} reveal={reveal} title={reveal.title} onRefresh={refetchStory} />
    );
  }

  const isFinished = room !== undefined && room.sentenceCount >= room.cap;
  if (room && !isFinished && !roomQuery.isFetching) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="hourglass-outline"
          title={t('reveal.unfinished.title')}
          message={t('reveal.unfinished.message')}
          action={{
            label: t('reveal.unfinished.action'),
            onPress: () => navigation.replace('Progress', { roomId }),
          }}
        />
      </Screen>
    );
  }

  if (isOffline || roomQuery.isError || (room?.status === 'revealed' && revealQuery.isError)) {
    return (
      <Screen header={header}>
        <ErrorState onRetry={() => void refetchStory()} />
      </Screen>
    );
  }

  // The second case is a reveal cached before its title existed, which is being refetched.
  const isComposing = room?.status === 'complete' || (isFinished && reveal !== undefined);
  return isComposing ? <ComposingStory room={room} onRefresh={refetchStory} /> : <RevealSkeleton />;
}
