import type { ReactNode } from 'react';

import { useRoomQuery } from '@/api/rooms';
import { RowGroup } from '@/components';

import { NotificationSwitch } from './NotificationSwitch';

export function RoomNotificationSwitches({ roomId }: { roomId: string }): ReactNode {
  const { data: room } = useRoomQuery(roomId);
  if (!room) return null;

  return (
    <RowGroup>
      <NotificationSwitch flag="notifyOnReveal" room={room} />
      {room.visibility === 'invite' && <NotificationSwitch flag="notifyOnTurn" room={room} />}
    </RowGroup>
  );
}
