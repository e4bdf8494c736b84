import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Executor } from '../db/database.js';
import { releaseUserLock } from '../turns/releaseLocks.js';
import { generateAlias } from '../users/alias.js';
import { retainedBans, users, type UserRow } from '../users/tables.js';
import { getTargetRow, runAuditedAction, type OperatorRequest } from './audit.js';

async function updateTargetUser(
  transaction: Executor,
  userId: string,
  columns: Partial<UserRow>,
): Promise<void> {
  const rows = await transaction.update(users).set(columns).where(eq(users.id, userId)).returning();
  getTargetRow(rows, 'user', userId);
}

export async function banUser(context: AppContext, request: OperatorRequest): Promise<void> {
  await runAuditedAction(context, 'banUser', request, (transaction) =>
    updateTargetUser(transaction, request.targetId, { bannedAt: new Date() }),
  );
  await releaseUserLock(context, request.targetId);
  context.events.disconnectUser(request.targetId);
}

/** Also accepts the id of a banned user who has since deleted their data. */
export function unbanUser(context: AppContext, request: OperatorRequest): Promise<void> {
  return runAuditedAction(context, 'unbanUser', request, async (transaction) => {
    const { rowCount } = await transaction
      .delete(retainedBans)
      .where(eq(retainedBans.userId, request.targetId));
    if (rowCount === 0) await updateTargetUser(transaction, request.targetId, { bannedAt: null });
  });
}

/** A name stays on the user's sentences, on public pages too, even after a ban. */
export function resetNickname(context: AppContext, request: OperatorRequest): Promise<void> {
  return runAuditedAction(context, 'resetNickname', request, (transaction) =>
    updateTargetUser(transaction, request.targetId, { displayName: generateAlias(context.random) }),
  );
}
