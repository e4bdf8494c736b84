import { t } from 'i18next';
import { useEffect, useRef } from 'react';

import { useOwnRoomsQuery } from '@/api/ownRooms';
import type { RoomSummary } from '@/api/types';
import { showToast } from '@/components';
import { canTakeTurn } from '@/lib/roomStatus';
import { isRoomShown, navigationRef } from '@/navigation/navigationRef';

/** The opener of the user's own room is no news to them. */
function isGroupTurn(room: RoomSummary): boolean {
  const isGroupRoom = room.kind === 'standard' && room.visibility === 'invite';
  const isOwnOpener = room.isCreator && room.sentenceCount === 1;
  return isGroupRoom && canTakeTurn(room) && !isOwnOpener;
}

function showTurnBanner({ id: roomId }: RoomSummary): void {
  if (!navigationRef.isReady() || isRoomShown(roomId)) return;
  // Its action would lead away from a turn whose lock is running.
  if (navigationRef.getCurrentRoute()?.name === 'Turn') return;
  showToast({
    message: t('notifications.turnBanner'),
    action: {
      label: t('notifications.turnBannerAction'),
      onPress: () => navigationRef.navigate('Progress', { roomId }),
    },
  });
}

/** Shows a banner when a new sentence or a new room of the user's group gives them a turn. */
export function useTurnBanner(): void {
  const rooms = useOwnRoomsQuery('inProgress').data?.rooms;
  const previousRoomsRef = useRef(rooms);

  useEffect(() => {
    const previousRooms = previousRoomsRef.current;
    previousRoomsRef.current = rooms;
    if (!previousRooms) return;
    // Comparing with every previous room excludes the older rooms of a further page.
    const isNewer = (room: RoomSummary) =>
      previousRooms.every(({ lastSentenceAt }) => room.lastSentenceAt > lastSentenceAt);
    const room = rooms?.find((candidate) => isGroupTurn(candidate) && isNewer(candidate));
    if (room) showTurnBanner(room);
  }, [rooms]);
}
