import { and, lt, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { idempotencyKeys, rateLimits } from '../http/tables.js';
import type { Job } from '../jobs/job.js';
import { enqueueMediaDeletion } from '../media/jobs.js';
import { uploads } from '../media/tables.js';
import { abandonedLocks, lockWaiters } from '../turns/tables.js';

const oneDayAgo: SQL = sql`now() - interval '1 day'`;

async function deleteExpiredRows({ database }: AppContext): Promise<void> {
  await database.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, oneDayAgo));
  await database.delete(abandonedLocks).where(lt(abandonedLocks.createdAt, oneDayAgo));
  await database.delete(lockWaiters).where(lt(lockWaiters.refusedAt, oneDayAgo));
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

function deleteUnattachedUploads({ database }: AppContext): Promise<void> {
  const isUnattached = sql`not exists (select from rooms
    where seed_media_id = uploads.media_id and status <> 'failed')`;
  return runInTransaction(database, async (transaction) => {
    const deletedUploads = await transaction
      .delete(uploads)
      .where(and(lt(uploads.createdAt, oneDayAgo), isUnattached))
      .returning();
    await enqueueMediaDeletion(
      transaction,
      deletedUploads.map(({ mediaId }) => mediaId),
    );
  });
}

export const maintenanceJobs: Job[] = [
  {
    name: 'deleteExpiredData',
    queue: 'background',
    maxAttempts: 3,
    schedule: '17 * * * *',
    async run(context) {
      await deleteExpiredRows(context);
      await deleteUnattachedUploads(context);
    },
  },
];
