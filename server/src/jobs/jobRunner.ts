import { availableParallelism } from 'node:os';
import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { createDatabase } from '../db/database.js';
import type { JobLane } from './job.js';
import { jobTable } from './jobTable.js';
import { createTaskList } from './taskList.js';

const DEFAULT_LANE_CONCURRENCY = 4;
/** A song renders its band and its vocal in parallel. */
const THREADS_PER_SONG = 2;
const POLL_INTERVAL_MS = 1000;
/** Each lane holds one connection for LISTEN. */
const QUEUE_POOL_SIZE = 6;

/** Returns a function that stops the runner after the jobs in progress finish. */
export async function startJobRunner(context: AppContext): Promise<() => Promise<void>> {
  const { config, logger } = context;
  const queuePool = createDatabase(config.DATABASE_URL, QUEUE_POOL_SIZE, logger).$client;
  const threadCount = config.RENDER_THREAD_COUNT ?? availableParallelism();
  const renderConcurrency = Math.max(1, Math.floor(threadCount / THREADS_PER_SONG));
  const workerLogger = new WorkerLogger(() => (level, message) => {
    logger[level === 'error' ? 'warn' : 'debug'](message);
  });

  function startLane(lane: JobLane, concurrency: number): Promise<Runner> {
    const jobs = jobTable.filter((job) => job.lane === lane);
    const cronItems = jobs.flatMap(({ name, schedule, maxAttempts }) =>
      schedule ? [{ task: name, match: schedule, options: { maxAttempts } }] : [],
    );
    return run({
      pgPool: queuePool,
      taskList: createTaskList(context, jobs),
      parsedCronItems: parseCronItems(cronItems),
      concurrency,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      logger: workerLogger,
    });
  }

  const runners = [
    await startLane('default', DEFAULT_LANE_CONCURRENCY),
    await startLane('song', renderConcurrency),
    await startLane('asset', renderConcurrency),
  ];
  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
    await queuePool.end();
  };
}
