import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';

import { useRoomQuery } from '@/api/rooms';
import { Button, EmptyState, useAnnouncement } from '@/components';
import { useTranslation } from '@/i18n';
import { canTakeTurn, isLockedByOther, isStoryFinished } from '@/lib/roomStatus';

const REFUSALS = {
  ROOM_LOCKED: { icon: 'pencil', messageKey: 'turn.refusal.lockedMessage' },
  CONSECUTIVE_AUTHOR: { icon: 'people-outline', messageKey: 'turn.refusal.consecutiveMessage' },
  ROOM_NOT_OPEN: { icon: 'lock-closed-outline', messageKey: 'turn.refusal.notOpenMessage' },
} as const;

interface BusyRoomProps {
  roomId: string;
  code: keyof typeof REFUSALS;
  onRetry: () => void;
  onTryAnother: () => void;
}

/** Explains why the lock was refused, and follows the room live until that changes. */
export function BusyRoom({ roomId, code, onRetry, onTryAnother }: BusyRoomProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRoomQuery(roomId);
  // A room cached before the refusal would still look free.
  const room = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  const isFree = room !== undefined && canTakeTurn(room);
  const anotherRoom = { label: t('turn.anotherRoom'), onPress: onTryAnother };

  useAnnouncement(t(isFree ? 'turn.refusal.freeTitle' : `errors.codes.${code}`));

  if (isFree) {
    return (
      <EmptyState
        icon="lock-open-outline"
        title={t('turn.refusal.freeTitle')}
        message={t('turn.refusal.freeMessage')}
        action={{ label: t('turn.takeTurn'), onPress: onRetry }}
      >
        <Button variant="ghost" {...anotherRoom} />
      </EmptyState>
    );
  }

  if (room && isStoryFinished(room)) {
    const openReveal = () => navigation.dispatch(StackActions.replace('Reveal', { roomId }));
    return (
      <EmptyState
        icon="flag-outline"
        title={t('turn.refusal.finishedTitle')}
        message={t('turn.refusal.finishedMessage')}
        action={{ label: t('turn.readStory'), onPress: openReveal }}
      >
        <Button variant="ghost" {...anotherRoom} />
      </EmptyState>
    );
  }

  const currentCode = room && isLockedByOther(room) && !room.isLastAuthor ? 'ROOM_LOCKED' : code;
  const { icon, messageKey } = REFUSALS[currentCode];
  return (
    <EmptyState
      icon={icon}
      title={t(`errors.codes.${currentCode}`)}
      message={t(messageKey)}
      action={anotherRoom}
    >
      <Button
        variant="ghost"
        label={t('turn.seeProgress')}
        onPress={() => navigation.dispatch(StackActions.replace('Progress', { roomId }))}
      />
    </EmptyState>
  );
}
