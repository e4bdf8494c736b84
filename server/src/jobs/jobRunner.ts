import { EventEmitter, once } from 'node:events';
import { availableParallelism } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { AppContext } from '../context.js';
import { createDatabase } from '../db/database.js';
import { startHeartbeat } from './heartbeat.js';
import { QUEUES, type JobQueue } from './job.js';
import { jobTable } from './jobTable.js';
import { createTaskList } from './taskList.js';

const RENDER_QUEUES: JobQueue[] = ['media', 'song', 'asset'];
const NON_RENDER_CONCURRENCY = 4;
/** A song renders its band and its vocal in parallel. */
const THREADS_PER_SONG = 2;
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;
/** Each queue holds one connection for LISTEN. */
const QUEUE_POOL_SIZE = QUEUES.length + 3;

function createQueueOptions(context: AppContext, queuePool: Pool, queue: JobQueue): RunnerOptions {
  const threadCount = context.config.RENDER_THREAD_COUNT ?? availableParallelism();
  const renderConcurrency = Math.max(1, Math.floor(threadCount / THREADS_PER_SONG));
  const jobs = jobTable.filter((job) => job.queue === queue);
  const cronItems = jobs.flatMap(({ name, schedule, maxAttempts }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts } }] : [],
  );
  return {
    pgPool: queuePool,
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(cronItems),
    concurrency: RENDER_QUEUES.includes(queue) ? renderConcurrency : NON_RENDER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Without batching, a failure to release a job is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => {
      context.logger[level === 'error' ? 'warn' : 'debug'](message);
    }),
  };
}

/** Returns a function that stops the queues after the jobs in progress finish. */
export function startJobRunner(context: AppContext): () => Promise<void> {
  const { config, logger } = context;
  const queuePool = createDatabase(config.DATABASE_URL, QUEUE_POOL_SIZE, logger).$client;
  const livePoolIds = new Set<string>();
  const runners = new Set<Runner>();
  let isStopping = false;

  async function runQueueUntilExit(queue: JobQueue): Promise<void> {
    let poolId = '';
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      poolId = workerPool.id;
    });
    // A failed claim may have committed, which locks a job that no worker of this pool will run.
    const failure = Promise.race([
      once(events, 'worker:getJob:error'),
      once(events, 'pool:fatalError'),
    ]);
    const runner = await run({ ...createQueueOptions(context, queuePool, queue), events });
    livePoolIds.add(poolId);
    runners.add(runner);
    events.on('stop', () => runners.delete(runner));
    const rejection = failure.then(([{ error }]) => {
      // During an outage the runner's own shutdown can hang, so nothing waits for it.
      runner.stop().catch(() => {});
      throw error;
    });
    try {
      await Promise.race([isStopping ? runner.stop() : runner.promise, rejection]);
    } finally {
      livePoolIds.delete(poolId);
    }
  }

  /** A runner ends when it fails to claim or release a job. Its jobs unlock as a dead worker's do. */
  async function superviseQueue(queue: JobQueue): Promise<void> {
    while (!isStopping) {
      await runQueueUntilExit(queue).catch((error: unknown) =>
        logger.warn({ err: error, queue }, 'Job queue failed'),
      );
      if (!isStopping) await setTimeout(RESTART_DELAY_MS);
    }
  }

  const stopHeartbeat = startHeartbeat(context, livePoolIds);
  const supervisors = QUEUES.map(superviseQueue);
  return async () => {
    isStopping = true;
    for (const runner of runners) void runner.stop();
    await Promise.all(supervisors);
    stopHeartbeat();
    await queuePool.end();
  };
}
