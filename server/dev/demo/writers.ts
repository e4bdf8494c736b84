import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { lockRoom } from '../../src/turns/lockRoom.js';
import { submitSentence } from '../../src/turns/submitSentence.js';
import { rooms } from '../../src/rooms/tables.js';
import { pickItem } from '../../src/generator/random.js';
import { getSingleRow } from '../../src/db/database.js';
import { users } from '../../src/users/tables.js';

const WRITER_NAMES = ['Quiet Otter', 'Brisk Heron', 'Mild Badger', 'Tardy Newt', 'Solemn Yak'];

/** Fixed ids, so that a restart finds the same writers. */
const WRITERS = WRITER_NAMES.map((displayName, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  displayName,
}));

export const SIMULATED_WRITER_IDS = WRITERS.map(({ id }) => id);

export async function createSimulatedWriters({ database }: AppContext): Promise<void> {
  await database.insert(users).values(WRITERS).onConflictDoNothing();
}

/** `getText` receives the sentences that the lock lets the writer see. */
export async function takeSimulatedTurn(
  context: AppContext,
  roomId: string,
  getText: (visibleSentences: string[]) => Promise<string>,
): Promise<void> {
  const { lastAuthorId } = getSingleRow(
    await context.database.select().from(rooms).where(eq(rooms.id, roomId)),
  );
  const eligibleIds = SIMULATED_WRITER_IDS.filter((id) => id !== lastAuthorId);
  const writerId = pickItem(context.random, eligibleIds);
  const lock = await lockRoom(context, writerId, roomId);
  const text = await getText(lock.sentences.map((sentence) => sentence.text));
  await submitSentence(context, writerId, roomId, text);
}
