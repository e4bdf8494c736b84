import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { canViewRoom } from './access.js';
import { rooms, sentences, type RoomRow } from './tables.js';

/** Returns no text: a user learns a sentence's id only by being allowed to read it. */
export async function getVisibleSentence(
  executor: Executor,
  sentenceId: string,
  userId: string,
): Promise<{ roomId: string; roomStatus: RoomRow['status']; authorId: string | null }> {
  const [sentence] = await executor
    .select({ roomId: rooms.id, roomStatus: rooms.status, authorId: sentences.authorId })
    .from(sentences)
    .innerJoin(rooms, eq(rooms.id, sentences.roomId))
    .where(and(eq(sentences.id, sentenceId), isNull(sentences.removedAt), canViewRoom(userId)));
  if (!sentence) throw new ApiError('NOT_FOUND', 'No sentence that this user can view has this id');
  return sentence;
}
