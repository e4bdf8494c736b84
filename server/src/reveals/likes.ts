import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { getVisibleSentence } from '../rooms/sentenceAccess.js';
import { sentences } from '../rooms/tables.js';
import type { Reveal } from './schemas.js';
import { likes } from './tables.js';

export function listLikes(
  executor: Executor,
  roomId: string,
  userId: string,
): Promise<Reveal['likes']> {
  return executor
    .select({
      sentenceId: sentences.id,
      likeCount: count(),
      isLiked: sql<boolean>`bool_or(${likes.userId} = ${userId})`,
    })
    .from(sentences)
    .innerJoin(likes, eq(likes.sentenceId, sentences.id))
    .where(and(eq(sentences.roomId, roomId), isNull(sentences.removedAt)))
    .groupBy(sentences.id)
    .orderBy(desc(count()), sentences.index);
}

export async function setLike(
  executor: Executor,
  userId: string,
  sentenceId: string,
  isLiked: boolean,
): Promise<void> {
  const { roomStatus } = await getVisibleSentence(executor, sentenceId, userId);
  if (roomStatus !== 'revealed') {
    throw new ApiError('ROOM_NOT_REVEALED', `status is ${roomStatus}; expected revealed`);
  }
  if (isLiked) {
    await executor.insert(likes).values({ sentenceId, userId }).onConflictDoNothing();
  } else {
    await executor
      .delete(likes)
      .where(and(eq(likes.sentenceId, sentenceId), eq(likes.userId, userId)));
  }
}
