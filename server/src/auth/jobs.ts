import type { Job } from '../jobs/job.js';
import { deleteExpiredEmailCodes } from './emailCodes.js';

export const authJobs: Job[] = [
  {
    name: 'deleteExpiredEmailCodes',
    queue: 'background',
    maxAttempts: 1,
    schedule: '15 * * * *',
    run: deleteExpiredEmailCodes,
  },
];
