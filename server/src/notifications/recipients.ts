import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { authTokens } from '../auth/tables.js';
import type { Executor } from '../db/database.js';
import { participants, rooms, type RoomRow } from '../rooms/tables.js';
import { users } from '../users/tables.js';
import type { PushType } from './pushMessage.js';
import type { PushToken } from './schemas.js';
import { pushDevices } from './tables.js';

interface Recipient {
  device: PushToken & { id: string };
  room: Pick<RoomRow, 'id' | 'cap' | 'sentenceCount'>;
}

/** The participant has subscribed to the room, and the device accepts that type. */
const SUBSCRIPTION_CONDITIONS: Record<PushType, SQL> = {
  reveal: sql`participants.notify_on_reveal and push_devices.notify_on_reveal`,
  turn: sql`participants.notify_on_turn and push_devices.notify_on_turn
    and rooms.kind <> 'solo' and rooms.status in ('open', 'locked')
    and rooms.last_author_id is distinct from participants.user_id`,
};

/** Returns the devices to notify about the room now, or only `deviceId` if it is among them. */
export function listRecipients(
  executor: Executor,
  type: PushType,
  roomId: string,
  deviceId?: string,
): Promise<Recipient[]> {
  return executor
    .select({
      device: { id: pushDevices.id, platform: pushDevices.platform, token: pushDevices.token },
      room: { id: rooms.id, cap: rooms.cap, sentenceCount: rooms.sentenceCount },
    })
    .from(rooms)
    .innerJoin(participants, eq(participants.roomId, rooms.id))
    .innerJoin(users, eq(users.id, participants.userId))
    .innerJoin(authTokens, eq(authTokens.userId, users.id))
    .innerJoin(pushDevices, eq(pushDevices.authTokenHash, authTokens.tokenHash))
    .where(
      and(
        eq(rooms.id, roomId),
        isNull(rooms.removedAt),
        isNull(users.bannedAt),
        SUBSCRIPTION_CONDITIONS[type],
        deviceId ? eq(pushDevices.id, deviceId) : undefined,
      ),
    );
}
