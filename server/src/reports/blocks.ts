import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { buildPage, createCursorCondition, PAGE_SIZE, type Page } from '../http/pagination.js';
import { ApiError } from '../http/problem.js';
import { getVisibleSentence } from '../rooms/sentenceAccess.js';
import { users } from '../users/tables.js';
import type { Block } from './schemas.js';
import { blocks } from './tables.js';

export async function blockAuthor(
  executor: Executor,
  blockerId: string,
  sentenceId: string,
): Promise<void> {
  const { authorId } = await getVisibleSentence(executor, sentenceId, blockerId);
  if (authorId === null) throw new ApiError('NOT_FOUND', 'The sentence has no author to block');
  if (authorId === blockerId) throw new ApiError('OWN_CONTENT', 'This user wrote the sentence');
  await executor.insert(blocks).values({ blockerId, blockedId: authorId }).onConflictDoNothing();
}

export async function deleteBlock(
  executor: Executor,
  blockerId: string,
  blockId: string,
): Promise<void> {
  await executor.delete(blocks).where(and(eq(blocks.id, blockId), eq(blocks.blockerId, blockerId)));
}

export async function listBlocks(
  executor: Executor,
  blockerId: string,
  cursor: string | undefined,
): Promise<Page<Block>> {
  const rows = await executor
    .select({ id: blocks.id, displayName: users.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, blockerId),
        createCursorCondition(blocks.createdAt, blocks.id, cursor),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.id))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
}
