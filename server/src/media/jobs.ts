import type { Executor } from '../db/database.js';
import { enqueueJob, type Job } from '../jobs/job.js';

const deleteMediaJob: Job<{ mediaIds: string[] }> = {
  name: 'deleteMedia',
  queue: 'media',
  maxAttempts: 20,
  async run({ mediaStorage }, { mediaIds }) {
    for (const mediaId of mediaIds) await mediaStorage.deleteObject(mediaId);
  },
};

/** Deletes the objects once the transaction commits, and retries while storage is down. */
export async function enqueueMediaDeletion(executor: Executor, mediaIds: string[]): Promise<void> {
  if (mediaIds.length > 0) await enqueueJob(executor, deleteMediaJob, { mediaIds });
}

export const mediaJobs: Job[] = [deleteMediaJob];
