import { and, count, desc, eq, ne, not, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { getSingleRow } from '../db/database.js';
import { isOfferedTo, isLockableBy } from '../turns/eligibility.js';
import { canViewRoom } from './access.js';
import { listRooms } from './roomView.js';
import type { OpenRoomPage, OwnRoomPage, OwnRoomsQuery } from './schemas.js';
import { participants, rooms } from './tables.js';

const MAX_WAITING_COUNT = 100;

export async function listOpenRooms(
  context: AppContext,
  userId: string,
  cursor: string | undefined,
): Promise<OpenRoomPage> {
  const [page, waitingRooms] = await Promise.all([
    listRooms(context, userId, isOfferedTo(userId), cursor),
    context.database
      .select({ id: rooms.id })
      .from(rooms)
      .where(isLockableBy(userId))
      .orderBy(desc(rooms.lastSentenceAt))
      .limit(MAX_WAITING_COUNT),
  ]);
  return { ...page, waitingCount: waitingRooms.length };
}

export async function listOwnRooms(
  context: AppContext,
  userId: string,
  { status, cursor }: OwnRoomsQuery,
): Promise<OwnRoomPage> {
  const isMember = sql`${participants.userId} = ${userId}`;
  const isRevealed = eq(rooms.status, 'revealed');
  const statusCondition = status && (status === 'revealed' ? isRevealed : not(isRevealed));
  const [page, unreadRows] = await Promise.all([
    listRooms(context, userId, and(isMember, ne(rooms.status, 'failed'), statusCondition), cursor),
    context.database
      .select({ unreadCount: count() })
      .from(participants)
      .innerJoin(rooms, eq(rooms.id, participants.roomId))
      .where(and(isMember, isRevealed, not(participants.hasSeenReveal), canViewRoom(userId))),
  ]);
  return { ...page, ...getSingleRow(unreadRows) };
}
