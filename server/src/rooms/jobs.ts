import type { Job } from '../jobs/job.js';
import { appendIdleContinuations } from '../turns/idleContinuation.js';
import { createDailyRoom } from './dailyRoom.js';
import { writeOpenerJob } from './opener.js';

export const roomJobs: Job[] = [
  writeOpenerJob,
  {
    name: 'createDailyRoom',
    queue: 'background',
    maxAttempts: 3,
    // Hourly, so that an outage at midnight delays the room instead of skipping the day.
    schedule: '0 * * * *',
    run: (context) => createDailyRoom(context),
  },
  {
    name: 'appendIdleContinuations',
    queue: 'background',
    maxAttempts: 1,
    schedule: '*/5 * * * *',
    run: appendIdleContinuations,
  },
];
