import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { isUniqueViolation } from '../db/errors.js';
import { enqueueJob } from '../jobs/job.js';
import { VISIBLE_COUNT_RANGE } from '../text/limits.js';
import { insertRoom } from './insertRoom.js';
import { writeOpenerJob } from './opener.js';
import { findRoom } from './roomView.js';
import type { Room } from './schemas.js';
import { generateNarratorPrompt } from './screening.js';
import { parsePromptSeed } from './seed.js';
import { DAILY_DATE_INDEX } from './tables.js';

const DAILY_ROOM_CAP = 12;

function getUtcDate(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Does nothing if the UTC day of `now` already has its room. */
export async function createDailyRoom(context: AppContext, now: Date = new Date()): Promise<void> {
  const prompt = await generateNarratorPrompt(context);
  const roomId = randomUUID();
  try {
    await runInTransaction(context.database, async (transaction) => {
      await insertRoom(transaction, {
        ...parsePromptSeed(prompt.text),
        id: roomId,
        kind: 'daily',
        dailyDate: getUtcDate(now),
        cap: DAILY_ROOM_CAP,
        visibleCount: VISIBLE_COUNT_RANGE.initial,
        narratorOn: true,
        visibility: 'open',
      });
      await enqueueJob(transaction, writeOpenerJob, { roomId });
    });
  } catch (error) {
    if (!isUniqueViolation(error, DAILY_DATE_INDEX)) throw error;
  }
}

export function findDailyRoom(context: AppContext, userId: string): Promise<Room | null> {
  return findRoom(
    context,
    userId,
    sql`rooms.daily_date = ${getUtcDate(new Date())}
      and rooms.status not in ('generating', 'failed') and rooms.hidden_at is null`,
  );
}
