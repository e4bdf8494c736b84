import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { getSingleRow, type Executor } from '../db/database.js';
import { eventRecipientIds } from './access.js';
import { rooms, type RoomRow } from './tables.js';

export interface RoomProgress {
  roomId: string;
  status: RoomRow['status'];
  sentenceCount: number;
  recipientIds: string[];
}

export async function getRoomProgress(executor: Executor, roomId: string): Promise<RoomProgress> {
  return getSingleRow(
    await executor
      .select({
        roomId: rooms.id,
        status: rooms.status,
        sentenceCount: rooms.sentenceCount,
        recipientIds: eventRecipientIds,
      })
      .from(rooms)
      .where(eq(rooms.id, roomId)),
  );
}

export function publishProgress(
  { events }: AppContext,
  { roomId, status, sentenceCount, recipientIds }: RoomProgress,
): void {
  events.publishEvent(recipientIds, { type: 'room.progress', roomId, status, sentenceCount });
}

export async function publishCurrentProgress(context: AppContext, roomId: string): Promise<void> {
  publishProgress(context, await getRoomProgress(context.database, roomId));
}
