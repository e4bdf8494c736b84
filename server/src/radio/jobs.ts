import type { Job } from '../jobs/job.js';
import { refreshTrendScores } from './trends.js';

const refreshTrendScoresJob: Job = {
  name: 'refreshTrendScores',
  queue: 'background',
  maxAttempts: 1,
  schedule: '*/5 * * * *',
  run: ({ database }) => refreshTrendScores(database),
};

export const radioJobs: Job[] = [refreshTrendScoresJob];
