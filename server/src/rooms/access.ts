import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { rooms, type RoomRow } from './tables.js';

/** A user id, or the expression that holds it in a prepared statement. */
export type UserIdParameter = string | Placeholder | SQL;

/** Rooms that anyone may see. */
export const isPublicRoom = sql`(rooms.removed_at is null
  and (rooms.visibility = 'open' or rooms.is_published))`;

/** Stories that the radio and the story pages may show. */
export const isListedStory = sql<boolean>`(${isPublicRoom}
  and rooms.status = 'revealed' and rooms.hidden_at is null)`;

export function isParticipant(userId: UserIdParameter): SQL<boolean> {
  return sql`exists (select from participants membership
    where membership.room_id = rooms.id and membership.user_id = ${userId})`;
}

/** The access predicate of every route that names a room. */
export function canViewRoom(userId: UserIdParameter): SQL<boolean> {
  return sql`(${isPublicRoom} or (rooms.removed_at is null and ${isParticipant(userId)}))`;
}

/** The users who receive a room's events. Each of them satisfies `canViewRoom`. */
export const eventRecipientIds = sql<string[]>`array(
  select user_id from participants where room_id = rooms.id and rooms.removed_at is null
  union all
  select user_id from lock_waiters where room_id = rooms.id and ${isPublicRoom}
    and refused_at > now() - interval '10 minutes')`;

/** A hidden room and a missing room give the same error. */
export function createRoomNotFoundError(): ApiError {
  return new ApiError('NOT_FOUND', 'No room that this user can view has this id');
}

export type VisibleRoom = RoomRow & { isParticipant: boolean; isListed: boolean };

export async function getVisibleRoom(
  executor: Executor,
  roomId: string,
  userId: string,
): Promise<VisibleRoom> {
  const [row] = await executor
    .select({ room: rooms, isParticipant: isParticipant(userId), isListed: isListedStory })
    .from(rooms)
    .where(and(eq(rooms.id, roomId), canViewRoom(userId)));
  if (!row) throw createRoomNotFoundError();
  return { ...row.room, isParticipant: row.isParticipant, isListed: row.isListed };
}

export async function getRevealedRoom(
  executor: Executor,
  roomId: string,
  userId: string,
): Promise<VisibleRoom> {
  const room = await getVisibleRoom(executor, roomId, userId);
  if (room.status !== 'revealed') {
    throw new ApiError('ROOM_NOT_REVEALED', `status is ${room.status}; expected revealed`);
  }
  return room;
}

export function assertParticipant(room: VisibleRoom): void {
  if (!room.isParticipant) {
    throw new ApiError('PARTICIPANT_REQUIRED', 'Only a participant of the room can do this');
  }
}

export function assertInviteOnlyCreator(room: RoomRow, userId: string): void {
  if (room.creatorId !== userId) {
    throw new ApiError('CREATOR_REQUIRED', 'Only the creator of the room can do this');
  }
  if (room.visibility !== 'invite') {
    throw new ApiError('INVITE_ONLY_REQUIRED', 'visibility is open; expected invite');
  }
}

/** Serialises changes to a room and all that derives from it. Lock a room before a user. */
export async function lockRoomRow(transaction: Executor, roomId: string): Promise<void> {
  await transaction
    .select({ id: rooms.id })
    .from(rooms)
    .where(eq(rooms.id, roomId))
    .for('no key update');
}
