import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { unwrapQueryError } from '../db/errors.js';
import type { Job } from './job.js';

async function runAttempt(
  context: AppContext,
  job: Job,
  payload: unknown,
  attemptNumber: number,
): Promise<void> {
  if (attemptNumber <= job.maxAttempts) {
    try {
      return await job.run(context, payload);
    } catch (error) {
      context.metrics.jobFailures.inc({ job: job.name });
      context.logger.error({ err: error, job: job.name, attemptNumber }, 'Job attempt failed');
      if (attemptNumber < job.maxAttempts) throw error;
    }
  }
  await job.handleFailure?.(context, payload);
}

export function createTaskList(context: AppContext, jobs: Job[]): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) =>
      runAttempt(context, job, payload, helpers.job.attempts).catch((error: unknown) => {
        // The queue stores and logs the error message.
        throw unwrapQueryError(error);
      });
  }
  return taskList;
}
