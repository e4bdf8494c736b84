import { and, eq, isNull, ne, notInArray, or, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { isUniqueViolation } from '../db/errors.js';
import { ApiError } from '../http/problem.js';
import { INVITE_CODE_LENGTH, parseInviteCode } from '../text/inviteCode.js';
import { revokeLock } from '../turns/releaseLocks.js';
import { users } from '../users/tables.js';
import {
  assertInviteOnlyCreator,
  assertParticipant,
  getVisibleRoom,
  isParticipant,
} from './access.js';
import { generateInviteCode } from './insertRoom.js';
import { publishCurrentProgress } from './roomEvents.js';
import { getRoom } from './roomView.js';
import type { Participant, Room } from './schemas.js';
import { participants, ROOM_CODE_INDEX, rooms } from './tables.js';

/** Codes expire, so that guessing one rarely opens a private story. */
const acceptsNewParticipants = sql`(rooms.visibility = 'open' or rooms.status <> 'revealed'
  or rooms.last_sentence_at > now() - interval '7 days')`;

export async function joinRoom(context: AppContext, userId: string, input: string): Promise<Room> {
  const code = parseInviteCode(input);
  if (code === null) {
    throw new ApiError(
      'INVITE_CODE_INVALID',
      `code must be ${INVITE_CODE_LENGTH} Crockford Base32 characters or an invite link`,
    );
  }
  const roomId = await runInTransaction(context.database, async (transaction) => {
    // The share lock keeps a writer who is being removed from rejoining with the old code.
    const [room] = await transaction
      .select({ id: rooms.id })
      .from(rooms)
      .where(
        and(
          eq(rooms.code, code),
          ne(rooms.status, 'failed'),
          notInArray(rooms.kind, ['solo', 'starter']),
          isNull(rooms.removedAt),
          or(acceptsNewParticipants, isParticipant(userId)),
        ),
      )
      .for('share');
    if (!room) throw new ApiError('NOT_FOUND', 'No room has this code');
    await transaction
      .insert(participants)
      .values({ roomId: room.id, userId })
      .onConflictDoNothing();
    return room.id;
  });
  await publishCurrentProgress(context, roomId);
  return getRoom(context, userId, roomId);
}

export async function listParticipants(
  { database }: AppContext,
  userId: string,
  roomId: string,
): Promise<Participant[]> {
  const room = await getVisibleRoom(database, roomId, userId);
  assertParticipant(room);
  return database
    .select({
      id: participants.id,
      displayName: users.displayName,
      isCurrentUser: sql<boolean>`${users.id} = ${userId}`,
      isCreator: sql<boolean>`${users.id} is not distinct from ${room.creatorId}`,
      hasWritten: participants.hasWritten,
    })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(eq(participants.roomId, roomId))
    .orderBy(participants.joinedAt);
}

async function deleteParticipantAndChangeCode(
  context: AppContext,
  creatorId: string,
  roomId: string,
  participantId: string,
): Promise<void> {
  try {
    await runInTransaction(context.database, async (transaction) => {
      await transaction
        .update(rooms)
        .set({ code: generateInviteCode() })
        .where(eq(rooms.id, roomId));
      const [removed] = await transaction
        .delete(participants)
        .where(
          and(
            eq(participants.roomId, roomId),
            eq(participants.id, participantId),
            ne(participants.userId, creatorId),
          ),
        )
        .returning({ userId: participants.userId });
      if (!removed) throw new ApiError('NOT_FOUND', 'No other participant has this participantId');
      // A submit under the old lock would make the writer a participant again.
      await revokeLock(transaction, removed.userId, eq(rooms.id, roomId));
    });
  } catch (error) {
    if (!isUniqueViolation(error, ROOM_CODE_INDEX)) throw error;
    return deleteParticipantAndChangeCode(context, creatorId, roomId, participantId);
  }
}

export async function removeParticipant(
  context: AppContext,
  userId: string,
  roomId: string,
  participantId: string,
): Promise<Room> {
  assertInviteOnlyCreator(await getVisibleRoom(context.database, roomId, userId), userId);
  await deleteParticipantAndChangeCode(context, userId, roomId, participantId);
  await publishCurrentProgress(context, roomId);
  return getRoom(context, userId, roomId);
}

export async function updateMembership(
  context: AppContext,
  userId: string,
  roomId: string,
  changes: { notifyOnReveal?: boolean; notifyOnTurn?: boolean; hasSeenReveal?: boolean },
): Promise<Room> {
  const room = await getVisibleRoom(context.database, roomId, userId);
  assertParticipant(room);
  if (changes.notifyOnTurn && room.visibility !== 'invite') {
    throw new ApiError('INVITE_ONLY_REQUIRED', 'notifyOnTurn requires an invite-only room');
  }
  if (Object.keys(changes).length > 0) {
    await context.database
      .update(participants)
      .set(changes)
      .where(and(eq(participants.roomId, roomId), eq(participants.userId, userId)));
  }
  return getRoom(context, userId, roomId);
}
