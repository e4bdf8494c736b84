import { EventEmitter } from 'node:events';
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
import type { JobLane } from './job.js';
import { jobTable } from './jobTable.js';
import { createTaskList } from './taskList.js';

const DEFAULT_LANE_CONCURRENCY = 4;
/** A song renders its band and its vocal in parallel. */
const THREADS_PER_SONG = 2;
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;
/** Each lane holds one connection for LISTEN. */
const QUEUE_POOL_SIZE = 6;

function createLaneOptions(context: AppContext, queuePool: Pool, lane: JobLane): RunnerOptions {
  const threadCount = context.config.RENDER_THREAD_COUNT ?? availableParallelism();
  const renderConcurrency = Math.max(1, Math.floor(threadCount / THREADS_PER_SONG));
  const jobs = jobTable.filter((job) => job.lane === lane);
  const cronItems = jobs.flatMap(({ name, schedule, maxAttempts }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts } }] : [],
  );
  return {
    pgPool: queuePool,
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(cronItems),
    concurrency: lane === 'default' ? DEFAULT_LANE_CONCURRENCY : renderConcurrency,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      context.logger[level === 'error' ? 'warn' : 'debug'](message);
    }),
  };
}

/** Returns a function that stops the lanes after the jobs in progress finish. */
export function startJobRunner(context: AppContext): () => Promise<void> {
  const { config, logger } = context;
  const queuePool = createDatabase(config.DATABASE_URL, QUEUE_POOL_SIZE, logger).$client;
  const livePoolIds = new Set<string>();
  const runners = new Set<Runner>();
  let isStopping = false;

  async function runLaneUntilExit(lane: JobLane): Promise<void> {
    let poolId = '';
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      poolId = workerPool.id;
    });
    const runner = await run({ ...createLaneOptions(context, queuePool, lane), events });
    livePoolIds.add(poolId);
    runners.add(runner);
    events.on('stop', () => runners.delete(runner));
    try {
      await (isStopping ? runner.stop() : runner.promise);
    } finally {
      livePoolIds.delete(poolId);
    }
  }

  /** A runner exits when a database outage keeps it from releasing a job. */
  async function superviseLane(lane: JobLane): Promise<void> {
    while (!isStopping) {
      await runLaneUntilExit(lane).catch((error: unknown) =>
        logger.warn({ err: error, lane }, 'Job lane failed'),
      );
      if (!isStopping) await setTimeout(RESTART_DELAY_MS);
    }
  }

  const stopHeartbeat = startHeartbeat(context, livePoolIds);
  const supervisors = [superviseLane('default'), superviseLane('song'), superviseLane('asset')];
  return async () => {
    isStopping = true;
    await Promise.all([...[...runners].map((runner) => runner.stop()), ...supervisors]);
    stopHeartbeat();
    await queuePool.end();
  };
}
