import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { assertInviteOnlyCreator, getRevealedRoom } from '../rooms/access.js';
import { publishCurrentProgress } from '../rooms/roomEvents.js';
import { rooms } from '../rooms/tables.js';
import { updateRadioListing } from '../tracks/radioListing.js';

export async function setPublication(
  context: AppContext,
  userId: string,
  roomId: string,
  isPublished: boolean,
): Promise<void> {
  assertInviteOnlyCreator(await getRevealedRoom(context.database, roomId, userId), userId);
  await runInTransaction(context.database, async (transaction) => {
    await transaction.update(rooms).set({ isPublished }).where(eq(rooms.id, roomId));
    await updateRadioListing(transaction, roomId);
  });
  await publishCurrentProgress(context, roomId);
}
