import type { Executor } from '../db/database.js';
import type { Job } from '../jobs/job.js';

export const notificationJobs: Job[] = [];

/** Runs in the transaction that reveals the room. */
export async function enqueueRevealNotifications(
  _transaction: Executor,
  _roomId: string,
): Promise<void> {}

/** Runs in the transaction that appends a sentence, if a participant has `notifyOnTurn`. */
export async function enqueueTurnNotifications(
  _transaction: Executor,
  _roomId: string,
): Promise<void> {}
