import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { isListedStory } from '../rooms/access.js';
import { tracks } from './tables.js';

/** Call it with the room's row locked, after any change to its tracks or its visibility. */
export async function updateRadioListing(transaction: Executor, roomId: string): Promise<void> {
  await transaction
    .update(tracks)
    .set({ isOnRadio: sql`(select ${isListedStory} from rooms where rooms.id = ${roomId})` })
    .where(eq(tracks.roomId, roomId));
}
