import { and, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Executor } from '../db/database.js';
import { hasEnoughReportsToHide } from '../reports/createReport.js';
import { reports } from '../reports/tables.js';
import { lockRoomRow } from '../rooms/access.js';
import { rooms, sentences } from '../rooms/tables.js';
import { updateRadioListing } from '../tracks/radioListing.js';
import { users } from '../users/tables.js';
import { getTargetRow, runAuditedAction, type OperatorRequest } from './audit.js';

/** `text` and the author belong to the reported sentence, or else to the room's seed. */
export function listOpenReports({ database }: AppContext): Promise<object[]> {
  const authorId = sql`case when ${sentences.id} is null
    then ${rooms.creatorId} else ${sentences.authorId} end`;
  return database
    .select({
      id: reports.id,
      createdAt: reports.createdAt,
      reason: reports.reason,
      targetType: reports.targetType,
      targetId: reports.targetId,
      roomId: reports.roomId,
      isHidden: sql`${rooms.hiddenAt} is not null`,
      text: sql`coalesce(${sentences.text}, ${rooms.seedLine})`,
      authorId: users.id,
      authorName: users.displayName,
      seedMediaId: rooms.seedMediaId,
    })
    .from(reports)
    .innerJoin(rooms, eq(rooms.id, reports.roomId))
    .leftJoin(sentences, eq(sentences.id, reports.targetId))
    .leftJoin(users, eq(users.id, authorId))
    .where(isNull(reports.resolvedAt))
    .orderBy(reports.createdAt);
}

export function listRoomSentences({ database }: AppContext, roomId: string): Promise<object[]> {
  const { id, index, authorId, text, removedAt } = sentences;
  return database
    .select({ id, index, authorId, authorName: users.displayName, text, removedAt })
    .from(sentences)
    .leftJoin(users, eq(users.id, authorId))
    .where(eq(sentences.roomId, roomId))
    .orderBy(index);
}

/** Call it with the room's row locked. The story is listed again if too few reports remain. */
export async function resolveReports(
  transaction: Executor,
  roomId: string,
  resolution: 'removed' | 'dismissed',
  condition?: SQL,
): Promise<void> {
  await transaction
    .update(reports)
    .set({ resolution, resolvedAt: sql`now()` })
    .where(and(eq(reports.roomId, roomId), isNull(reports.resolvedAt), condition));
  await transaction
    .update(rooms)
    .set({ hiddenAt: null })
    .where(and(eq(rooms.id, roomId), not(hasEnoughReportsToHide)));
  await updateRadioListing(transaction, roomId);
}

/** Also dismisses the other reports of the same content. */
export function dismissReport(context: AppContext, request: OperatorRequest): Promise<void> {
  return runAuditedAction(context, 'dismissReport', request, async (transaction) => {
    const { roomId, targetId } = getTargetRow(
      await transaction.select().from(reports).where(eq(reports.id, request.targetId)),
      'report',
      request.targetId,
    );
    await lockRoomRow(transaction, roomId);
    await resolveReports(transaction, roomId, 'dismissed', eq(reports.targetId, targetId));
  });
}
