import { assetJobs } from '../assets/jobs.js';
import { authJobs } from '../auth/jobs.js';
import { billingJobs } from '../billing/jobs.js';
import { maintenanceJobs } from '../maintenance/jobs.js';
import { mediaJobs } from '../media/jobs.js';
import { notificationJobs } from '../notifications/jobs.js';
import { radioJobs } from '../radio/jobs.js';
import { revealJobs } from '../reveals/jobs.js';
import { roomJobs } from '../rooms/jobs.js';
import type { Job } from './job.js';

export const jobTable: Job[] = [
  ...roomJobs,
  ...revealJobs,
  ...assetJobs,
  ...mediaJobs,
  ...authJobs,
  ...billingJobs,
  ...notificationJobs,
  ...radioJobs,
  ...maintenanceJobs,
];
