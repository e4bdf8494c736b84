import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Executor } from '../db/database.js';
import { claimIdempotencyKey } from '../http/idempotency.js';
import { ApiError } from '../http/problem.js';
import { enqueueJob } from '../jobs/job.js';
import { VISIBLE_COUNT_RANGE } from '../text/limits.js';
import { assertParticipant, getRevealedRoom } from './access.js';
import { insertRoom } from './insertRoom.js';
import { writeOpenerJob } from './opener.js';
import { getRoom } from './roomView.js';
import type { CreateRoomRequest, Room } from './schemas.js';
import { generateNarratorPrompt } from './screening.js';
import { parsePromptSeed, parseSeed } from './seed.js';
import type { rooms } from './tables.js';

/** Even, so that the writer has both the first sentence after the opener and the ending. */
const SOLO_ROOM_CAP = 10;

type RoomSettings = Omit<typeof rooms.$inferInsert, 'id' | 'code' | 'creatorId'>;

async function copyParticipants(
  transaction: Executor,
  userId: string,
  previousRoomId: string,
  roomId: string,
): Promise<void> {
  const previousRoom = await getRevealedRoom(transaction, previousRoomId, userId);
  assertParticipant(previousRoom);
  if (previousRoom.visibility !== 'invite') {
    throw new ApiError('INVITE_ONLY_REQUIRED', 'previousRoomId names a room that is open');
  }
  await transaction.execute(sql`
    insert into participants (room_id, user_id, notify_on_reveal, notify_on_turn)
    select ${roomId}, user_id, notify_on_reveal, notify_on_turn from participants previous
    where room_id = ${previousRoomId} and not exists (select from blocks
      where (blocker_id, blocked_id) in ((${userId}, previous.user_id), (previous.user_id, ${userId})))
    on conflict (room_id, user_id) do update
    set notify_on_reveal = excluded.notify_on_reveal, notify_on_turn = excluded.notify_on_turn`);
}

async function startRoom(
  context: AppContext,
  userId: string,
  settings: RoomSettings,
  { idempotencyKey, previousRoomId }: { idempotencyKey?: string; previousRoomId?: string },
): Promise<Room> {
  const { roomId } = await runInTransaction(context.database, async (transaction) => {
    const result = { roomId: randomUUID() };
    const earlierResult = await claimIdempotencyKey(
      transaction,
      { userId, scope: `room:${settings.kind}`, key: idempotencyKey },
      result,
    );
    if (earlierResult) return earlierResult;

    await insertRoom(transaction, { ...settings, id: result.roomId, creatorId: userId });
    if (previousRoomId) await copyParticipants(transaction, userId, previousRoomId, result.roomId);
    await enqueueJob(transaction, writeOpenerJob, result, { userId });
    return result;
  });
  return getRoom(context, userId, roomId);
}

export async function createRoom(
  context: AppContext,
  userId: string,
  request: CreateRoomRequest,
  idempotencyKey?: string,
): Promise<Room> {
  const { cap, visibleCount, narratorOn, previousRoomId } = request;
  const seed = await parseSeed(context, userId, request);
  const defaultVisibility = seed.seedType === 'photo' ? 'invite' : 'open';
  // A private group is never enrolled in a public room.
  const visibility = previousRoomId ? 'invite' : (request.visibility ?? defaultVisibility);
  return startRoom(
    context,
    userId,
    { ...seed, kind: 'standard', cap, visibleCount, narratorOn, visibility },
    { idempotencyKey, previousRoomId },
  );
}

/** The narrator answers every sentence of a solo room, so it adds no twists or idle sentences. */
export async function createSoloRoom(
  context: AppContext,
  userId: string,
  idempotencyKey?: string,
): Promise<Room> {
  const prompt = await generateNarratorPrompt(context);
  return startRoom(
    context,
    userId,
    {
      ...parsePromptSeed(prompt.text),
      kind: 'solo',
      cap: SOLO_ROOM_CAP,
      visibleCount: VISIBLE_COUNT_RANGE.initial,
      narratorOn: false,
      visibility: 'invite',
    },
    { idempotencyKey },
  );
}
