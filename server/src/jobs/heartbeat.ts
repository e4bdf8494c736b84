import { lt, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Executor } from '../db/database.js';
import { workerHeartbeats } from './tables.js';

const HEARTBEAT_INTERVAL_MS = 5000;
const heartbeatExpiryTime = sql`now() - interval '25 seconds'`;

async function recordHeartbeat(executor: Executor, poolId: string): Promise<void> {
  await executor
    .insert(workerHeartbeats)
    .values({ poolId })
    .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { seenAt: sql`now()` } });
}

/** graphile-worker itself keeps a dead worker's jobs locked for 4 hours. */
async function unlockDeadWorkers(executor: Executor): Promise<void> {
  await executor.delete(workerHeartbeats).where(lt(workerHeartbeats.seenAt, heartbeatExpiryTime));
  await executor.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${heartbeatExpiryTime}
      and locked_by not in (select pool_id from worker_heartbeats)
    having count(*) > 0`);
}

/** Reports the pools in `livePoolIds` as alive. Returns a function that stops doing so. */
export function startHeartbeat(
  { database, logger }: AppContext,
  livePoolIds: ReadonlySet<string>,
): () => void {
  async function runHeartbeat(): Promise<void> {
    for (const poolId of livePoolIds) await recordHeartbeat(database, poolId);
    await unlockDeadWorkers(database);
  }

  const timer = setInterval(() => {
    runHeartbeat().catch((error: unknown) => logger.warn({ err: error }, 'Heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
