import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { rooms, type RoomRow } from '../rooms/tables.js';
import { appendSentences, type RoomSnapshot } from './appendSentences.js';
import { canAddContinuation } from './narratorRules.js';
import { writeNarratorSentence } from './narratorSentences.js';
import { hasTurnSubscriber } from './turnState.js';

const IDLE_HOUR_COUNT = 12;

type IdleRoom = RoomSnapshot & Pick<RoomRow, 'humanSentenceCount'>;

async function appendIdleContinuation(context: AppContext, room: IdleRoom): Promise<void> {
  try {
    const continuation = await writeNarratorSentence(context, room.id, 'continuation');
    await appendSentences(context, room, [continuation]);
  } catch (error) {
    context.logger.error({ err: error, roomId: room.id }, 'Idle continuation failed');
  }
}

/** The last sentence must be a human one or its twist, so two continuations are never adjacent. */
export async function appendIdleContinuations(context: AppContext): Promise<void> {
  const idleRooms = await context.database
    .select({
      id: rooms.id,
      cap: rooms.cap,
      sentenceCount: rooms.sentenceCount,
      humanSentenceCount: rooms.humanSentenceCount,
      hasTurnSubscriber,
    })
    .from(rooms)
    .where(
      sql`status = 'open' and narrator_on and last_sentence_kind in ('human', 'twist')
        and last_sentence_at <= now() - make_interval(hours => ${IDLE_HOUR_COUNT})
        and removed_at is null`,
    );
  for (const room of idleRooms.filter(canAddContinuation)) {
    await appendIdleContinuation(context, room);
  }
}
