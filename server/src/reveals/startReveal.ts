import { sql } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { getRevealRow } from './story.js';
import { writeSummaryJob } from './summaryJob.js';
import { reveals } from './tables.js';
import { REVEAL_DEADLINE_SEC, updateReveal } from './updateReveal.js';

export const enforceRevealDeadlineJob: Job<{ roomId: string }> = {
  name: 'enforceRevealDeadline',
  queue: 'text',
  maxAttempts: 20,
  async run(context, { roomId }) {
    const reveal = await getRevealRow(context.database, roomId);
    if (reveal.songStatus === 'pending' || reveal.coverStatus === 'pending') {
      await updateReveal(context, reveal, { apply: async () => true });
    }
  },
};

/** Runs in the transaction that stores the last sentence. */
export async function startReveal(transaction: Executor, roomId: string): Promise<void> {
  await transaction.insert(reveals).values({
    roomId,
    writerCount: sql`(select writer_count from rooms where id = ${roomId})`,
  });
  await enqueueJob(transaction, writeSummaryJob, { roomId, revision: 0 });
  await enqueueJob(
    transaction,
    enforceRevealDeadlineJob,
    { roomId },
    { delaySec: REVEAL_DEADLINE_SEC },
  );
}
