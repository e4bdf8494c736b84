import { randomInt } from 'node:crypto';
import type { Executor } from '../db/database.js';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../text/inviteCode.js';
import { participants, rooms } from './tables.js';

type NewRoom = Omit<typeof rooms.$inferInsert, 'code'> & { id: string };

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Inserts the room under an unused code, with its creator as the first participant. */
export async function insertRoom(transaction: Executor, room: NewRoom): Promise<void> {
  const insertedRows = await transaction
    .insert(rooms)
    .values({ ...room, code: generateInviteCode() })
    .onConflictDoNothing({ target: rooms.code })
    .returning({ id: rooms.id });
  if (insertedRows.length === 0) return insertRoom(transaction, room);

  if (room.creatorId) {
    await transaction.insert(participants).values({ roomId: room.id, userId: room.creatorId });
  }
}
