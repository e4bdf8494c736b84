import { eq } from 'drizzle-orm';
import { getSingleRow, type Executor } from '../db/database.js';
import { listeningHistories } from './tables.js';

export const NO_REPEAT_WINDOW_SIZE = 20;

/** Returns the listener's last track ids, oldest first, and locks them until the commit. */
export async function lockHistory(transaction: Executor, userId: string): Promise<string[]> {
  const rows = await transaction
    .insert(listeningHistories)
    .values({ userId, trackIds: [] })
    .onConflictDoUpdate({ target: listeningHistories.userId, set: { userId } })
    .returning({ trackIds: listeningHistories.trackIds });
  return getSingleRow(rows).trackIds;
}

/** Makes `trackId` the latest entry. Entries are distinct. */
export function appendToHistory(history: string[], trackId: string): string[] {
  return [...history.filter((id) => id !== trackId), trackId].slice(-NO_REPEAT_WINDOW_SIZE);
}

export async function saveHistory(
  transaction: Executor,
  userId: string,
  trackIds: string[],
): Promise<void> {
  await transaction
    .update(listeningHistories)
    .set({ trackIds })
    .where(eq(listeningHistories.userId, userId));
}
