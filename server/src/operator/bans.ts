import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { releaseUserLock } from '../turns/releaseLocks.js';
import { users } from '../users/tables.js';
import { getTargetRow, runAuditedAction, type OperatorRequest } from './audit.js';

async function setBanTime(
  context: AppContext,
  request: OperatorRequest,
  bannedAt: Date | null,
): Promise<void> {
  await runAuditedAction(
    context,
    bannedAt ? 'banUser' : 'unbanUser',
    request,
    async (transaction) =>
      getTargetRow(
        await transaction
          .update(users)
          .set({ bannedAt })
          .where(eq(users.id, request.targetId))
          .returning(),
        'user',
        request.targetId,
      ),
  );
}

export async function banUser(context: AppContext, request: OperatorRequest): Promise<void> {
  await setBanTime(context, request, new Date());
  await releaseUserLock(context, request.targetId);
  context.events.disconnectUser(request.targetId);
}

export function unbanUser(context: AppContext, request: OperatorRequest): Promise<void> {
  return setBanTime(context, request, null);
}
