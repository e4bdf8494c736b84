import type { Job } from '../jobs/job.js';
import { drawCoverJob } from './coverJob.js';
import { composeSongJob } from './songJob.js';
import { enforceRevealDeadlineJob } from './startReveal.js';
import { writeSummaryJob } from './summaryJob.js';

export const revealJobs: Job[] = [
  writeSummaryJob,
  drawCoverJob,
  composeSongJob,
  enforceRevealDeadlineJob,
];
