import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Executor } from '../db/database.js';

/** Extra queue attempts, in which a job that has used `maxAttempts` runs only `handleFailure`. */
const FAILURE_HANDLER_ATTEMPT_COUNT = 10;

/** Each queue has its own workers, so a slow gateway or a long video never delays an opener or a song. */
export const QUEUES = ['text', 'media', 'song', 'asset', 'background'] as const;
export type JobQueue = (typeof QUEUES)[number];

/** A job can run more than once, so `run` and `handleFailure` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  queue: JobQueue;
  maxAttempts: number;
  /** A crontab pattern in UTC. One instance runs each occurrence. */
  schedule?: string;
  run(context: AppContext, payload: Payload): Promise<void>;
  /** Runs after the last attempt fails or its worker dies. */
  handleFailure?(context: AppContext, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  delaySec?: number;
  /** A user's nth waiting job in a queue ranks behind every other user's earlier ones. */
  userId?: string | null;
}

export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  { delaySec = 0, userId }: EnqueueOptions = {},
): Promise<void> {
  const maxAttempts = job.maxAttempts + (job.handleFailure ? FAILURE_HANDLER_ATTEMPT_COUNT : 0);
  const keyPrefix = userId ? `${job.queue}:${userId}:` : null;
  await executor.execute(sql`select graphile_worker.add_job(
    ${job.name},
    ${JSON.stringify(payload)}::json,
    job_key => ${keyPrefix && keyPrefix + randomUUID()},
    priority => (select count(*)::int from graphile_worker.jobs
      where starts_with(key, ${keyPrefix}) and attempts < max_attempts),
    run_at => now() + make_interval(secs => ${delaySec}),
    max_attempts => ${maxAttempts}
  )`);
}
