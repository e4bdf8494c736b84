import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { prepareStatement, type Executor } from '../db/database.js';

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

const addJob = prepareStatement<Record<string, unknown>, never>(
  'add_job',
  sql`select from graphile_worker.add_job(
    ${sql.placeholder('name')},
    ${sql.placeholder('payload')}::json,
    job_key => ${sql.placeholder('key')},
    priority => (select count(*)::int from graphile_worker.jobs
      where ${sql.placeholder('keyPrefix')}::text is not null
        and starts_with(key, ${sql.placeholder('keyPrefix')}) and attempts < max_attempts),
    run_at => now() + make_interval(secs => ${sql.placeholder('delaySec')}),
    max_attempts => ${sql.placeholder('maxAttempts')}
  )`,
);

export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  { delaySec = 0, userId }: EnqueueOptions = {},
): Promise<void> {
  const maxAttempts = job.maxAttempts + (job.handleFailure ? FAILURE_HANDLER_ATTEMPT_COUNT : 0);
  const keyPrefix = userId ? `${job.queue}:${userId}:` : null;
  await addJob(executor, {
    name: job.name,
    payload: JSON.stringify(payload),
    key: keyPrefix && keyPrefix + randomUUID(),
    keyPrefix,
    delaySec,
    maxAttempts,
  });
}
