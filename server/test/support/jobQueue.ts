import { makeWorkerUtils, runTaskListOnce } from 'graphile-worker';
import type { AppContext } from '../../src/context.js';
import { createDatabase } from '../../src/db/database.js';
import { jobTable } from '../../src/jobs/jobTable.js';
import { silentWorkerLogger } from '../../src/jobs/silentWorkerLogger.js';
import { createTaskList } from '../../src/jobs/taskList.js';

export async function createJobQueue(context: AppContext) {
  // A run holds a connection while its jobs need others, so it must not use the server's pool.
  const pgPool = createDatabase(context.config.DATABASE_URL, 4, context.logger).$client;
  const options = { pgPool, logger: silentWorkerLogger, noHandleSignals: true };
  const workerUtils = await makeWorkerUtils(options);

  async function listJobIds(condition: string) {
    const { rows } = await pgPool.query(`select id from graphile_worker.jobs where ${condition}`);
    return rows.map(({ id }) => id);
  }

  /** Runs the jobs that are due, optionally only those named, and the due jobs that they add. */
  async function runDue(...names: string[]) {
    const jobs = jobTable.filter(({ name }) => names.length === 0 || names.includes(name));
    const client = await pgPool.connect();
    try {
      await runTaskListOnce(options, createTaskList(context, jobs), client);
    } finally {
      client.release();
    }
  }

  /** Runs jobs until none is left, without waiting for delays or retry backoff. */
  async function drainJobs() {
    const jobIds = await listJobIds('attempts < max_attempts');
    if (jobIds.length === 0) return;
    await workerUtils.rescheduleJobs(jobIds, { runAt: new Date(0) });
    await runDue();
    await drainJobs();
  }

  return {
    runDue,
    drain: drainJobs,
    /** Runs one occurrence of a scheduled job. */
    runScheduled: (name: string) => jobTable.find((job) => job.name === name)!.run(context, {}),
    clear: async () => workerUtils.completeJobs(await listJobIds('true')),
    async release() {
      await workerUtils.release();
      await pgPool.end();
    },
  };
}
